import { waitFor } from "@testing-library/react-native";
import { queryClient } from "./queryClient";
import { persistQueries } from "./queryPersistence";
import { userStorage } from "./userStorage";

const fetchQuery = (name: string, queryFn: () => unknown, persist = true) =>
  queryClient.prefetchQuery({ queryKey: [name], queryFn, meta: { persist } });

async function relaunchAs(userId: string) {
  queryClient.clear();
  (await persistQueries(userId))();
  return queryClient
    .getQueryCache()
    .getAll()
    .map(({ queryKey, state }) => [queryKey[0], state.status, state.data]);
}

test("it keeps one person's chosen queries as they last succeeded, if they fit", async () => {
  const stop = await persistQueries("kai");
  await fetchQuery("slots", () => "09:00", false);
  await fetchQuery("huge", () => "x".repeat(1_000_000));
  await fetchQuery("grid", () => "Maya");
  await fetchQuery("grid", () => Promise.reject(new Error("offline")));
  await waitFor(async () =>
    expect(await userStorage("kai").getItem("queries")).toContain('"errorUpdateCount":1'),
  );
  stop();

  expect(await relaunchAs("kai")).toEqual([["grid", "success", "Maya"]]);
  expect(await relaunchAs("leo")).toEqual([]);
});

test("a damaged cache is discarded", async () => {
  jest.spyOn(console, "error").mockImplementation();
  jest.spyOn(console, "warn").mockImplementation();
  await userStorage("kai").setItem("queries", "{ cut short");
  expect(await relaunchAs("kai")).toEqual([]);
});
