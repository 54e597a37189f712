import { api, type Listing, type MyClass } from "@gym/contract";
import { personalCache } from "../../../api/caches";
import { useServer, type Loadable } from "../../../hooks/useServer";

/** One class. Where a list has a newer copy, that shows, so the page opens at once and works offline. */
export function useMyClass(id: string): Loadable<MyClass> {
  const query = useServer(api.gymClass, { params: { id } });
  let { data, dataUpdatedAt } = query;
  for (const { state } of personalCache
    .getQueryCache()
    .findAll({ queryKey: [api.weekClasses.url] })) {
    const listed = (state.data as Listing<MyClass> | undefined)?.items.find(
      (gymClass) => gymClass.id === id,
    );
    if (listed && state.dataUpdatedAt > dataUpdatedAt)
      [data, dataUpdatedAt] = [listed, state.dataUpdatedAt];
  }
  return { data, error: query.error, refetch: query.refetch };
}
