import { parseFeedFile } from '../feeds/parseFeedFile';
import { parseTrack } from '../gpx/parseTrack';
import { parseGrids } from '../spreadsheets/parseGrids';

/** What the worker does. Each job yields its result in pieces, so that taking it in never holds up the server. */
export const JOBS = {
  grids: parseGrids,
  feed: parseFeedFile,
  *track(bytes: Uint8Array) {
    yield parseTrack(bytes);
  },
};

export type JobName = keyof typeof JOBS;
export type InputOf<Name extends JobName> = Parameters<(typeof JOBS)[Name]>;
export type PieceOf<Name extends JobName> =
  ReturnType<(typeof JOBS)[Name]> extends Iterable<infer Piece> | AsyncIterable<infer Piece> ? Piece : never;
