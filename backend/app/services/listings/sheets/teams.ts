import { teams } from '../../../db/tables/catalogue';
import { people } from '../cells/numbers';
import { line, paragraphs } from '../cells/text';
import { listingSheet } from '../planning/listingSheet';
import { tableStore } from '../planning/tableStore';
import { column, listColumns } from '../column';
import { englishName, housekeepingColumns, idColumn, placeColumns } from './sharedColumns';

type TeamRow = typeof teams.$inferSelect;

export const teamSheet = listingSheet<TeamRow>({
  title: { ja: 'チーム', en: 'Teams' },
  columns: listColumns<TeamRow>({
    id: idColumn('チームID', 'Team ID'),
    name: column('チーム名', 'Name', line(), { required: true, aliases: ['クラブ名', '名称', 'team name'] }),
    nameEn: englishName,
    ...placeColumns,
    membersCount: column('メンバー数', 'Members', people, { aliases: ['会員数', '人数'] }),
    practiceDays: column('練習日', 'Practice days', line(), { aliases: ['活動日'] }),
    intro: column('紹介', 'Introduction', paragraphs, { aliases: ['紹介文', 'チーム紹介', '説明'] }),
    ...housekeepingColumns,
  }),
  store: tableStore('teams', teams, { order: [teams.prefectureCode, teams.name] }),
  nameKey: 'name',
  identity: ['name', 'prefectureCode'],
});
