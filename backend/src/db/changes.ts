import type { Topic } from "@gym/contract";
import type { Signal } from "./tables/signals";

/** A row that a statement changed, as far as its table's signal names it. */
export interface ChangedRow {
  member?: string | null;
  class?: string | null;
}

interface Listed {
  everything?: boolean;
  topics: Topic[];
  forEveryone: Topic[];
  byMember: [string, Topic[]][];
  classes: string[];
  places: string[];
}

function addAll<T>(set: Set<T>, items: Iterable<T>): void {
  for (const item of items) set.add(item);
}

/** What one or more writes changed, and whom that concerns. */
export class Changes {
  everything = false;
  /** Every topic that changed. Staff hear of them all. */
  readonly topics = new Set<Topic>();
  readonly forEveryone = new Set<Topic>();
  readonly byMember = new Map<string, Set<Topic>>();
  /** Classes whose own row changed. */
  readonly classes = new Set<string>();
  /** Classes whose bookings or waitlist changed. */
  readonly places = new Set<string>();

  get empty(): boolean {
    return !this.everything && this.topics.size === 0;
  }

  note(signal: Signal, rows: ChangedRow[]): void {
    if (rows.length === 0) return;
    const topics = [signal.topic].flat();
    addAll(this.topics, topics);
    if (signal.everyone) addAll(this.forEveryone, topics);
    const classes = signal.topic === "bookings" ? this.places : this.classes;
    for (const row of rows) {
      if (row.member) this.tell(row.member, topics);
      if (row.class) classes.add(row.class);
    }
  }

  add(other: Changes | Listed, { personal = true } = {}): this {
    this.everything ||= !!other.everything;
    addAll(this.topics, other.topics);
    addAll(this.forEveryone, other.forEveryone);
    addAll(this.classes, other.classes);
    addAll(this.places, other.places);
    if (personal)
      for (const [memberId, topics] of other.byMember)
        this.tell(memberId, topics);
    return this;
  }

  /** Adds changes that were stored with `JSON.stringify`. */
  addStored(json: string): this {
    return this.add(JSON.parse(json) as Listed);
  }

  toJSON(): Listed {
    return {
      everything: this.everything,
      topics: [...this.topics],
      forEveryone: [...this.forEveryone],
      byMember: [...this.byMember].map(([id, topics]) => [id, [...topics]]),
      classes: [...this.classes],
      places: [...this.places],
    };
  }

  private tell(memberId: string, topics: Iterable<Topic>): void {
    const known = this.byMember.get(memberId);
    if (known) addAll(known, topics);
    else this.byMember.set(memberId, new Set(topics));
  }
}
