// An option's stock is held and freed with the place.
import { totalOf } from '../form/charges';
import type { EntryBook } from './book';
import type { Counts } from './counts';
import { holdsPlace, type EntryRecord, type Participant } from './entryRecord';

const findQuestion = ({ guidelines }: EntryBook, questionId: string) =>
  guidelines.race?.questions.find(({ id }) => id === questionId);

function stockLeft(book: EntryBook, counts: Counts, questionId: string, label: string): number {
  const stock = findQuestion(book, questionId)?.options.find((option) => option.label === label)?.stock;
  return Math.max((stock ?? Infinity) - counts.stockHeld(questionId, label), 0);
}

interface SoldOut {
  /** Of the participant who chose it. */
  position: number;
  questionId: string;
  label: string;
}

/** The choices that the stock does not reach. Earlier participants are served first. */
function soldOutChoices(book: EntryBook, entry: EntryRecord, givenUp: readonly EntryRecord[]): SoldOut[] {
  if (entry.options.length === 0) return [];
  const counts = book.counts.without(givenUp);
  const own = givenUp.filter(holdsPlace).flatMap(({ options }) => options);
  return entry.options.flatMap(({ questionId, label }) => {
    const kept = own.find((option) => option.questionId === questionId && option.label === label)?.count ?? 0;
    return entry.participants
      .flatMap(({ answers }, position) =>
        answers.questions?.[questionId] === label ? [{ position, questionId, label }] : [],
      )
      .slice(Math.max(stockLeft(book, counts, questionId, label), kept));
  });
}

export const firstSoldOut = (book: EntryBook, entry: EntryRecord, givenUp: readonly EntryRecord[] = []) =>
  soldOutChoices(book, entry, givenUp).at(0);

function withoutAnswer(participant: Participant, questionId: string): Participant {
  const others = Object.entries(participant.answers.questions ?? {}).filter(([id]) => id !== questionId);
  return { ...participant, answers: { ...participant.answers, questions: Object.fromEntries(others) } };
}

/** For somebody whom a draw or a queue gives a place. A parking space that has run out must not cost them the race. */
export function withoutSoldOut(
  book: EntryBook,
  whole: EntryRecord,
): [EntryRecord, soldOut: string[] | undefined] {
  const choices = soldOutChoices(book, whole, []);
  const labels = choices.map(({ questionId, label }) => `${findQuestion(book, questionId)?.label}: ${label}`);
  const entry = choices.reduce((rest, choice) => withoutChoice(book, rest, choice), whole);
  return [entry, labels.length > 0 ? [...new Set(labels)] : undefined];
}

function withoutChoice(
  book: EntryBook,
  entry: EntryRecord,
  { position, questionId, label }: SoldOut,
): EntryRecord {
  const lines = entry.charges.filter(
    (each) => each.participant === position && each.label?.endsWith(`: ${label}`),
  );
  // A line names its question as that was worded on entering.
  const line =
    lines.find((each) => each.label === `${findQuestion(book, questionId)?.label}: ${label}`) ?? lines[0];
  const charges = entry.charges.filter((each) => each !== line);
  return {
    ...entry,
    participants: entry.participants.map((each, index) =>
      index === position ? withoutAnswer(each, questionId) : each,
    ),
    options: entry.options
      .map((each) =>
        each.questionId === questionId && each.label === label ? { ...each, count: each.count - 1 } : each,
      )
      .filter(({ count }) => count > 0),
    charges,
    feeYen: totalOf(charges),
  };
}
