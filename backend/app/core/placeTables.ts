import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import type { Position } from '@domain/nearness';
import { packageFile } from './packageFiles';

export interface PlaceRow extends Position {
  prefectureCode: number;
  /** A ward's is its city's and its own, with a space between; so is its reading. A station's lacks 駅. */
  name: string;
  kana: string;
}

export function once<Value>(make: () => Value): () => Value {
  let made: { value: Value } | undefined;
  return () => (made ??= { value: make() }).value;
}

function readTable(name: string): PlaceRow[] {
  const rows = parse(gunzipSync(readFileSync(packageFile('assets', 'places', `${name}.csv.gz`))), {
    from: 2,
  });
  return rows.map(([prefecture, name = '', kana = '', lat, lng]) => ({
    prefectureCode: Number(prefecture),
    name,
    kana,
    lat: Number(lat),
    lng: Number(lng),
  }));
}

export const townTable = once(() => readTable('towns'));
export const stationTable = once(() => readTable('stations'));

const SUFFIX_READINGS: Record<string, RegExp> = {
  市: /し$/,
  区: /く$/,
  町: /(ちょう|まち)$/,
  村: /(むら|そん)$/,
};

/** A town's or a ward's own name and reading, without 市, 区, 町 or 村. */
export function stemOf({ name, kana }: Pick<PlaceRow, 'name' | 'kana'>) {
  const [ownName = '', ownKana = ''] = [name, kana].map((text) => text.split(' ').at(-1));
  return { name: ownName.slice(0, -1), kana: ownKana.replace(SUFFIX_READINGS[ownName.slice(-1)] ?? '', '') };
}
