import { ListingIndex } from '../../search/listingIndex';
import type { TeamRow } from '../rows';
import { placeTexts } from './listing';

export const createTeamIndex = () =>
  new ListingIndex({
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
