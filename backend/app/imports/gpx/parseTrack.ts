import { measure, type Measures } from './measure';
import { readGpx } from './readGpx';
import { withoutStrayHeights } from './strayHeights';
import { withoutStrayPositions } from './strayPositions';
import { metresBetween } from './gpxPoint';

export interface Track extends Measures {
  /** A GPX `trkseg` for each segment, with positions and heights and nothing else. */
  segmentsXml: string;
}

const tidy = (value: number, places: number) => Number(value.toFixed(places));

export function parseTrack(bytes: Uint8Array): Track {
  let lengthM = 0;
  // The gap between two segments was not run, so it adds no distance.
  const segments = readGpx(bytes).map((recorded) =>
    withoutStrayPositions(recorded).map((point, index, points) => {
      lengthM += metresBetween(points[index - 1] ?? point, point);
      return { ...point, atM: lengthM, heightM: point.heightM ?? NaN };
    }),
  );
  const stations = withoutStrayHeights(segments.flat());
  const withHeight = new Set(stations);
  const pointXml = (point: (typeof segments)[number][number]) => {
    const height = withHeight.has(point) ? `<ele>${tidy(point.heightM, 1)}</ele>` : '';
    return `<trkpt lat="${point.latitude.toFixed(6)}" lon="${point.longitude.toFixed(6)}">${height}</trkpt>\n`;
  };
  return {
    ...measure(stations, lengthM),
    segmentsXml: segments.map((points) => `<trkseg>\n${points.map(pointXml).join('')}</trkseg>`).join(''),
  };
}
