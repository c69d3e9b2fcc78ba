import { eq } from 'drizzle-orm';
import { markChanged } from '../../db/catalogueChanges';
import { courseTracks } from '../../db/tables/catalogue';
import type { Site } from '../../services/site';
import { applyPlan } from '../../services/listings/applyPlan';
import { parseRows } from '../parseRows';
import { FileFault } from '../faults';
import { cellsOf } from '../../services/listings/column';
import { courseSheet } from '../../services/listings/sheets/courses';
import type { ImportPlan, PlanContext } from '../../services/listings/sheet';
import type { ImportOptions } from '../../services/listings/options';
import { headersOf, reportOf, type ImportReport } from '../../services/listings/report';
import { importRaceGpx } from './importRaceGpx';
import { readTrack } from './readTrack';
import { routeFile } from './routeFile';

const noCourse = (id = '') =>
  new FileFault(
    id
      ? { ja: `コースID「${id}」は登録されていません`, en: `No course has the id "${id}"` }
      : {
          ja: '取り込み先のコースIDか大会IDを指定してください',
          en: 'Name the course or the race that the file belongs to (--course ID or --race ID)',
        },
  );

/** Gives a course the file's distance, gain and profile, and keeps its route for download. */
export async function importGpx(
  site: Site,
  bytes: Uint8Array,
  options: ImportOptions,
): Promise<ImportReport> {
  if (options.raceId) return importRaceGpx(site, options.raceId, bytes, options);
  const id = options.courseId;
  if (!id) throw noCourse();
  const track = await readTrack(bytes);
  const values = { id, ...track };
  const cells = cellsOf(
    courseSheet.columns.filter(({ key }) => key in values),
    values,
  );
  const rows = await parseRows(courseSheet, [{ number: 1, cells }]);

  const planWithTrack = async (context: PlanContext): Promise<ImportPlan> => {
    const { tx } = context;
    if (!rows[0]?.values.id || (await courseSheet.store.load(tx, [id])).length === 0) throw noCourse(id);
    const plan = await courseSheet.plan(rows, context);
    const [stored] = await tx.select().from(courseTracks).where(eq(courseTracks.courseId, id));
    const [change] = plan.changes;
    const xml = routeFile(change?.name ?? '', track);
    if (!change || stored?.gpx === xml) return plan;
    return {
      changes: [{ ...change, action: 'update', changedKeys: [...change.changedKeys, 'GPX'] }],
      faults: [],
      async write(onDone) {
        await plan.write(onDone);
        await tx
          .insert(courseTracks)
          .values({ courseId: id, gpx: xml })
          .onConflictDoUpdate({ target: courseTracks.courseId, set: { gpx: xml } });
      },
      announce: () => markChanged(tx, 'courses', [id]),
    };
  };

  const outcome = await applyPlan(site, planWithTrack, { ...options, skipInvalid: false });
  return reportOf(outcome, headersOf(courseSheet, options), options);
}
