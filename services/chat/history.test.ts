import { testMessage } from "@/testing/chats";
import { catchUp } from "./history";

const run = (from, to, body = "fetched") =>
  Array.from({ length: to - from + 1 }, (_, index) => testMessage(from + index, body));
const saved = (from, to) => run(from, to, "saved");

/** A thread of 1,000 messages. */
const fetchMessages = async ({ before = 1001, limit }) =>
  run(Math.max(1, before - limit), before - 1).reverse();

test.each([
  ["the recent messages of a thread that is read", [], 1000, run(971, 1000)],
  ["back to just above the first unread message", [], 750, run(746, 1000)],
  ["only the recent messages when too many are unread", [], 400, run(971, 1000)],
  ["what is held again, with the gap after it", saved(801, 830), 1000, run(801, 1000)],
  ["afresh when what is held is too old to join", saved(1, 30), 1000, run(971, 1000)],
  ["only what a long history lacks", saved(1, 850), 1000, [...saved(1, 850), ...run(851, 1000)]],
])("catching up fetches %s", async (_, held, readSeq, expected) => {
  expect(await catchUp(() => held, fetchMessages, readSeq)).toEqual(expected);
});

test("a message that arrives during the fetch is kept", async () => {
  let held = [];
  const history = catchUp(() => held, fetchMessages);
  held = saved(1001, 1001);
  expect(await history).toEqual([...run(971, 1000), ...held]);
});
