import { QueryClient, type Query } from "@tanstack/react-query";
import { DAY } from "@/domain/time";
import type { Topic } from "@/domain/wire/events";

declare module "@tanstack/react-query" {
  interface Register {
    /** `persist` keeps a query on the device, for the next launch and for use offline. */
    queryMeta: { persist?: boolean };
  }
}

export const CACHE_LIFE_MS = 14 * DAY;

export const queryClient = new QueryClient({
  defaultOptions: {
    // Offline, a query fails at once and keeps its data, where by default it would wait unseen.
    queries: {
      networkMode: "always",
      retry: false,
      refetchOnReconnect: "always",
      gcTime: CACHE_LIFE_MS,
    },
    // A write is never queued, since it could then move money long after the tap.
    mutations: { networkMode: "always" },
  },
});

/** Fetches again every query whose key starts with one of these topics. */
export async function refetchTopics(topics: readonly Topic[]) {
  const affected = (query: Query) => topics.some((topic) => topic === query.queryKey[0]);
  // Invalidation lets a first fetch run on, though its reply may be from before the change.
  await queryClient.cancelQueries({
    type: "active",
    predicate: (query) => affected(query) && query.state.data === undefined,
  });
  await queryClient.invalidateQueries({ predicate: affected });
}

/** After connecting, when any change may have been missed. */
export async function refetchEverything() {
  // At launch most queries are on their first fetch. These are shown, not cut off, and then redone.
  const loading = queryClient.getQueryCache().findAll({
    fetchStatus: "fetching",
    predicate: (query) => query.state.data === undefined,
  });
  await queryClient.invalidateQueries();
  await queryClient.invalidateQueries({ predicate: (query) => loading.includes(query) });
}
