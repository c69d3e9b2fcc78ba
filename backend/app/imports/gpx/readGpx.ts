import { gpx } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { FileFault } from '../faults';
import { guardedXml } from '../xmlGuard';
import type { GpxPosition } from './measure';

const notGpx = () =>
  new FileFault({
    ja: 'GPXファイルではないか、途中で壊れています',
    en: 'This is not a GPX file, or it is damaged',
  });

function parseGpx(xml: string) {
  try {
    const document = new DOMParser({ onError: onErrorStopParsing }).parseFromString(xml, 'text/xml');
    return document.documentElement?.localName === 'gpx' && !xml.includes('\0') ? gpx(document) : null;
  } catch {
    return null;
  }
}

/** The segments of the file's tracks or, if it has none, its routes. Planners write both for the same course. */
export function readGpx(bytes: Uint8Array): { segments: GpxPosition[][]; xml: string } {
  const xml = guardedXml(bytes);
  const features = parseGpx(xml)?.features;
  if (!features) throw notGpx();

  const linesOf = (type: 'trk' | 'rte') =>
    features.flatMap(({ properties, geometry }) => {
      if (properties?._gpxType !== type) return [];
      if (geometry.type === 'MultiLineString') return geometry.coordinates;
      return geometry.type === 'LineString' ? [geometry.coordinates] : [];
    }) as GpxPosition[][];
  const tracks = linesOf('trk');
  const segments = tracks.length > 0 ? tracks : linesOf('rte');
  if (segments.flat().some(([longitude, latitude]) => Math.abs(longitude) > 180 || Math.abs(latitude) > 90)) {
    throw notGpx();
  }
  // The file is served as UTF-8, whatever it was written in.
  return { segments, xml: xml.replace(/^(<\?xml[^>]*?encoding=["'])(?!utf-8)[^"']*/i, '$1UTF-8') };
}
