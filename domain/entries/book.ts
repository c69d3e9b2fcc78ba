import type { Notice } from '../notices/notice';
import type { UsedBibs } from '../raceDay/bibNumbers';
import { isoInstant } from '../time';
import { issueBibs } from './bibs';
import { Counts, type PlaceCount, type StockHeld } from './counts';
import type { EntryRecord } from './entryRecord';
import type { Guidelines } from './guidelines';

export interface BookNumbers {
  usedBibs: UsedBibs;
  lastApplicationNumber: number;
  lastQueueNumber: number;
}

export interface StoredBook extends BookNumbers {
  places: PlaceCount[];
  stockHeld: StockHeld;
}

export interface BookChanges {
  /** `before` is undefined for a new entry. */
  entries: { before: EntryRecord | undefined; after: EntryRecord }[];
  notices: { entry: EntryRecord; notice: Notice }[];
}

/**
 * The entries of one race or event at one instant, in memory: all its counts, and those of its entries that a
 * decision needs. Decisions read it and record on it, and the writer stores what they recorded.
 */
export class EntryBook {
  readonly counts: Counts;
  readonly numbers: BookNumbers;
  /** `now`, as it is stored. */
  readonly instant: string;
  private readonly countsAtOpening: Counts;
  private readonly entries = new Map<string, EntryRecord>();
  private readonly idsByMember = new Map<string | null, Set<string>>();
  private changed = new Map<string, BookChanges['entries'][number]>();
  private notices: BookChanges['notices'] = [];

  constructor(
    public guidelines: Guidelines,
    readonly now: number,
    { places, stockHeld, usedBibs, lastApplicationNumber, lastQueueNumber }: StoredBook,
  ) {
    this.instant = isoInstant(now);
    this.counts = new Counts(places, stockHeld);
    this.countsAtOpening = new Counts(places);
    this.numbers = { usedBibs, lastApplicationNumber, lastQueueNumber };
  }

  /** Brings a stored entry to hand. One that is here already may have changed since, and stays as it is. */
  include(stored: EntryRecord): EntryRecord {
    return this.entries.get(stored.id) ?? this.keep(stored);
  }

  has(id: string): boolean {
    return this.entries.has(id);
  }

  get(id: string): EntryRecord {
    const entry = this.entries.get(id);
    if (!entry) throw new Error(`Entry ${id} was not loaded`);
    return entry;
  }

  /** Those that are at hand. */
  entriesOf(userId: string | null): EntryRecord[] {
    return [...(this.idsByMember.get(userId) ?? [])].map((id) => this.get(id));
  }

  /** The one way in which an entry is made or changed. A notice also becomes a line of its history. */
  record(entry: EntryRecord, notice?: Notice): EntryRecord {
    const before = this.entries.get(entry.id);
    const [withBibs, usedBibs] = issueBibs(
      entry,
      this.numbers.usedBibs,
      this.guidelines.race?.distances ?? [],
    );
    this.numbers.usedBibs = usedBibs;
    const after: EntryRecord = {
      ...withBibs,
      dueAt: entry.status === 'pending_payment' ? entry.paymentDeadline : entry.heldUntil,
      history: notice ? [...entry.history, { at: this.instant, kind: notice.kind }] : entry.history,
    };
    if (before) this.counts.add(before, -1);
    this.counts.add(after);
    this.changed.set(after.id, { before: (this.changed.get(after.id) ?? { before }).before, after });
    if (notice) this.notices.push({ entry: after, notice });
    return this.keep(after);
  }

  /** Whether a round has given up places since the book was opened that it has not yet given out again. */
  hasFreedPlaces({ poolId, roundId }: Pick<EntryRecord, 'poolId' | 'roundId'>): boolean {
    return this.counts.of(poolId, roundId).held < this.countsAtOpening.of(poolId, roundId).held;
  }

  /** What was recorded since this was last called. */
  takeChanges(): BookChanges {
    const changes = { entries: [...this.changed.values()], notices: this.notices };
    this.changed = new Map();
    this.notices = [];
    return changes;
  }

  /** Lets go of the entries at hand, for work on more of them than memory should hold. */
  forgetEntries(): void {
    this.entries.clear();
    this.idsByMember.clear();
  }

  private keep(entry: EntryRecord): EntryRecord {
    this.entries.set(entry.id, entry);
    this.idsByMember.set(
      entry.userId,
      (this.idsByMember.get(entry.userId) ?? new Set<string>()).add(entry.id),
    );
    return entry;
  }
}
