// The parts that an upgrade step is made of. Format 1 is described here and not by today's types, which move on.
import { isRecord } from '@/utils/shapes';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- stored by an earlier release, whose types are gone
export type Stored = Record<string, any>;

export interface StoredRow {
  key: string;
  value: unknown;
}

/** Is given every row, and returns those that it does not concern as they are. */
export type UpgradeStep = (row: StoredRow) => StoredRow | StoredRow[];

/** Fields that together only this thing had. */
const TELLING_FIELDS = {
  race: ['raceDate', 'distances'],
  distance: ['raceId', 'distanceKm', 'gates'],
  event: ['title', 'startDate'],
  course: ['profile', 'directions'],
  entry: ['status', 'paymentReference'],
  entryListing: ['kind', 'date', 'distanceLabel'],
  pass: ['entryId', 'codePayload'],
  clip: ['raceId', 'source', 'hasDraft'],
  record: ['raceId', 'netTimeSec'],
  teamRequest: ['teamId', 'status'],
  reminder: ['fireAt', 'opens'],
};

function changeWithin(value: unknown, fields: string[], change: (item: Stored) => Stored): unknown {
  if (Array.isArray(value)) return value.map((part) => changeWithin(part, fields, change));
  if (!isRecord(value)) return value;
  const parts = Object.entries(value).map(([name, part]) => [name, changeWithin(part, fields, change)]);
  const item = Object.fromEntries(parts);
  return fields.every((field) => field in item) ? change(item) : item;
}

/** Changes a kind of thing wherever it is kept: in a list, the feed, a clip, a pass or a store. */
export const every =
  (thing: keyof typeof TELLING_FIELDS, change: (item: Stored) => Stored): UpgradeStep =>
  ({ key, value }) => ({ key, value: changeWithin(value, TELLING_FIELDS[thing], change) });

/** Changes the kept replies of one route, such as `/races/{id}`. */
export const replyTo =
  (route: string, change: (data: Stored) => unknown): UpgradeStep =>
  ({ key, value }) => {
    const reply: Stored = Object(value);
    return { key, value: reply.queryKey?.[1] === route ? { ...reply, data: change(reply.data) } : value };
  };

/** Replaces one store's row by those returned, by their keys. */
export const rowAt =
  (key: string, change: (value: Stored) => Record<string, unknown>): UpgradeStep =>
  (row) =>
    row.key === key
      ? Object.entries(change(Object(row.value))).map(([newKey, value]) => ({ key: newKey, value }))
      : row;
