import type { TeamQuery } from '@domain/schemas/team';
import { highestFirst } from '../../search/ranking';
import type { SearchPlan } from '../../search/search';
import type { TeamRow } from '../rows';
import type { CatalogueView } from '../view';

export function teamPlan({ teams }: CatalogueView): SearchPlan<TeamRow, TeamQuery> {
  return {
    name: 'teams',
    index: teams,
    filters: (query) => [teams.columns.oneOf('prefecture', query.prefecture)],
    order: () => [highestFirst(teams.columns.values('members')), teams.columns.reader('prefecture')],
    filterParams: [['prefecture']],
  };
}
