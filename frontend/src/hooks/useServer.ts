import type { Listing, ReplyOf, RouteInput, RouteSpec } from "@gym/contract";
import {
  onlineManager,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryOptions,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { cacheFor, routeQuery } from "../api/caches";
import type { CallArgs } from "../api/call";
import { read } from "../api/reads";
import { useInView } from "./useInView";

type ReadOptions<T> = Omit<UseQueryOptions<T>, "queryKey" | "queryFn">;

/** One GET route, cached. It follows live changes while its screen is in view. */
export function useServer<R extends RouteSpec>(
  spec: R,
  input: RouteInput<R>,
  options?: ReadOptions<ReplyOf<R>>,
): UseQueryResult<ReplyOf<R>> {
  return useQuery(
    {
      ...routeQuery(spec, ...([input] as CallArgs<R>)),
      subscribed: useInView(),
      ...options,
    },
    cacheFor(spec),
  );
}

/** As much of a query as a screen needs to show it. */
export interface Loadable<T> {
  data: T | undefined;
  error: Error | null;
  refetch: () => unknown;
}

export interface Pages<P extends Listing<unknown>> extends Loadable<P> {
  /** Missing on the last page. */
  loadMore?: () => void;
  loadingMore: boolean;
  /** True while `data` still answers the input before this one. */
  behind: boolean;
}

type Cursor = string | undefined;

export function pagesQuery<
  R extends RouteSpec,
  P extends Listing<unknown> = ReplyOf<R> & Listing<unknown>,
>(
  spec: R,
  input: RouteInput<R> & { query: object },
): UseInfiniteQueryOptions<P, Error, InfiniteData<P>, unknown[], Cursor> {
  return {
    queryKey: [spec.url, input, "pages"],
    queryFn: (context) =>
      read(
        spec,
        { ...input, query: { ...input.query, cursor: context.pageParam } },
        context,
      ) as Promise<P>,
    meta: { follows: spec.follows },
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
  };
}

/** A paged GET route. `data` is the first page, with the items of every page read so far. */
export function useServerPages<
  R extends RouteSpec,
  P extends ReplyOf<R> & Listing<unknown> = ReplyOf<R> & Listing<unknown>,
>(
  spec: R,
  input: RouteInput<R> & { query: object },
  { keepPrevious = false } = {},
): Pages<P> {
  const query = useInfiniteQuery({
    ...pagesQuery<R, P>(spec, input),
    subscribed: useInView(),
    placeholderData: keepPrevious ? (previous) => previous : undefined,
  });
  const pages = query.data?.pages;
  return {
    data: pages?.[0] && {
      ...pages[0],
      items: pages.flatMap((page) => page.items),
    },
    error: query.error,
    refetch: query.refetch,
    loadMore: query.hasNextPage
      ? () => void query.fetchNextPage({ cancelRefetch: false })
      : undefined,
    loadingMore: query.isFetchingNextPage,
    behind: query.isPlaceholderData,
  };
}

const onConnectionChange = (listener: () => void): (() => void) =>
  onlineManager.subscribe(listener);

export function useOnline(): boolean {
  return useSyncExternalStore(onConnectionChange, () =>
    onlineManager.isOnline(),
  );
}
