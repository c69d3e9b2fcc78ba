import { PREFECTURES } from '@domain/prefectures';
import type { PlaceChoice } from '@domain/schemas/place';
import { SEARCH_LIMITS } from '@domain/searchLimits';
import { exclusiveOption, without, type Criteria, type NearFilter, type Wording } from './filter';
import { tidyKeyword } from './keyword';
import { readNumber } from './scales';

/** `nearEn` only labels the chip, so that a link or a saved search reads well in English. */
const PARAMS = ['near', 'nearEn', 'withinKm'];

export const nearCriteria = ({ near, nameEn }: PlaceChoice): Criteria => ({ near, nearEn: nameEn });

export function nearName({ near = '', nearEn }: Criteria, { format }: Wording): string {
  const prefecture = PREFECTURES.find(({ ja }) => near.startsWith(ja) && near !== ja);
  return format.localised(near.slice(prefecture?.ja.length), nearEn);
}

/** 東京都 府中駅; what tells it from the others of its name. */
export const placeDetail = ({ prefectureCode, town }: PlaceChoice, { format }: Wording): string =>
  format.place({ prefectureCode, town });

export const nearFilter = (usualKm: number, radii: number[]): NearFilter => ({
  control: 'near',
  name: 'near',
  params: PARAMS,
  usualKm,
  radii: radii.map((km) =>
    exclusiveOption(['withinKm'], { withinKm: String(km) }, ({ t, format }) =>
      t('search.near.within', { km: format.km(km) }),
    ),
  ),
  read(given) {
    const near = tidyKeyword(given.near ?? '');
    const withinKm = readNumber(given.withinKm, 'decimal', SEARCH_LIMITS.withinKm);
    return near ? { near, nearEn: tidyKeyword(given.nearEn ?? ''), withinKm } : {};
  },
  resolve: () => ({ nearEn: undefined }),
  chips(criteria, wording) {
    if (!criteria.near) return [];
    const { t, format } = wording;
    const place = nearName(criteria, wording);
    const label = criteria.withinKm
      ? t('search.near.withinOf', { place, km: format.km(Number(criteria.withinKm)) })
      : t('search.near.from', { place });
    return [{ label, removal: without(PARAMS) }];
  },
});
