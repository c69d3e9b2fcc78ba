import { isoInstant } from '@domain/time';
import { orNull } from '../../services/listings/cells/cellType';
import { openingMoment } from '../../services/listings/cells/moments';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const NAMES_ITS_MONTH = new RegExp(`\\b(${MONTHS.join('|')})`, 'i');
const HAS_ZONE = /(\d|\b[ap]m) ?(z|ut|utc|gmt|[ecmp][sd]t|(gmt|utc)?[+-]\d\d:?\d\d)( \(.*\))?$/i;

/** An item's date as an instant, in Tokyo time unless it names a zone. Null if it cannot be read. */
export function feedDate(text: string): string | null {
  // A Japanese server writes RSS 2.0's form as 土, 10 10月 2026.
  const spelling = text
    .slice(0, 100)
    .replace(/^\S+, *(\d\d?) (\d\d?)月/, (_, day, month) => `${day} ${MONTHS[month - 1]}`)
    .replace(/ JST$/, '');
  if (!NAMES_ITS_MONTH.test(spelling) || !/\d\d?\b.*\b\d\d/.test(spelling))
    return orNull(openingMoment, spelling);
  const withTime = spelling.includes(':') ? spelling : `${spelling} 00:00`;
  const instant = Date.parse(HAS_ZONE.test(withTime) ? withTime : `${withTime} +0900`);
  return Number.isNaN(instant) ? null : orNull(openingMoment, isoInstant(instant));
}
