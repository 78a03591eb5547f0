import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { CACHE_LIFE_MS, queryClient } from "./queryClient";
import { userStorage } from "./userStorage";

/** Android's AsyncStorage cannot read back a value much over 2 MB. */
const MAX_CHARACTERS = 900_000;

/** Keeps the newest queries that fit, each as it last succeeded. */
function serializeCache(cache: PersistedClient) {
  let room = MAX_CHARACTERS;
  const queries = cache.clientState.queries
    .map(({ state, promise: _inFlight, ...query }) => ({
      ...query,
      state: { ...state, status: "success", error: null, fetchFailureReason: null },
    }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

/** Restores a person's saved queries and keeps saving them. Returns the function that stops. */
export async function persistQueries(userId: string) {
  const storage = userStorage(userId);
  let stopped = false;
  const persister = createAsyncStoragePersister({
    key: "queries",
    throttleTime: 500,
    serialize: serializeCache,
    // A throttled write can come due after sign-out has erased everything.
    storage: {
      ...storage,
      setItem: async (key, value) => (stopped ? undefined : storage.setItem(key, value)),
    },
  });
  const options = { queryClient, persister, buster: Constants.expoConfig?.version };

  // The library discards a cache that it cannot read, and the app then starts without one.
  await persistQueryClientRestore({ ...options, maxAge: CACHE_LIFE_MS }).catch(() => undefined);
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => !!query.meta?.persist && query.state.data !== undefined,
    },
  });
  return () => {
    stopped = true;
    unsubscribe();
  };
}
