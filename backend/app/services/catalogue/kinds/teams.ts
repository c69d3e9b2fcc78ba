import type { TeamQuery } from '@domain/schemas/team';
import { highestFirst } from '../../search/ranking';
import type { SearchPlan } from '../../search/search';
import { Shelf } from '../../search/shelf';
import type { TeamRow } from '../rows';
import type { Scene } from '../shelves';
import { placeTexts } from './listing';

export const createTeamShelf = () =>
  new Shelf({
    texts: (team: TeamRow) => ({
      name: team.name,
      reading: team.reading,
      englishName: team.nameEn,
      otherNames: team.aliases,
      places: placeTexts(team),
      details: [team.practiceDays],
    }),
    measures: (team) => ({ prefecture: team.prefectureCode, members: team.membersCount }),
  });

export function teamPlan({ teams }: Scene): SearchPlan<TeamRow, TeamQuery> {
  return {
    name: 'teams',
    shelf: teams,
    filters: (query) => [teams.columns.oneOf('prefecture', query.prefecture)],
    order: () => [highestFirst(teams.columns.values('members')), teams.columns.reader('prefecture')],
    filterParams: [['prefecture']],
  };
}
