// Every town and station, under each way of writing it.
import { kmBetween, type Position } from '@domain/nearness';
import { prefectureOf } from '@domain/prefectures';
import type { PlaceChoice } from '@domain/schemas/place';
import { once, stationTable, stemOf, townTable, type PlaceRow } from '../../core/placeTables';
import { Lexicon } from '../search/keywords/lexicon';
import { foldedKey } from '../search/keywords/spelling';
import { romanised } from './romanising';

export interface Place extends PlaceRow {
  kind: PlaceChoice['kind'];
  /** Another station of its prefecture has its name. */
  hasNamesake?: boolean;
  otherName?: string;
}

export interface PlaceKey {
  key: string;
  place: Place;
  isReading: boolean;
  /** Without 市, 区, 町, 村 or 駅. */
  isStem: boolean;
}

/** Two railways' stations of one name are one place within this distance. */
export const SAME_STATION_KM = 4;

export const nearestTo = <Each extends Position>(position: Position, places: Each[]): Each | undefined =>
  places.toSorted((a, b) => kmBetween(a, position) - kmBetween(b, position))[0];

const IN_BRACKETS = /[〈(（](.*)[〉)）]/;

/** 押上（スカイツリー前） is 押上 to all but its railway, and the tram stop 広島駅 is 広島. */
const plainStation = (row: PlaceRow): Place => ({
  kind: 'station',
  otherName: IN_BRACKETS.exec(row.name)?.[1],
  ...row,
  name: row.name.replace(IN_BRACKETS, '').replace(/駅$/, ''),
  kana: row.kana.replace(IN_BRACKETS, '').replace(row.name.endsWith('駅') ? /えき$/ : '', ''),
});

const towns = once(() => townTable().map((row): Place => ({ kind: 'town', ...row })));

const stations = once(() => {
  const byName = new Map<string, Place[]>();
  for (const station of stationTable().map(plainStation)) {
    const key = `${station.prefectureCode} ${foldedKey(station.name)}`;
    const namesakes = byName.get(key) ?? [];
    if (namesakes.every((other) => kmBetween(other, station) >= SAME_STATION_KM))
      byName.set(key, [...namesakes, station]);
  }
  return [...byName.values()].flatMap((all) =>
    all.map((station) => ({ hasNamesake: all.length > 1, ...station })),
  );
});

function keysOf(place: Place, text: 'name' | 'kana'): PlaceKey[] {
  const entry = (spelt: string, isStem: boolean) => ({
    key: foldedKey(spelt),
    place,
    isStem,
    isReading: text === 'kana',
  });
  if (place.kind === 'station')
    return [
      entry(place[text], true),
      ...(place.otherName && text === 'name' ? [entry(place.otherName, true)] : []),
    ];
  const [, ward] = place[text].split(' ');
  return [entry(place[text], false), ...(ward ? [entry(ward, false)] : []), entry(stemOf(place)[text], true)];
}

/** Each is built when it is first asked, since placing a listing needs no reading and often no station. */
function lexiconOf(places: () => Place[], text: 'name' | 'kana') {
  const built = once(() => {
    const lexicon = new Lexicon<PlaceKey>();
    for (const entry of places().flatMap((place) => keysOf(place, text))) lexicon.add(entry);
    return lexicon;
  });
  return {
    startingWith: (key: string) => built().startingWith(key),
    withKey: (key: string) => built().withKey(key),
  };
}

export const TOWN_NAMES = lexiconOf(towns, 'name');
export const STATION_NAMES = lexiconOf(stations, 'name');
export const ALL_SPELLINGS = [
  TOWN_NAMES,
  STATION_NAMES,
  lexiconOf(towns, 'kana'),
  lexiconOf(stations, 'kana'),
];

const townOfStation = (station: Place): Place | undefined =>
  nearestTo(
    station,
    towns().filter(({ prefectureCode }) => prefectureCode === station.prefectureCode),
  );

const japaneseName = ({ kind, name }: Place): string =>
  kind === 'station' ? `${name}駅` : name.replace(' ', '');

/** Hokuto; Chuo, Sapporo; Toyosu Station. */
export function englishName(place: Place): string {
  if (place.kind === 'station') return `${romanised(place)} Station`;
  const readings = place.kana.split(' ');
  const parts = place.name
    .split(' ')
    .map((name, index) => romanised(stemOf({ name, kana: readings[index] ?? '' })));
  return parts.reverse().join(', ');
}

export function showPlace(place: Place): PlaceChoice {
  const { kind, prefectureCode } = place;
  const townPlace = place.hasNamesake ? townOfStation(place) : undefined;
  const [name, town] = [japaneseName(place), townPlace ? japaneseName(townPlace) : null];
  const near = `${prefectureOf(prefectureCode).ja}${name}${town ? `（${town}）` : ''}`;
  return { near, kind, name, nameEn: englishName(place), prefectureCode, town };
}
