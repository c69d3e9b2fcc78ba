import type { BadgeKind } from '@domain/badges';
import { badgeDefinitionSchema, type BadgeDefinition } from '@domain/schemas/member';
import type { RaceCategory } from '@domain/vocabulary';
import type { Database } from '../../../db/database';
import { readBadgeDefinitions, saveBadgeDefinitions } from '../../badges/definitions';
import { choice } from '../cells/choices';
import { kilometres } from '../cells/distances';
import { wholeNumber } from '../cells/numbers';
import { line } from '../cells/text';
import { checkBySchema } from '../planning/draft';
import { listingSheet } from '../planning/listingSheet';
import { column, listColumns } from '../column';
import { raceCategory } from './races';
import { englishName, idColumn } from './sharedColumns';

/** A definition with its rule spread over columns. */
type BadgeRow = Omit<BadgeDefinition, 'rule'> & {
  minKm: number | null;
  category: RaceCategory | null;
  stamps: number | null;
};

const definitionOf = ({ minKm, category, stamps, ...badge }: BadgeRow): BadgeDefinition => ({
  ...badge,
  rule: { minKm: minKm ?? undefined, category: category ?? undefined, stamps: stamps ?? undefined },
});

const storedBadges = async (db: Database): Promise<BadgeRow[]> =>
  (await readBadgeDefinitions(db)).map(({ rule, ...badge }) => ({
    ...badge,
    minKm: null,
    category: null,
    stamps: null,
    ...rule,
  }));

const kindOfBadge = choice<BadgeKind>({
  distance: ['距離', 'Distance'],
  category: ['種別', 'Category'],
  prefecture_all: ['47都道府県', 'All 47 prefectures'],
  castle_stamp: ['お城スタンプ', 'Castle stamp'],
  castle_title: ['城主の称号', 'Castle title'],
});

export const badgeSheet = listingSheet<BadgeRow>({
  title: { ja: 'バッジ', en: 'Badges' },
  columns: listColumns<BadgeRow>({
    id: idColumn('バッジID', 'Badge ID'),
    title: column('バッジ名', 'Title', line(100), { required: true, aliases: ['名称', 'name'] }),
    titleEn: { ...englishName, cell: line(100) },
    kind: column('種類', 'Kind', kindOfBadge, { required: true }),
    minKm: column('距離km', 'Minimum km', kilometres, {
      hint: {
        ja: '距離のバッジに必要。この距離以上の完走で獲得',
        en: 'For a distance badge: a finish of at least this',
      },
    }),
    category: column('大会の種別', 'Category', raceCategory, {
      hint: { ja: '種別のバッジに必要', en: 'For a category badge' },
    }),
    stamps: column('スタンプ数', 'Stamps', wholeNumber(1000, /個$/), {
      hint: { ja: '城主の称号に必要', en: 'For a castle title' },
    }),
  }),
  store: {
    outline: storedBadges,
    load: async (db, ids) => (await storedBadges(db)).filter(({ id }) => ids.includes(id)),
    async save(tx, drafts) {
      await saveBadgeDefinitions(
        tx,
        drafts.map(({ record }) => definitionOf(record)),
      );
    },
  },
  nameKey: 'title',
  identity: ['title', 'kind'],
  check: (draft) => checkBySchema(draft, badgeDefinitionSchema, definitionOf(draft.record)),
});
