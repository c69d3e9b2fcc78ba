// The organiser's own list of winners, in place of a draw by the seed.
import { and, eq } from 'drizzle-orm';
import { whyNotDraw } from '@domain/entries/draw';
import { bookIdOf } from '@domain/entries/entryRecord';
import { findRound } from '@domain/entries/guidelines';
import { sumOf } from '@domain/lists';
import type { Bilingual } from '@domain/vocabulary';
import type { Clock } from '../../core/clock';
import { orNotFound } from '../../core/refusal';
import { entries } from '../../db/tables/entries';
import { drawRound } from '../entries/drawing';
import { lockBooks } from '../entries/readBooks';
import { refusalOf } from '../entries/refusals';
import { wholeNumber } from '../listings/cells/numbers';
import { line } from '../listings/cells/text';
import { column, listColumns } from '../listings/column';
import type { PlannedChange, UploadedSheet } from '../listings/sheet';
import { readRaceBook } from './books';
import { roundFigures } from './lotteries';

const columns = listColumns({
  number: column('申込番号', 'Application number', wholeNumber(100_000_000), {
    required: true,
    aliases: ['当選番号', '受付番号', '抽選番号', 'application no'],
  }),
  // Read only so that a winner whose number is missing is not taken for a blank row.
  name: column('氏名', 'Name', line(), { aliases: ['名前', 'お名前', '当選者', '当選者名'] }),
});

const NOT_APPLIED = {
  ja: 'この受付に、この番号の申込はありません',
  en: 'This round has no such application',
};

const NO_NUMBER = { ja: '申込番号がありません', en: 'This winner has no application number' };

const tooMany = (label: string, asked: number, free: number) => ({
  ja: `「${label}」の当選者${asked}人が、残りの${free}枠を超えています`,
  en: `${label} has ${asked} winners for ${free} places`,
});

const othersLose = (count: number) => ({
  ja: `リストにない${count}件の申込は落選になります。結果はすぐに通知され、取り消せません`,
  en: `The ${count} applications that are not listed lose. Everybody is told at once, and it cannot be undone`,
});

/** A list is taken whole or not at all, since leaving a row out would cost its runner the place. */
export const winnerSheet = (raceId: string, roundId: string, clock: Clock): UploadedSheet => ({
  columns,
  async plan(rows, { tx }) {
    const [storage, bookId] = [{ db: tx, clock }, bookIdOf({ raceId })];
    await lockBooks(tx, [bookId]);
    const book = await readRaceBook(storage, raceId);
    const round = orNotFound(findRound(book.guidelines, roundId));
    const applied = await tx
      .select({
        number: entries.applicationNumber,
        id: entries.id,
        poolId: entries.poolId,
        places: entries.places,
      })
      .from(entries)
      .where(and(eq(entries.bookId, bookId), eq(entries.roundId, roundId), eq(entries.status, 'applied')));
    const byNumber = new Map<unknown, (typeof applied)[number]>(applied.map((each) => [each.number, each]));

    // The entrants' export has a row for each participant, so a number may come several times.
    const winners = new Map<(typeof applied)[number], number>();
    const faults = rows.flatMap((row) => row.faults);
    for (const { number: row, values } of rows.filter((each) => each.faults.length === 0)) {
      const application = byNumber.get(values.number);
      if (application) winners.set(application, winners.get(application) ?? row);
      else faults.push({ row, key: 'number', messages: values.number ? NOT_APPLIED : NO_NUMBER });
    }
    const refuseFile = (messages: Bilingual) => faults.push({ row: 0, key: null, messages });
    const obstacle = whyNotDraw(book.guidelines, round, book.now);
    if (obstacle) refuseFile(refusalOf(obstacle).messages);
    for (const { pool, free } of roundFigures(book, round)) {
      const asked = sumOf([...winners.keys()], ({ poolId, places }) => (poolId === pool.id ? places : 0));
      if (asked > free) refuseFile(tooMany(pool.distance?.label ?? '', asked, free));
    }

    const losers = applied.length - winners.size;
    const changes = [...(faults.length > 0 ? [] : winners)].map(
      ([{ id, number }, row], index): PlannedChange => ({
        row,
        id,
        name: index === 0 ? `${round.label} No. ${number}` : `No. ${number}`,
        action: 'update',
        changedKeys: [],
        losses: index === 0 ? [{ kind: 'removed', entrants: losers, messages: othersLose(losers) }] : [],
      }),
    );
    const numbers = [...winners.keys()].flatMap(({ number }) => number ?? []);
    return {
      changes,
      faults,
      async write() {
        if (changes.length > 0) await drawRound(storage, roundId, numbers);
      },
    };
  },
});
