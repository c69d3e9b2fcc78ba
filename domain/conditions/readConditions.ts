// Reads the conditions out of what was typed in the keyword field: 3月 フルマラソン, lit with showers.
import type { SearchKind } from '../vocabulary';
import { joinedDates } from './dates';
import { RULES } from './listingRules';
import { NEGATION, type Conditions, type Rule } from './rule';
import { remainingKeyword } from './remainder';

export interface Reading {
  conditions: Conditions;
  /** The words that are left. */
  keyword: string;
  /** The words that were taken. */
  taken: string[];
  /** A listing's name might hold every word that was taken. */
  mayBeName: boolean;
}

interface Found {
  rule: Rule;
  start: number;
  end: number;
  conditions: Conditions;
}

/** Their values add up, as in フルかハーフ. Of any other parameter the last value counts. */
const LIST_PARAMS = new Set(
  'prefecture distance category status method dayOfWeek timeOfDay level type facility terrain shape surface'.split(
    ' ',
  ),
);

const SCRIPTS = {
  letters: /[a-zÀ-ɏ]/i,
  digits: /\d/,
  katakana: /[ァ-ヺー]/,
  hiragana: /[ぁ-ゖ]/,
  kanji: /[一-鿿々]/,
};
const scriptOf = (character = '') =>
  Object.entries(SCRIPTS).find(([, pattern]) => pattern.test(character))?.[0];

const QUOTED = /"[^"]+"|“[^”]+”|「[^」]+」/g;
const [NEGATED_BEFORE, NEGATED_AFTER] = [
  new RegExp(`\\b${NEGATION.before}$`, 'i'),
  new RegExp(`^${NEGATION.after}`),
];
/** These may touch a condition although they are in the same script: 関東開催, 照明付き. */
const [JOINED_BEFORE, JOINED_AFTER] = [
  /(?:参加[料費]|予算|[でのに])$/,
  /^(?:開催|大会|走|向け|歓迎|対象|付|有|コース|レース|スタート|[でのに])/,
];

/** The longest match at each point, from the left. */
function matchesIn(text: string, rules: Rule[], today: string): Found[] {
  const matches: { rule: Rule; match: RegExpExecArray }[] = [];
  for (const rule of rules) {
    for (let match; (match = rule.pattern.exec(text));) matches.push({ rule, match });
  }
  matches.sort((a, b) => a.match.index - b.match.index || b.match[0].length - a.match[0].length);

  const found: Found[] = [];
  let reached = 0;
  for (const { rule, match } of matches) {
    const [start, end] = [match.index, match.index + match[0].length];
    const cutsAWord = [start, end].some((at) =>
      ['letters', 'digits'].some((script) =>
        [text[at - 1], text[at]].every((side) => scriptOf(side) === script),
      ),
    );
    if (start < reached || cutsAWord) continue;
    reached = end;
    const conditions = rule.read(match, today);
    const isNegated = NEGATED_BEFORE.test(text.slice(0, start)) || NEGATED_AFTER.test(text.slice(end));
    if (conditions && !isNegated) found.push({ rule, start, end, conditions });
  }
  return found;
}

function isEdge(text: string, inside: number, outside: number, { needsCompany }: Rule): boolean {
  const beyond = scriptOf(text[outside]);
  if (needsCompany) return beyond === undefined || /[かとやは]/.test(text.charAt(outside));
  return beyond === undefined || beyond !== scriptOf(text[inside]);
}

/** フル is no condition in フルーツ, nor 大阪 in 大阪城, but both are in 大阪フル and 来月大阪. */
function outsideOtherWords(text: string, found: Found[]): Found[] {
  const kept = found.filter(({ rule, start, end }, index) => {
    // A month in kanji numerals is found in names: 五月山.
    if (!rule.isFoundInNames && !/^[一二三四五六七八九十]+月$/.test(text.slice(start, end))) return true;
    return (
      (isEdge(text, start, start - 1, rule) ||
        found[index - 1]?.end === start ||
        JOINED_BEFORE.test(text.slice(0, start))) &&
      (isEdge(text, end - 1, end, rule) ||
        found[index + 1]?.start === end ||
        JOINED_AFTER.test(text.slice(end)))
    );
  });
  return kept.length === found.length ? kept : outsideOtherWords(text, kept);
}

/** An area or a year on its own is as good as a keyword, which also finds the names that hold it. Beside 周辺 an area is the place. */
function withoutLoneWords(text: string, found: Found[]): Found[] {
  const others = found.filter(({ rule }) => !rule.needsCompany);
  const isRegion =
    found.length === 1 &&
    found[0]?.conditions.prefecture?.includes(',') &&
    found[0].end - found[0].start === text.length;
  const asksNearness = others.some(({ conditions }) => conditions.withinKm);
  return asksNearness || (others.length === 0 && found.length < 2 && !isRegion) ? others : found;
}

function joined(all: Conditions[], today: string): Conditions {
  const conditions: Conditions = {};
  for (const [param, value] of all.flatMap((each) => Object.entries(each))) {
    const earlier = LIST_PARAMS.has(param) ? (conditions[param]?.split(',') ?? []) : [];
    conditions[param] = [...new Set([...earlier, ...value.split(',')])].join();
  }
  const spans = all.filter(({ dateFrom, dateTo }) => dateFrom ?? dateTo);
  if (spans.length < 2) return conditions;
  const { dateFrom, dateTo, ...others } = conditions;
  return { ...joinedDates(spans, today), ...others };
}

/** Undefined where no word states a condition. Words in quotes never do. `today` is the date in Tokyo. */
export function readConditions(typed: string, kind: SearchKind, today: string): Reading | undefined {
  const text = typed.normalize('NFKC').replace(/\s+/g, ' ').trim();
  const unquoted = text.replace(QUOTED, (quote) => '"'.repeat(quote.length));
  const found = withoutLoneWords(text, outsideOtherWords(text, matchesIn(unquoted, RULES[kind], today)));
  if (found.length === 0) return undefined;
  return {
    conditions: joined(
      found.map(({ conditions }) => conditions),
      today,
    ),
    keyword: remainingKeyword(text, found),
    taken: found.map(({ start, end }) => text.slice(start, end)),
    mayBeName: found.every(({ rule }) => rule.isFoundInNames),
  };
}

/** Whether nothing in it could be a name, so that no listing matches it better than another. */
export function statesOnlyConditions(typed: string, kind: SearchKind): boolean {
  // Which words are conditions does not depend on the day.
  const reading = readConditions(typed, kind, '2028-01-01');
  const isPlaceAlone = !!reading?.conditions.withinKm && !reading.keyword.includes(' ');
  return isPlaceAlone || (reading?.keyword === '' && !(reading.mayBeName && reading.conditions.prefecture));
}
