import { FileFault } from '../faults';
import { xmlGuard, xmlText } from '../xmlGuard';
import type { GpxPoint } from './gpxPoint';

const notGpx = () =>
  new FileFault({
    ja: 'GPXファイルではないか、途中で壊れています',
    en: 'This is not a GPX file, or it is damaged',
  });

const numberIn = (text = '') => (text.trim() ? Number(text.replace(',', '.')) : NaN);

/** The segments of the file's tracks or, if it has none, its routes. Planners write both for the same course. */
export function readGpx(bytes: Uint8Array): GpxPoint[][] {
  const lines: Record<string, GpxPoint[][]> = { trkseg: [], rte: [] };
  const open: string[] = [];
  let point: GpxPoint | undefined;
  let text = '';
  let isWhole = false;

  xmlGuard({
    onOpen(name, { lat, lon }) {
      const parent = open.at(-1);
      if (!parent && name !== 'gpx') throw notGpx();
      open.push(name);
      text = '';
      if (name === 'trkseg' || name === 'rte') lines[name]?.push([]);
      if ((name === 'trkpt' && parent === 'trkseg') || (name === 'rtept' && parent === 'rte')) {
        point = { latitude: numberIn(lat), longitude: numberIn(lon) };
        lines[parent]?.at(-1)?.push(point);
      }
    },
    onText: (more) => (text += more),
    onClose(name, isImplied) {
      open.pop();
      if (name === 'gpx') isWhole = !isImplied;
      if (!point || !/^(trk|rte)pt$/.test(open.at(-1) ?? '')) return;
      if (name === 'ele') point.heightM = numberIn(text);
      if (name === 'time') point.timeMs = Date.parse(text);
    },
  }).end(xmlText(bytes));

  if (!isWhole) throw notGpx();
  const [tracks = [], routes = []] = Object.values(lines).map((all) =>
    all.filter((points) => points.length > 1),
  );
  return tracks.length > 0 ? tracks : routes;
}
