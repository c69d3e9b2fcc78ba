import type { Team } from '@domain/schemas/team';
import { StyleSheet } from 'react-native';
import { AppText, Column, QueryView, SampleNotice, ScreenFrame, TitledSection } from '@/components/common';
import { FactTable } from '@/components/detail/FactTable';
import { ListingActions } from '@/components/detail/ListingActions';
import { JoinBar } from '@/components/team/JoinBar';
import { TeamEmblem } from '@/components/team/TeamEmblem';
import { useListingDetail } from '@/hooks/useListingDetail';
import { useTeamRequest } from '@/hooks/useTeamRequest';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { SPACE } from '@/theme';
import type { ScreenProps } from '@/types/navigation';

const NOT_IN_A_ROW = {};

export function TeamScreen({ route }: ScreenProps<'Team'>) {
  const format = useFormats();
  const query = useListingDetail('teams', route.params.id, NOT_IN_A_ROW);
  const joining = useTeamRequest(route.params.id);
  return (
    <ScreenFrame
      scrolledTitle={query.data && format.name(query.data)}
      onRefresh={() => Promise.all([query.refetch(), joining.refresh()])}
      actionBar={query.data && <JoinBar {...joining} />}
    >
      <QueryView query={query}>{(team) => <TeamSections team={team} />}</QueryView>
    </ScreenFrame>
  );
}

function TeamSections({ team }: { team: Team }) {
  const { t } = useTexts();
  const format = useFormats();
  const name = format.name(team);
  const { membersCount: count } = team;
  return (
    <>
      <Column gap="sm" style={styles.head}>
        <TeamEmblem team={team} />
        <AppText role="heading" variant="subtitle" centered selectable>
          {name}
        </AppText>
        {name !== team.name && (
          <AppText color="textSecond" centered>
            {team.name}
          </AppText>
        )}
      </Column>
      <FactTable
        missing="unknown"
        facts={[
          [t('team.area'), format.place(team)],
          [t('team.members'), count === null ? null : t('team.memberCount', { count })],
          [t('team.practiceDays'), team.practiceDays],
        ]}
      />
      {!!team.intro && (
        <TitledSection title={t('team.intro')} icon="people">
          <AppText selectable>{team.intro}</AppText>
        </TitledSection>
      )}
      <ListingActions screen="Team" id={team.id} title={name} />
      {team.isSample && <SampleNotice />}
    </>
  );
}

const styles = StyleSheet.create({ head: { alignItems: 'center', paddingTop: SPACE.md } });
