// Where a listing is, from what its sheet says: JR高松駅, 岩手県一関市, 前橋市〜高崎市, 札幌市南区真駒内公園3番1号.
import { kmBetween } from '@domain/nearness';
import { prefectureOf } from '@domain/prefectures';
import { remembered } from '@domain/remembered';
import type { Bilingual } from '@domain/vocabulary';
import { foldedKey } from '../search/keywords/spelling';
import { englishName, nearestTo, SAME_STATION_KM, STATION_NAMES, TOWN_NAMES, type Place } from './gazetteer';

export interface Located {
  prefectureCode: number;
  town: string | null;
  nearestStation?: string | null;
  venue?: string | null;
}

const LONGEST_TOWN = 14;
/** A station over the prefecture's border is believed this close to the listing's town. */
const BORDER_STATION_KM = 30;
const BETWEEN_PLACES = /[~〜・、,/→]|から|(?<=[市区町村駅])[-–―ー]/;
/** What a railway's or a line's name ends in: JR, 東京メトロ, 都営, 阪急, 山手線. */
const RAILWAY_END = /(?:[^\p{L}]|[a-z線鉄急営道電武王成阪神海ロルー])$/iu;

/** The town that an address begins with. */
function townAtStart(address: string, prefectureCode: number): Place | undefined {
  const only = (text: string, mayBeStem: boolean) => {
    const entries = TOWN_NAMES.withKey(foldedKey(text)).filter(
      ({ place, isStem }) => place.prefectureCode === prefectureCode && (mayBeStem || !isStem),
    );
    return new Set(entries.map(({ place }) => place)).size === 1 ? entries[0]?.place : undefined;
  };
  const local = address.replace(/〒?\d{3}-\d{4}|\s/g, '').replace(prefectureOf(prefectureCode).ja, '');
  // 郡山市 and 大和郡山市 hold 郡 too, so a district or an island is dropped only where no town was found with it.
  for (const text of [local, local.replace(/^.{1,5}?[郡島]/, '')]) {
    for (let length = Math.min(text.length, LONGEST_TOWN); length > 1; length -= 1) {
      const town = only(text.slice(0, length), length === text.length);
      if (town) return town;
    }
  }
  return undefined;
}

const partsOf = (text: string) => text.normalize('NFKC').split(BETWEEN_PLACES);

const rememberedTowns = remembered((question): Place[] => {
  const [code, text = ''] = question.split('\0');
  return partsOf(text).flatMap((part) => townAtStart(part, Number(code)) ?? []);
});

const townsIn = (text: string | null | undefined, prefectureCode: number): Place[] =>
  text ? rememberedTowns(`${prefectureCode}\0${text}`) : [];

/** For each station that a text may name, in its order, the stations of that name. */
const stationsIn = remembered((text): Place[][] =>
  partsOf(text.replace(/[(（].*?[)）]|[」』]/g, '')).flatMap((part) => {
    const names = part.includes('駅')
      ? [part.slice(0, part.lastIndexOf('駅', part.indexOf('駅') + 2)).trim()]
      : part.split(' ').reverse();
    return names.flatMap((name) =>
      [...name]
        .map((_, start) =>
          start === 0 || RAILWAY_END.test(name.slice(0, start))
            ? STATION_NAMES.withKey(foldedKey(name.slice(start)))
            : [],
        )
        .filter((entries) => entries.length > 0)
        .map((entries) => entries.map(({ place }) => place)),
    );
  }),
);

function nearestOrOnly(town: Place | undefined, stations: Place[]): Place | undefined {
  if (town) return nearestTo(town, stations);
  const [first] = stations;
  return first && stations.every((other) => kmBetween(first, other) < SAME_STATION_KM) ? first : undefined;
}

function stationOf({ nearestStation, prefectureCode }: Located, town: Place | undefined): Place | undefined {
  for (const namesakes of stationsIn(nearestStation ?? '')) {
    const plausible = namesakes.filter(
      (station) =>
        station.prefectureCode === prefectureCode || (town && kmBetween(station, town) <= BORDER_STATION_KM),
    );
    if (plausible.length > 0) return nearestOrOnly(town, plausible);
  }
  return undefined;
}

/** Its station, else its town: the first, where it runs from one to another. */
export function placeOfListing(listing: Located): Place | undefined {
  const { prefectureCode } = listing;
  const town = townsIn(listing.town, prefectureCode)[0] ?? townsIn(listing.venue, prefectureCode)[0];
  return stationOf(listing, town) ?? town;
}

const rememberedEnglish = remembered((question): string =>
  rememberedTowns(question).map(englishName).join('–'),
);

/** Maebashi–Takasaki. Null where the tables know no town in it. */
export const townInEnglish = ({ prefectureCode, town }: Located): string | null =>
  (town && rememberedEnglish(`${prefectureCode}\0${town}`)) || null;

/** What to tell the editor of a listing that no search near a place will find. */
export function placingWarning(listing: Located): Bilingual | undefined {
  if (placeOfListing(listing)) return undefined;
  const { ja, en } = prefectureOf(listing.prefectureCode);
  const given = [listing.town, listing.nearestStation].filter(Boolean);
  return {
    ja: `${given.length > 0 ? `「${given.join('」「')}」から${ja}内の場所を特定できません` : '市区町村も最寄駅もありません'}。「近くでさがす」には表示されません`,
    en: `${given.length > 0 ? `“${given.join('” and “')}” names no one town or station in ${en}` : 'It has no town or station'}, so a search near a place will not find it`,
  };
}
