import { testMessage } from "@/testing/chats";
import { MOST_UNREAD, reachBack, rejoin } from "./history";

const run = (from, to) =>
  Array.from({ length: to - from + 1 }, (_, index) => testMessage(from + index, "Wave"));

const fetchMessages = async ({ before, limit }) =>
  run(Math.max(1, before - limit), before - 1).reverse();

test.each([
  ["are all held", 990, 971],
  ["go back several pages", 750, 746],
  ["are too many to fetch", 1000 - MOST_UNREAD - 1, 971],
])("when the unread messages %s", async (_, readSeq, oldest) => {
  expect(await reachBack(run(971, 1000), fetchMessages, readSeq)).toEqual(run(oldest, 1000));
});

test("what arrived during a fetch is kept, and a part that no longer joins is dropped", () => {
  expect(rejoin(run(50, 60), run(40, 62))).toEqual(run(40, 62));
  expect(rejoin(run(50, 60), [...run(1, 9), ...run(61, 62)])).toEqual(run(50, 62));
});
