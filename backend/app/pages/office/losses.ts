import { groupedDigits } from '@domain/figures';
import { mustBeConfirmed, type Loss } from '../../services/listings/report';
import { checkbox } from '../kit/forms';
import { html, type Content } from '../kit/html';
import type { Say } from '../kit/language';
import { tag } from '../kit/parts';

const CONFIRM_LOSSES = {
  ja: '上の削除・変更を確認しました',
  en: 'I have checked what is removed or changed above',
};

const entrantsTouched = (count: number) => ({
  ja: `申込${groupedDigits(count)}件に影響`,
  en: `Touches ${groupedDigits(count)} ${count === 1 ? 'entrant' : 'entrants'}`,
});

/** `confirmation` names what was shown, and comes back as the field `confirmed`. */
export const lossTick = (say: Say, confirmation: string) =>
  checkbox({ name: 'confirmed', label: say(CONFIRM_LOSSES), input: { required: true } }, confirmation);

/** What a save or an import would take away. `confirmation` stands under the list. */
export const lossList = (say: Say, losses: Loss[], confirmation?: Content): Content =>
  losses.length > 0 &&
  html`<section class="card losses ${losses.some(mustBeConfirmed) && 'grave'}" role="alert">
    <h2>${say({ ja: '失われるもの', en: 'What would be lost' })}</h2>
    <ul>
      ${losses.map(
        ({ name, message, entrants }) =>
          html`<li>
            <strong>${name}</strong>: ${message}
            ${tag(say(entrantsTouched(entrants)), entrants > 0 ? 'error' : 'plain')}
          </li>`,
      )}
    </ul>
    ${confirmation}
  </section>`;
