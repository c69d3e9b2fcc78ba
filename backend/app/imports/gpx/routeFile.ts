// Guests get a course's route, and nothing of whoever recorded it: no author, times or heart rate.
import { and, eq } from 'drizzle-orm';
import { orNotFound } from '../../core/refusal';
import { courseTracks } from '../../db/tables/catalogue';
import { courseTrack } from '../../services/catalogue/details';
import type { Site } from '../../services/site';
import { FileFault } from '../faults';
import type { Track } from './parseTrack';
import { readTrack } from './readTrack';

const START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Race Entry" xmlns="http://www.topografix.com/GPX/1/1">`;

export const routeFile = (name: string, { segmentsXml }: Pick<Track, 'segmentsXml'>): string =>
  `${START}\n<trk><name>${name.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`)}</name>${segmentsXml}</trk></gpx>\n`;

/** The first release stored files as they were uploaded. Such a one is cut down when it is first asked for. */
export async function courseRoute(site: Site, id: string): Promise<{ name: string; gpx: string }> {
  const { name, gpx: stored } = await courseTrack(site, id);
  if (stored.startsWith(START)) return { name, gpx: stored };
  const track = await readTrack(Buffer.from(stored)).catch((error: unknown) => {
    if (!(error instanceof FileFault)) throw error;
  });
  const gpx = routeFile(name, orNotFound(track ?? undefined));
  await site.db
    .update(courseTracks)
    .set({ gpx })
    .where(and(eq(courseTracks.courseId, id), eq(courseTracks.gpx, stored)));
  return { name, gpx };
}
