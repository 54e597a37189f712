import {
  DAY_MS,
  MINUTE_MS,
  type ReplyOf,
  type RouteInput,
  type RouteSpec,
} from "@gym/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient, type Query } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";
import { personalKey } from "../device/storage";
import type { CallArgs } from "./call";
import { read, type ReadContext } from "./reads";

const KEPT_MS = 60 * DAY_MS;
const SAVE_EVERY_MS = 250;

function createCache(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The live stream says when a read is out of date.
        staleTime: 5 * MINUTE_MS,
        gcTime: Infinity,
        retry: false,
        refetchOnReconnect: "always",
        refetchOnWindowFocus: "always",
      },
      // By default an offline mutation waits and is sent later, which would book a class long after the tap.
      mutations: { networkMode: "always" },
    },
  });
}

/** What the signed-in person can see. Emptied when they sign out. */
export const personalCache = createCache();
/** What anyone can see: the gym's name, clock and app versions. */
export const publicCache = createCache();

export const cacheFor = (spec: RouteSpec): QueryClient =>
  spec.access === "public" ? publicCache : personalCache;

export interface RouteQuery<R extends RouteSpec> {
  queryKey: unknown[];
  queryFn: (context: ReadContext) => Promise<ReplyOf<R>>;
  meta: { follows: RouteSpec["follows"] };
}

export function routeQuery<R extends RouteSpec>(
  spec: R,
  ...args: CallArgs<R>
): RouteQuery<R> {
  return {
    queryKey: [spec.url, ...args],
    queryFn: (context) => read(spec, args[0] ?? {}, context),
    meta: { follows: spec.follows },
  };
}

/** Reads what no screen shows yet, unless a fresh copy is kept. A failure is left for that screen to show. */
export function readAhead<R extends RouteSpec>(
  spec: R,
  input: RouteInput<R>,
  options?: { staleTime: "static" },
): Promise<void> {
  return cacheFor(spec).prefetchQuery({
    ...routeQuery(spec, ...([input] as CallArgs<R>)),
    ...options,
  });
}

/** Restores a cache from the device and keeps saving it there. Returns how to stop saving. */
async function keepOnDevice(
  queryClient: QueryClient,
  key: string,
  buster: string,
): Promise<() => void> {
  let saving = true;
  // Saves are delayed a little, and one must not land after a sign-out has wiped the device.
  const storage = {
    getItem: (name: string) => AsyncStorage.getItem(name),
    setItem: async (name: string, value: string) =>
      saving && AsyncStorage.setItem(name, value),
    removeItem: (name: string) => AsyncStorage.removeItem(name),
  };
  const options = {
    queryClient,
    buster,
    persister: createAsyncStoragePersister({
      storage,
      key,
      throttleTime: SAVE_EVERY_MS,
    }),
  };
  // By default a query is dropped once a refetch fails, which is just when it is needed.
  const shouldDehydrateQuery = ({ state }: Query): boolean =>
    state.data !== undefined && Date.now() - state.dataUpdatedAt < KEPT_MS;
  await persistQueryClientRestore({ ...options, maxAge: KEPT_MS }).catch(
    () => {},
  );
  // What was saved may be old, so each is read again when it is first shown.
  void queryClient.invalidateQueries({ refetchType: "none" });
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery,
      shouldDehydrateMutation: () => false,
    },
  });
  return () => {
    saving = false;
    unsubscribe();
  };
}

export const keepPublicCache = (): Promise<() => void> =>
  keepOnDevice(publicCache, "public-cache", "");

let stopSavingPersonal = (): void => {};

export const keepPersonalCache = async (
  memberId: string,
): Promise<() => void> =>
  (stopSavingPersonal = await keepOnDevice(
    personalCache,
    personalKey("cache"),
    memberId,
  ));

/** For just before the page is loaded again. Saving stops first, or a delayed save would put part of the copy back. */
export function dropSavedPersonalCache(): Promise<void> {
  stopSavingPersonal();
  return AsyncStorage.removeItem(personalKey("cache"));
}

/** Reads again whatever is in view, and marks the rest to be read when it next is. */
export async function refreshScreens(): Promise<void> {
  await refreshWhere(() => true);
}

export async function refreshWhere(
  predicate: (query: Query) => boolean,
): Promise<void> {
  const refresh = async (cache: QueryClient): Promise<void> => {
    const chosen = new Set(cache.getQueryCache().findAll({ predicate }));
    const filter = { predicate: (query: Query) => chosen.has(query) };
    // A read that is under way may predate the change. A first one would not be started again by itself.
    const prefetches = [...chosen].filter(
      (query) => query.state.fetchStatus === "fetching" && !query.isActive(),
    );
    await cache.cancelQueries(filter);
    // No screen is waiting for these, so invalidating them would leave the offline copy without them.
    for (const query of prefetches) query.fetch().catch(() => {});
    await cache.invalidateQueries(filter);
  };
  await Promise.all([refresh(personalCache), refresh(publicCache)]);
}
