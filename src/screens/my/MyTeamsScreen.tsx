import type { TeamRequest } from '@domain/schemas/member';
import {
  AppText,
  Column,
  EmptyNote,
  Inline,
  Panel,
  QueryView,
  ScreenFrame,
  StatusTag,
} from '@/components/common';
import { LeaveTeam } from '@/components/team/LeaveTeam';
import { TeamRow } from '@/components/team/TeamRow';
import { useTeamRequests } from '@/hooks/useTeamRequest';
import { useTexts } from '@/i18n';
import { openScreen } from '@/services/navigation';

const STATUS_TAGS = {
  requested: { tone: 'warning', text: 'team.status.requested' },
  accepted: { tone: 'success', text: 'team.status.accepted' },
  declined: { tone: 'neutral', text: 'team.declined' },
} as const;

function RequestCard({ request }: { request: TeamRequest }) {
  const { t } = useTexts();
  const { team, status } = request;
  return (
    <Column gap="xs">
      {team ? (
        <TeamRow team={team} onPress={() => openScreen('Team', { id: team.id })} />
      ) : (
        <Panel>
          <AppText color="textSecond">{t('team.unlisted')}</AppText>
        </Panel>
      )}
      <Inline wrap spread>
        <Column>
          <StatusTag tone={STATUS_TAGS[status].tone} label={t(STATUS_TAGS[status].text)} />
        </Column>
        <LeaveTeam request={request} />
      </Inline>
    </Column>
  );
}

export function MyTeamsScreen() {
  const { t } = useTexts();
  const query = useTeamRequests();
  const empty = (
    <EmptyNote
      action={{ label: t('team.search'), onPress: () => openScreen('Search', { kind: 'teams' }) }}
      icon="people"
      title={t('team.none')}
      message={t('team.noneHint')}
    />
  );
  return (
    <ScreenFrame onRefresh={query.refetch}>
      <QueryView query={query} empty={empty}>
        {(requests) => requests.map((request) => <RequestCard key={request.id} request={request} />)}
      </QueryView>
    </ScreenFrame>
  );
}
