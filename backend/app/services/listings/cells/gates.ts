import { NONE, plainSpelling, unreadable, type CellType } from './cellType';
import { coursePoint, type CoursePoint } from './distances';
import { timeOfDay } from './times';

export interface GivenGate {
  km: CoursePoint;
  closesAt: string;
}

const EXAMPLE = '15.8km 12:45; 25.6km 13:33';
const MAX_GATES = 500;
const CLOCK = /((?:午[前後] ?)?(?<![\d.])\d\d?(?::\d\d(?::\d\d)?|時(?!間)(?:半|\d\d?分?)?)(?: ?[ap]m\b)?)/;

const notGates = (): never =>
  unreadable(`「${EXAMPLE}」のように書いてください`, `Write these as in "${EXAMPLE}"`);

/** Each time of day closes the gate that stands before it, whatever separates them. */
function parseGates(text: string): GivenGate[] {
  const pieces = plainSpelling(text.replace(/[①-⑳]/g, ' ')).split(CLOCK);
  if (pieces.length < 3 || pieces.length > MAX_GATES * 2 || /\d/.test(pieces.at(-1) ?? '')) notGates();
  return Array.from({ length: (pieces.length - 1) / 2 }, (_, index) => {
    const [place = '', time = ''] = pieces.slice(index * 2);
    // Overnight races count on past midnight, as in 26:30.
    const clock = time.replace(/^\d\d(?=[:時])/, (hours) => String(Number(hours) % 24));
    return { km: coursePoint(place) ?? notGates(), closesAt: timeOfDay.parse(clock) };
  });
}

export const gates: CellType<GivenGate[]> = {
  control: 'text',
  hint: { ja: `距離と閉鎖時刻（例: ${EXAMPLE}）`, en: `Distance and closing time, as in ${EXAMPLE}` },
  blank: [],
  blankSpellings: NONE,
  parse: parseGates,
  format: (list) =>
    list.map(({ km, closesAt }) => `${km}${typeof km === 'number' ? 'km' : ''} ${closesAt}`).join('; '),
};
