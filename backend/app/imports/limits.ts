const MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 32 * MEGABYTE;
/** A GPX file or a feed. */
export const MAX_XML_BYTES = 8 * MEGABYTE;
export const MAX_UNPACKED_XLSX_BYTES = 128 * MEGABYTE;
export const MAX_ROWS = 100_000;
export const MAX_COLUMNS = 256;
/** Of all worksheets together, the empty cells between filled ones included. */
export const MAX_WORKBOOK_CELLS = 10_000_000;
export const MAX_SHEET_CHARACTERS = 64_000_000;
export const MAX_ERRORS = 20_000;
export const MAX_FEED_ITEMS = 2000;
export const MAX_XML_DEPTH = 64;
/** For reading any one file. */
export const READING_CAPS = { memoryMb: 1024, seconds: 120 };

export const inMegabytes = (bytes: number) => `${bytes / MEGABYTE} MB`;
