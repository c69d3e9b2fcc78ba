import { MARATHON_KM } from '@domain/distance';
import type { BadgeDefinition } from '@domain/schemas/member';

/** Organisers round 21.0975 down as far as this. */
const SHORTEST_HALF_KM = 21.09;

type Row = [id: string, BadgeDefinition['kind'], BadgeDefinition['rule'], title: string, titleEn: string];

const ROWS: Row[] = [
  ['distance-10k', 'distance', { minKm: 10 }, '10km完走', '10K Finisher'],
  ['distance-half', 'distance', { minKm: SHORTEST_HALF_KM }, 'ハーフ完走', 'Half Marathon Finisher'],
  ['distance-full', 'distance', { minKm: MARATHON_KM }, 'フル完走', 'Marathon Finisher'],
  ['category-road', 'category', { category: 'road' }, 'ロードランナー', 'Road Runner'],
  ['category-trail', 'category', { category: 'trail' }, 'トレイルランナー', 'Trail Runner'],
  ['category-ekiden', 'category', { category: 'ekiden' }, '駅伝ランナー', 'Ekiden Runner'],
  ['category-castle', 'category', { category: 'castle' }, '城下町ランナー', 'Castle Town Runner'],
  ['category-other', 'category', { category: 'other' }, 'チャレンジャー', 'Challenger'],
  ['prefecture-all', 'prefecture_all', {}, '47都道府県制覇', 'All 47 Prefectures'],
  ['castle-stamp', 'castle_stamp', {}, '登城印', 'Castle Stamp'],
  ['castle-title-5', 'castle_title', { stamps: 5 }, '早駆け城主', 'Fleet-Footed Lord'],
  ['castle-title-10', 'castle_title', { stamps: 10 }, '健脚大名', 'Iron-Legged Daimyo'],
  ['castle-title-20', 'castle_title', { stamps: 20 }, '韋駄天将軍', 'Idaten Shogun'],
];

export const DEFAULT_BADGES: BadgeDefinition[] = ROWS.map(([id, kind, rule, title, titleEn]) => ({
  id,
  kind,
  rule,
  title,
  titleEn,
}));
