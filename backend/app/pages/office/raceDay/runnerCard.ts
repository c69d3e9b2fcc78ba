import { dueYen } from '@domain/entries/balance';
import type { Guidelines } from '@domain/entries/guidelines';
import { yenText } from '@domain/figures';
import type { Runner } from '../../../services/raceDay/runners';
import { hidden, postForm } from '../../kit/forms';
import { html } from '../../kit/html';
import type { Say } from '../../kit/language';
import { button, card, link, muted, row, tag } from '../../kit/parts';
import { answerFacts, factReader, FACTS, factsNamed } from '../entrants/runnerFacts';
import { officePath } from '../frame';
import { WORDS } from './deskWords';

/** Who it is, what to hand over, and the button that checks them in or undoes it. */
export function runnerCard(say: Say, guidelines: Guidelines, runner: Runner) {
  const { entry, participant } = runner;
  const read = factReader(say, guidelines);
  const hasPass = entry.status === 'paid' && guidelines.disruption !== 'cancelled';
  const handedOver = [FACTS.shirt, ...answerFacts(guidelines, { onlyOptions: true }), FACTS.block];
  const action = participant.checkedInAt
    ? button(say(WORDS.undo), 'danger', { name: 'undo', value: 'true' })
    : hasPass && button(say(WORDS.checkIn));
  return card(
    html`<p class="figure">
      ${participant.bibNumber} <span class="name">${read.textOf(FACTS.name, runner)}</span>
    </p>`,
    muted(
      read
        .texts(factsNamed('kana', 'distance', 'division', 'team', 'reference'), runner)
        .filter(Boolean)
        .join(' · '),
    ),
    !hasPass && row(tag(read.textOf(FACTS.status, runner), 'error')),
    hasPass && dueYen(entry) > 0 && row(tag(`${say(FACTS.due.label)} ${yenText(dueYen(entry))}`, 'error')),
    read.list([...(hasPass ? handedOver : []), FACTS.checkedIn], runner),
    row(
      action &&
        postForm(officePath('passes', { race: entry.raceId }), hidden('runner', participant.id), action),
      link(officePath('entry', { id: entry.id }), say(WORDS.open)),
    ),
  );
}
