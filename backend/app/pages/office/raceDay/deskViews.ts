import type { FastifyReply } from 'fastify';
import { dateInWords } from '@domain/dateWording';
import { entryIdOf } from '@domain/entries/entryRecord';
import type { Guidelines } from '@domain/entries/guidelines';
import { groupedDigits } from '@domain/figures';
import { sumOf } from '@domain/lists';
import { daysBetween, tokyoDate } from '@domain/time';
import { readBook } from '../../../services/office/books';
import { racesToCheckIn } from '../../../services/raceDay/desk';
import { countArrivals, findRunners, readRunners, runnersOfEntry } from '../../../services/raceDay/runners';
import type { Site } from '../../../services/site';
import { field, postForm, SEARCH, searchForm } from '../../kit/forms';
import { html, type Content } from '../../kit/html';
import { sayIn, type Say } from '../../kit/language';
import { button, facts, fold, link, muted, notice, row, table, tag, type Tone } from '../../kit/parts';
import { script } from '../../kit/scripts';
import { help, officePath, sendOfficePage } from '../frame';
import { DESK_HELP, OUTCOMES, WORDS, type Outcome } from './deskWords';
import { runnerCard } from './runnerCard';

const RACES_OFFERED = 30;
const MATCHES_SHOWN = 10;
/** Bibs are handed out up to a few days before a race. */
const DAYS_OF_PICKUP = 7;

const TONES: Partial<Record<Outcome, Tone>> = { valid: 'success', undone: 'plain' };

export async function showRaces(site: Site, reply: FastifyReply, q = '') {
  const say = sayIn(reply.request.language);
  const rows = (await racesToCheckIn(site, q, RACES_OFFERED)).map(({ id, name, raceDate, disruption }) => [
    html`${link(officePath('passes', { race: id }), name)}
    ${disruption === 'cancelled' && tag(say(WORDS.cancelled), 'error')}`,
    say(dateInWords(raceDate)),
  ]);
  return sendOfficePage(reply, 'passes', [
    html`<p>${say(WORDS.choose)}</p>`,
    (q || rows.length === RACES_OFFERED) &&
      searchForm({ name: 'q', label: say(WORDS.race), value: q }, say(SEARCH)),
    rows.length > 0
      ? table(say(WORDS.choose), [WORDS.race, WORDS.date].map(say), rows)
      : notice(say(WORDS.noRaces)),
    help(say, ...DESK_HELP),
  ]);
}

export function warningAbout(say: Say, { race, disruption }: Guidelines, now: number): Content {
  if (disruption === 'cancelled') return notice(say(OUTCOMES.called_off), 'error');
  const days = daysBetween(tokyoDate(now), race?.raceDate ?? '');
  const early = {
    ja: `この大会は${days}日後です。大会の選択を確認してください。`,
    en: `This race is ${days} days away. Check that it is the right one.`,
  };
  return days > DAYS_OF_PICKUP && notice(say(early), 'error');
}

export async function arrivals(site: Site, say: Say, { bookId, race }: Guidelines): Promise<Content> {
  const counts = await countArrivals(site.db, bookId);
  const tally = (some: typeof counts) =>
    (['come', 'expected'] as const).map((key) => groupedDigits(sumOf(some, (each) => each[key]))).join(' / ');
  const byDistance = (race?.distances ?? []).map(
    ({ id, label }) => [label, tally(counts.filter(({ distanceId }) => distanceId === id))] as const,
  );
  return fold(`${say(WORDS.come)} ${tally(counts)}`, facts(byDistance));
}

/** A scanner types the code and Enter, so the field has the focus again after each check. */
export const scanForm = (say: Say, race: string) => [
  postForm(
    officePath('passes', { race }),
    row(
      field({
        name: 'code',
        label: say(WORDS.code),
        input: { autofocus: true, autocomplete: 'off', autocapitalize: 'none', required: true },
      }),
      button(say(WORDS.check)),
      html`<button type="button" class="button quiet" id="camera-switch" aria-pressed="false" hidden>
        ${say(WORDS.camera)}
      </button>`,
    ),
  ),
  html`<div id="camera-refused" hidden>${notice(say(WORDS.noCamera), 'error')}</div>`,
  script('scanPass'),
];

/** The scanned runner comes first, with the others on their entry, since a family comes to the desk together. */
export async function outcomeView(
  site: Site,
  say: Say,
  guidelines: Guidelines,
  outcome: Outcome,
  participantId = '',
) {
  const runners = await runnersOfEntry(site, entryIdOf(participantId));
  const isIn = runners.some(({ participant }) => participant.id === participantId && participant.checkedInAt);
  // The browser's Back button can return here after the check-in was undone.
  const shown = outcome === 'valid' && !isIn ? 'undone' : outcome;
  const verdict = notice(say(OUTCOMES[shown]), TONES[shown] ?? 'error');
  const bookId = runners[0]?.entry.bookId ?? guidelines.bookId;
  if (bookId !== guidelines.bookId)
    return [verdict, muted((await readBook(site, bookId)).guidelines.race?.name)];
  const inOrder = runners.toSorted(
    (a, b) => Number(b.participant.id === participantId) - Number(a.participant.id === participantId),
  );
  return [verdict, inOrder.map((runner) => runnerCard(say, guidelines, runner))];
}

export async function matchesView(site: Site, say: Say, guidelines: Guidelines, q: string) {
  const { ids, total } = await findRunners(
    site.db,
    guidelines.bookId,
    { q },
    { limit: MATCHES_SHOWN, offset: 0 },
  );
  const tooMany = {
    ja: `「${q}」に${groupedDigits(total)}人が該当します。続けて入力して絞り込んでください。`,
    en: `${groupedDigits(total)} runners match ${q}. Type more of the name.`,
  };
  return [
    total === 0 && notice(say(WORDS.noMatch), 'error'),
    total > MATCHES_SHOWN && notice(say(tooMany)),
    (await readRunners(site, ids)).map((runner) => runnerCard(say, guidelines, runner)),
  ];
}
