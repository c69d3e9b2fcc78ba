import { boolean, customType, date, numeric, text } from 'drizzle-orm/pg-core';
import { isoInstant } from '@domain/time';

/** A timestamptz that the code reads and writes as an ISO string, the API's own form. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: isoInstant,
});

export const day = () => date({ mode: 'string' });
export const kilometres = () => numeric({ precision: 7, scale: 4, mode: 'number' });
export const textList = () => text().array().notNull().default([]);

/** What every kind of the catalogue has. */
export const listingColumns = () => ({
  id: text().primaryKey(),
  /** The editor's reading of the name. It wins over the analyser's. */
  reading: text(),
  aliases: textList(),
  /** Hidden from search and the feed, and takes no entries. Existing entries, clips and records stay. */
  withdrawn: boolean().notNull().default(false),
  isSample: boolean().notNull().default(false),
});
