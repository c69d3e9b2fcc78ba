import type { CoverMotif } from '@/theme/coverColors';

/** What a name or a tag says of the scenery, the more telling first. */
const TOLD_BY: [CoverMotif, RegExp][] = [
  ['night', /ナイト|夜|星空|イルミ/],
  ['blossom', /桜|さくら|サクラ|梅林|花見|桃/],
  ['snow', /雪|スノー|流氷/],
  ['autumn', /紅葉|もみじ|いちょう|銀杏/],
  ['castle', /お城|城下町|城公園|城[^市町県区郡]*(マラソン|ラン)/],
  ['track', /トラック|競技場|記録会|スタジアム/],
  ['river', /運河|河川|川沿い|リバー|川.{0,2}(マラソン|ハーフ|ラン|コース)|堤|渓/],
  ['lake', /湖|池|沼|レイク|富士/],
  ['coast', /海|潮|浜|湾|岬|みなと|港|渚|ベイ|ビーチ|シーサイド|(?<![福広徳鹿児])島/],
  ['forest', /森|林間|樹|緑|公園/],
  ['mountain', /高原|峠|岳|山麓|火山|登山|アップダウン/],
  ['fields', /田園|菜の花|畑|里|果樹/],
  ['city', /大規模|シティ|都心|市街/],
];
/** These hold a word above without saying anything of the scenery. */
const MISLEADING = /北海道|東海|茨城|宮城|青森|神奈川|石川|香川|海外/g;

const SNOWY = [1, 2, 3, 5, 6, 15, 16, 17, 18, 20];
const INLAND = [9, 10, 11, 19, 20, 21, 25, 29];
const BIG_CITIES = [13, 14, 23, 27];
const OKINAWA = 47;

interface Setting {
  /** Its name, tags, venue and the like. */
  words: readonly (string | null)[];
  prefectureCode: number;
  date?: string;
}

function ofSeason({ prefectureCode, date }: Setting): CoverMotif[] {
  const day = date?.slice(5) ?? '';
  if (prefectureCode === OKINAWA || !day) return [];
  if (day >= '03-20' && day <= '04-15' && prefectureCode > 1) return ['blossom'];
  if (day >= '10-25' && day <= '11-30') return ['autumn'];
  return (day >= '12-15' || day < '03-01') && SNOWY.includes(prefectureCode) ? ['snow'] : [];
}

function ofPlace({ prefectureCode }: Setting): CoverMotif[] {
  if (prefectureCode === OKINAWA) return ['coast'];
  if (BIG_CITIES.includes(prefectureCode)) return ['city', 'river'];
  return INLAND.includes(prefectureCode) ? ['fields', 'forest', 'mountain'] : ['fields', 'city', 'river'];
}

/** The motifs that would suit: the one that its words tell of, or else those of its place and season. */
export function motifsFor(setting: Setting, usual = ofPlace(setting)): CoverMotif[] {
  const words = setting.words.join(' ').replace(MISLEADING, '');
  const told = TOLD_BY.find(([, pattern]) => pattern.test(words));
  return told ? [told[0]] : [...ofSeason(setting), ...usual];
}
