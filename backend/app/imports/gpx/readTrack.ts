import { FileFault } from '../faults';
import { inWorker } from '../worker/inWorker';
import type { Track } from './parseTrack';

const noTrack = () =>
  new FileFault({
    ja: 'このGPXにはトラックもルートもありません',
    en: 'This GPX file holds no track or route',
  });

/** Measures a GPX file. Whatever is wrong with it is a FileFault. */
export async function readTrack(bytes: Uint8Array): Promise<Track> {
  const [track] = await inWorker('track', [bytes]);
  if (!track || track.distanceKm === 0) throw noTrack();
  return track;
}
