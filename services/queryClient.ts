import { QueryClient, type QueryFilters } from "@tanstack/react-query";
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

/** Fetches these queries again, or all of them, so that none keeps a reply from before now. */
export async function refetch(filters?: QueryFilters) {
  // Invalidation restarts any fetch but a query's first. That one is shown, and then redone.
  const loading = queryClient
    .getQueryCache()
    .findAll(filters)
    .filter(({ state }) => state.fetchStatus === "fetching" && state.data === undefined);
  await queryClient.invalidateQueries(filters);
  await queryClient.invalidateQueries({ predicate: (query) => loading.includes(query) });
}

/** A query belongs to the topic that its key starts with. */
export const refetchTopics = (topics: readonly Topic[]) =>
  refetch({ predicate: ({ queryKey }) => topics.some((topic) => topic === queryKey[0]) });
