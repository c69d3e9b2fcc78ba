import type { RoundMethod } from '@domain/vocabulary';
import { NONE, orElse } from '../cells/cellType';
import { choice, prefecture } from '../cells/choices';
import { openingMoment } from '../cells/moments';
import { people, yen } from '../cells/numbers';
import { line, listOf, webAddress } from '../cells/text';
import { column, listColumns } from '../column';
import { listingSheet } from '../planning/listingSheet';
import { closesColumn, opensColumn, periodColumn } from './entryWindow';
import { distancesColumn, raceIdColumn, racesById, resolveDistances } from './racePart';
import { checkRound, checkRounds } from './roundChecks';
import { roundStore, type RoundRow } from './roundStore';
import { idColumn } from './sharedColumns';

const method = choice<RoundMethod>({
  first_come: ['先着', 'First come', '先着順', 'first come, first served'],
  lottery: ['抽選', 'Lottery', '抽選制', '抽選方式', 'ballot'],
  elsewhere: ['外部', 'Elsewhere', '外部申込', '外部サイト', 'external'],
});

const ANYBODY = new RegExp(`${NONE.source}|^(どなたでも|誰でも|全員|全国|anybody|anyone|all)$`);

const columns = listColumns<Omit<RoundRow, 'position' | 'distanceIds' | 'losersRoundId'>>({
  raceId: raceIdColumn,
  label: column('受付名', 'Round', line(100), {
    required: true,
    aliases: ['受付', '枠', '名称', 'name', 'round name'],
  }),
  method: column('方式', 'Method', orElse('first_come', method), { aliases: ['受付方式', '受付方法'] }),
  opensAt: opensColumn,
  closesAt: closesColumn,
  distanceNames: distancesColumn,
  quota: column('募集人数', 'Quota', people, {
    aliases: ['定員'],
    hint: {
      ja: '対象種目のそれぞれに確保する人数。空欄なら確保しません',
      en: 'Places set aside in each of its distances. Blank for none',
    },
  }),
  feeYen: column('参加料', 'Fee', yen, {
    aliases: ['参加費', '料金'],
    hint: { ja: '空欄なら種目の参加料', en: "Left blank, the distance's fee" },
  }),
  eligibility: column(
    '対象者',
    'Who may enter',
    { ...line(1000), blankSpellings: ANYBODY },
    {
      aliases: ['参加資格'],
      hint: {
        ja: '申込時に本人が確認します。空欄ならどなたでも',
        en: 'The runner confirms it. Blank for anybody',
      },
    },
  ),
  prefectureCodes: column(
    '対象都道府県',
    'Prefectures',
    { ...listOf(prefecture, /[;；、,，・/\n]/), blankSpellings: ANYBODY },
    {
      hint: {
        ja: '住所で確認します。複数は ; で区切ります',
        en: "Checked against the runner's address. Separate several with ;",
      },
    },
  ),
  resultAt: column('抽選結果日時', 'Result at', openingMoment, {
    aliases: ['抽選結果', '抽選日', '抽選日時', '抽選結果発表', '結果発表', 'result time', 'draw time'],
    hint: {
      ja: 'この日時に抽選します。空欄なら編集者の操作を待ちます',
      en: 'The draw is made then. Left blank, it waits for an editor',
    },
  }),
  losersRound: column(
    '落選時の受付',
    'Losers pass to',
    { ...line(100), blankSpellings: NONE },
    {
      hint: {
        ja: '落選した申込を回す抽選の受付名',
        en: 'The name of the lottery in which those not drawn apply next',
      },
    },
  ),
  url: column('申込URL', 'Entry URL', webAddress, {
    hint: { ja: '方式が外部のときの申込先', en: 'For a round that is entered elsewhere' },
  }),
  id: idColumn('受付ID', 'Round ID'),
});

export const roundSheet = listingSheet<RoundRow>({
  title: { ja: '受付', en: 'Rounds' },
  columns,
  combinedColumns: [periodColumn('opensAt', 'closesAt')],
  store: roundStore,
  nameKey: 'label',
  identity: ['raceId', 'label'],
  async prepare(groups, { tx }) {
    const rows = groups.flat();
    const idsAlone = rows.flatMap(({ values }) =>
      values.raceId ? [] : ((values.id as string | null) ?? []),
    );
    const owners = new Map<unknown, string>(
      (await roundStore.load(tx, idsAlone)).map(({ id, raceId }) => [id, raceId]),
    );
    const raceIds = rows.map(({ values }) => values.raceId ?? owners.get(values.id));
    const races = await racesById(tx, raceIds);
    for (const [index, row] of rows.entries())
      resolveDistances(row, raceIds[index], races.get(raceIds[index]));
  },
  check: checkRound,
  checkAll: checkRounds,
});
