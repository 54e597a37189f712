// A member's open app, without its screens: it holds the live stream and makes the reads that the real one makes
// on Schedule. The benchmark runs a thousand of them, and e2e/live.spec.ts holds its requests to the real app's.
import { setTimeout as sleep } from "node:timers/promises";
import {
  api,
  concernsRead,
  mondayOf,
  offlineCopyDelayMs,
  SEQ_HEADER,
  WEEKS_KEPT_OFFLINE,
  type GymClass,
  type Listing,
  type LiveUpdate,
  type RouteSpec,
  type Week,
} from "@gym/contract";
import { openStream, send, type OpenStream } from "./http";

interface Read {
  spec: RouteSpec;
  path: string;
  seq: number;
  text: string;
  underWay?: Promise<void>;
}

export class OpenApp {
  /** The path of every read since it opened. */
  readonly requests: string[] = [];
  /** Called with a class's free places whenever the screen would show them anew. */
  onPlaces: (classId: string, freePlaces: number) => void = () => {};
  stream: OpenStream | undefined;
  private readonly inView: Read[] = [];
  private readonly weeksKept = new Set<string>();

  constructor(
    private readonly url: string,
    private readonly token: string,
    private readonly today: string,
  ) {}

  /** Opens on Schedule, showing one week. */
  async open(week: Pick<Week, "id" | "startDate">): Promise<this> {
    const reads: [RouteSpec, string?][] = [
      [api.me],
      [api.gym],
      [api.appVersion, "?platform=web"],
      [api.weeks],
      [api.balance],
      [api.announcements],
      [api.closures],
      [api.notices, "?limit=30"],
      [api.myBookings, "?when=upcoming&limit=200"],
      [api.bookingDays, `?weekOf=${week.startDate}`],
      [api.weekClasses],
    ];
    this.weeksKept.add(week.id);
    for (const [spec, query = ""] of reads) {
      const path = spec.url.replace(":id", week.id) + query;
      const read = { spec, path, seq: -1, text: "" };
      this.inView.push(read);
      await this.fetch(read);
    }
    this.requests.length = 0;
    this.stream = await openStream(this.url, this.token, (update) =>
      this.apply(update),
    );
    return this;
  }

  async settled(): Promise<void> {
    await Promise.all(this.inView.map(({ underWay }) => underWay));
  }

  private apply(update: LiveUpdate): void {
    for (const [classId, [freePlaces]] of Object.entries(update.places ?? {}))
      this.onPlaces(classId, freePlaces);
    for (const read of this.inView) {
      const held = (): string => read.path + read.text;
      if (
        read.seq < update.seq &&
        concernsRead(update, read.spec.follows ?? [], held)
      )
        read.underWay = this.fetch(read);
    }
  }

  private async get(path: string): ReturnType<typeof send> {
    this.requests.push(path);
    const headers = { authorization: `Bearer ${this.token}` };
    const answer = await send(this.url, "GET", path, { headers });
    if (answer.status !== 200)
      throw new Error(`${path} answered ${answer.text}`);
    return answer;
  }

  private async fetch(read: Read): Promise<void> {
    const { headers, text, body } = await this.get(read.path);
    Object.assign(read, { text, seq: Number(headers[SEQ_HEADER]) });
    if (read.spec === api.weekClasses)
      for (const { id, freePlaces } of (body as Listing<GymClass>).items)
        this.onPlaces(id, freePlaces);
    if (read.spec !== api.weeks) return;
    if (this.stream) await sleep(offlineCopyDelayMs());
    await this.keepForOffline(body as Listing<Week>);
  }

  private async keepForOffline({ items }: Listing<Week>): Promise<void> {
    const coming = items.filter(
      ({ startDate }) => startDate >= mondayOf(this.today),
    );
    for (const { id } of coming.slice(0, WEEKS_KEPT_OFFLINE)) {
      if (this.weeksKept.has(id)) continue;
      this.weeksKept.add(id);
      await this.get(`/weeks/${id}/sessions`);
    }
  }
}
