import type { Team } from '@domain/schemas/team';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { IconLine, ListingRow, SampleTag, type ListingCardProps } from '../common';
import { TeamEmblem } from './TeamEmblem';

export function TeamRow({ team, ...card }: ListingCardProps & { team: Team }) {
  const { t } = useTexts();
  const format = useFormats();
  return (
    <ListingRow {...card} leading={<TeamEmblem team={team} />} title={format.name(team)}>
      <IconLine icon="location-outline">{format.place(team)}</IconLine>
      {team.membersCount !== null && (
        <IconLine icon="people-outline">{t('team.memberCount', { count: team.membersCount })}</IconLine>
      )}
      {!!team.practiceDays && <IconLine icon="calendar-clear-outline">{team.practiceDays}</IconLine>}
      {team.isSample && <SampleTag />}
    </ListingRow>
  );
}
