// Guests get a course's route, and nothing of whoever recorded it: no author, times or heart rate.
import { hash } from 'node:crypto';
import { notFound } from '../../core/refusal';
import { courseTrack } from '../../services/catalogue/details';
import type { Site } from '../../services/site';
import { FileFault } from '../faults';
import type { Track } from './parseTrack';
import { readTrack } from './readTrack';

const START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Race Entry" xmlns="http://www.topografix.com/GPX/1/1">`;

export const routeFile = (name: string, { segmentsXml }: Pick<Track, 'segmentsXml'>): string =>
  `${START}\n<trk><name>${name.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`)}</name>${segmentsXml}</trk></gpx>\n`;

const CUT_TRACKS_KEPT = 50;
const cutTracks = new Map<string, Track>();

async function cutDown(uploaded: string): Promise<Track> {
  const key = hash('sha256', uploaded);
  const track =
    cutTracks.get(key) ??
    (await readTrack(Buffer.from(uploaded)).catch((error: unknown) => {
      throw error instanceof FileFault ? notFound() : error;
    }));
  if (cutTracks.size >= CUT_TRACKS_KEPT) cutTracks.clear();
  cutTracks.set(key, track);
  return track;
}

/** The first release stored files as they were uploaded. They stay whole, and are cut down on the way out. */
export async function courseRoute(site: Site, id: string): Promise<{ name: string; gpx: string }> {
  const { name, gpx: stored } = await courseTrack(site, id);
  return { name, gpx: stored.startsWith(START) ? stored : routeFile(name, await cutDown(stored)) };
}
