import { bisect } from './bisect';

const byKey = (a: { key: string }, b: { key: string }): number =>
  a.key < b.key ? -1 : Number(a.key > b.key);

/** A key's first three characters as a number that sorts as they do. Numbers compare many times faster than kana. */
const headOf = (key: string): number =>
  (key.charCodeAt(0) || 0) * 2 ** 32 + (key.charCodeAt(1) || 0) * 2 ** 16 + (key.charCodeAt(2) || 0);

const LAST_CHARACTER = '\uffff';

/** The first characters tried in place of a slip at the very start: its own script, and never every kanji. */
const SCRIPTS = [
  ['a', 'z'],
  ['ぁ', 'ん'],
] as const;

/** Entries in the order of their keys, searched by what the keys begin with. */
export class Lexicon<Entry extends { key: string }> {
  private readonly entries: Entry[] = [];
  private heads = new Float64Array();

  add(entry: Entry): void {
    this.entries.push(entry);
  }

  /** Puts new entries in their place. A look-up does this itself; calling it first keeps that look-up quick. */
  settle(): void {
    const { entries } = this;
    if (this.heads.length === entries.length) return;
    entries.sort(byKey);
    this.heads = new Float64Array(entries.length).map((_, index) => headOf(entries[index]?.key ?? ''));
  }

  startingWith(prefix: string): Entry[] {
    const first = this.firstFrom(prefix);
    return this.entries.slice(first, this.firstFrom(prefix + LAST_CHARACTER));
  }

  withKey(key: string): Entry[] {
    return this.entries.slice(this.firstFrom(key), this.firstFrom(`${key}\0`));
  }

  has(prefix: string): boolean {
    return this.entries[this.firstFrom(prefix)]?.key.startsWith(prefix) ?? false;
  }

  /** The beginnings of keys that are one slip from `typed`: a character wrong, missing, extra or swapped. */
  oneSlipFrom(typed: string): string[] {
    const candidates = new Set<string>();
    for (let at = 0; at < typed.length && this.has(typed.slice(0, at)); at += 1) {
      const [head, rest] = [typed.slice(0, at), typed.slice(at + 1)];
      const character = typed.charAt(at);
      candidates.add(head + rest.charAt(0) + character + rest.slice(1));
      // A word is seldom begun a character early or late, and allowing it would find きょうと in とうきょうと.
      if (at > 0) candidates.add(head + rest);
      for (const other of this.charactersAfter(head, character)) {
        candidates.add(head + other + rest);
        if (at > 0) candidates.add(head + other + character + rest);
      }
    }
    candidates.delete(typed);
    return [...candidates].filter((candidate) => this.has(candidate));
  }

  private *charactersAfter(head: string, typed: string): Generator<string> {
    const script = SCRIPTS.find(([first, last]) => typed >= first && typed <= last);
    if (!script && head === '') return;
    const [first, last] = script ?? ['\0', LAST_CHARACTER];
    for (let from = head + first; ;) {
      const key = this.entries[this.firstFrom(from)]?.key;
      if (!key?.startsWith(head) || key.charAt(head.length) > last) return;
      yield key.charAt(head.length);
      from = key.slice(0, head.length + 1) + LAST_CHARACTER;
    }
  }

  private firstFrom(key: string): number {
    this.settle();
    const { entries, heads } = this;
    const head = headOf(key);
    return bisect(entries.length, (index) =>
      heads[index] === head ? (entries[index]?.key ?? key) < key : (heads[index] ?? head) < head,
    );
  }
}
