// A cached read, with how recent it is and the counts that the live stream has carried since.
import {
  SEQ_HEADER,
  type LiveUpdate,
  type ReplyOf,
  type RouteSpec,
} from "@gym/contract";
import { hashKey, type QueryKey } from "@tanstack/react-query";
import { exchange } from "./call";

export interface ReadContext {
  queryKey: QueryKey;
  signal: AbortSignal;
  /** Set for a page after the first. */
  pageParam?: unknown;
}

type Counts = Pick<LiveUpdate, "places" | "ranks">;

/** The commit that each query's data reaches up to. */
const reached = new Map<string, number>();
/** For each read under way, the counts that have come since it began. */
const underWay = new Set<LiveUpdate[]>();

export const seqOf = (queryHash: string): number =>
  reached.get(queryHash) ?? -1;

/** The same data, with new counts in every class and waitlist entry in it. */
export function withCounts<T>(data: T, counts: Counts): T {
  if (Array.isArray(data))
    return data.map((item) => withCounts(item, counts)) as T;
  if (!data || typeof data !== "object") return data;
  const copy = Object.fromEntries(
    Object.entries(data).map(([field, value]) => [
      field,
      withCounts(value, counts),
    ]),
  );
  const places = counts.places?.[copy.id];
  if (places && "freePlaces" in copy) [copy.freePlaces, copy.waiting] = places;
  const rank = counts.ranks?.[copy.id];
  if (rank && "position" in copy) copy.position = rank;
  return copy as T;
}

export function keepForReadsUnderWay(update: LiveUpdate): void {
  for (const missed of underWay) missed.push(update);
}

export async function read<R extends RouteSpec>(
  spec: R,
  input: object,
  { queryKey, signal, pageParam }: ReadContext,
): Promise<ReplyOf<R>> {
  const missed: LiveUpdate[] = [];
  underWay.add(missed);
  let seq = -1;
  try {
    const reply = await exchange(spec, input, {
      signal,
      onAnswered: (headers) => (seq = Number(headers[SEQ_HEADER] ?? -1)),
    });
    // A list is as old as its oldest page, which a later page does not make newer.
    if (!pageParam) reached.set(hashKey(queryKey), seq);
    return missed
      .filter((update) => update.seq > seq)
      .reduce((data, counts) => withCounts(data, counts), reply);
  } finally {
    underWay.delete(missed);
  }
}
