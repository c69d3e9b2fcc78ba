import { Columns, type Measures } from './columns';
import { KeywordIndex, type ListingTexts } from './keywords/keywordIndex';
import { among, type Filters, type Test } from './narrowing';
import { allOf, somePartMeets, type PartLayout, type PartTest } from './parts';
import { narrowed } from './scanning';

export interface Listed {
  id: string;
  withdrawn: boolean;
}

/** How one kind of listing is indexed. */
export interface Indexing<Row, Measure extends string, PartMeasure extends string = never> {
  texts(row: Row): ListingTexts;
  measures(row: Row): Measures<Measure>;
  /** The measures of each of its parts: a race's distances. */
  parts?(row: Row): Measures<PartMeasure>[];
  /** Labels under which it can be looked up, such as the race that an event prepares for. */
  links?(row: Row): string[];
}

/**
 * The listings of one kind, indexed for search. Each has a numbered slot in the columns and the keyword index. A
 * changed listing takes a new slot and leaves its old one empty; a withdrawn one has none.
 */
export class ListingIndex<Row extends Listed, Measure extends string, PartMeasure extends string = never> {
  readonly columns = new Columns<Measure>();
  readonly parts = new Columns<PartMeasure>();
  /** By slot. Ties are broken by these, which is quicker than reaching into each row. */
  readonly ids: string[] = [];
  emptySlotCount = 0;
  /** Only `matching.ts` asks it. */
  readonly keywords = new KeywordIndex();
  private readonly stored = new Map<string, { row: Row; slot?: number }>();
  private readonly rows: (Row | undefined)[] = [];
  private readonly partLayout: PartLayout = { starts: [0], owners: [] };
  private readonly links = new Map<string, number[]>();
  private listed: Int32Array | undefined;

  constructor(private readonly indexing: Indexing<Row, Measure, PartMeasure>) {}

  put(row: Row): void {
    this.remove(row.id);
    const slot = row.withdrawn ? undefined : this.rows.length;
    this.stored.set(row.id, { row, slot });
    if (slot === undefined) return;
    this.rows.push(row);
    this.ids.push(row.id);
    this.columns.append(this.indexing.measures(row));
    for (const part of this.indexing.parts?.(row) ?? []) {
      this.parts.append(part);
      this.partLayout.owners.push(slot);
    }
    this.partLayout.starts.push(this.parts.size);
    this.keywords.add(this.indexing.texts(row));
    for (const link of new Set(this.indexing.links?.(row))) {
      if (!this.links.get(link)?.push(slot)) this.links.set(link, [slot]);
    }
  }

  remove(id: string): void {
    const slot = this.slotOf(id);
    if (slot !== undefined) {
      this.rows[slot] = undefined;
      this.emptySlotCount += 1;
    }
    this.stored.delete(id);
    this.listed = undefined;
  }

  /** Does now what the first search after a change would have to do. */
  settle(): void {
    this.keywords.settle();
    this.listedSlots();
  }

  /** Finds withdrawn listings too. */
  storedRow(id: string): Row | undefined {
    return this.stored.get(id)?.row;
  }

  listedRow(id: string | null): Row | undefined {
    const row = id === null ? undefined : this.storedRow(id);
    return row?.withdrawn ? undefined : row;
  }

  slotOf(id: string): number | undefined {
    return this.stored.get(id)?.slot;
  }

  /** Undefined where a changed or removed listing has left the slot empty. */
  rowOrNoneAt(slot: number): Row | undefined {
    return this.rows[slot];
  }

  rowAt(slot: number): Row {
    const row = this.rows[slot];
    if (!row) throw new RangeError(`Slot ${slot} is empty`);
    return row;
  }

  namesAt(slot: number): string[] {
    const { name, englishName, otherNames } = this.indexing.texts(this.rowAt(slot));
    return [name, englishName, ...otherNames].filter((each) => each !== null);
  }

  listedSlots(): Int32Array {
    return (this.listed ??= this.filled(Int32Array.from(this.rows.keys())));
  }

  slotsMeeting(filters: Filters): Int32Array {
    return narrowed(this.listedSlots(), filters);
  }

  /** Met by the listings that have any of these links. */
  linkedTo(links: readonly string[]): Test {
    return among(
      links.flatMap((link) => this.links.get(link) ?? []),
      this.columns.size,
    );
  }

  linksStartingWith(prefix: string): string[] {
    return [...this.links.keys()].filter((link) => link.startsWith(prefix));
  }

  linkedSlots(link: string): Int32Array {
    return this.filled(new Int32Array(this.links.get(link) ?? []));
  }

  /** The number of a listing's first part. */
  firstPartOf(slot: number): number {
    return this.partLayout.starts[slot] ?? 0;
  }

  /** Met by a listing where one and the same of its parts meets every test. */
  somePart(tests: PartTest[]): Test | undefined {
    return tests.length > 0 ? somePartMeets(this.partLayout, tests) : undefined;
  }

  /** Reads the lowest of these values, which go by part, among the parts that meet the tests; NaN where none has it. */
  leastOfParts(values: Float64Array, tests: PartTest[]): (slot: number) => number {
    const [starts, meetsAll] = [this.partLayout.starts, allOf(tests)];
    return (slot) => {
      let least = NaN;
      for (let part = starts[slot] ?? 0, end = starts[slot + 1] ?? 0; part < end; part += 1) {
        const value = values[part] ?? NaN;
        if ((value < least || Number.isNaN(least)) && meetsAll(part, slot)) least = value;
      }
      return least;
    };
  }

  /** Leaves out the slots that changed and removed listings have left empty. */
  filled(slots: Int32Array): Int32Array {
    const { rows } = this;
    return this.emptySlotCount > 0 ? narrowed(slots, [(slot) => rows[slot] !== undefined]) : slots;
  }
}
