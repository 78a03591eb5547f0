import { MAX_PAGE_SIZE } from "@/domain/limits";
import type { Message } from "@/domain/wire/chat";

/** What a device holds of a thread: its latest messages, oldest first. */
export type History = Message[];

/** Gives the messages below `before`, or the newest, newest first. */
export type FetchMessages = (query: { before?: number; limit: number }) => Promise<Message[]>;

export const RECENT_MESSAGES = 30;
/** After a longer absence, what was held is dropped, and scrolling up fetches it again. */
const MOST_TO_CATCH_UP = 330;
/** A thread with more unread than this opens at its newest message. */
export const MOST_UNREAD = 500;
/** Messages fetched above the first unread one, for context. */
const LEAD_IN = 5;

/** The server's order is final, and its later copy of a message replaces the earlier. */
export function merge(held: History, arrived: Message[]): History {
  const bySeq = new Map([...held, ...arrived].map((message) => [message.seq, message]));
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

/** The last `seq` before the first gap, or 0 when nothing is held. */
export function wholeUpTo(held: History): number {
  const first = held[0]?.seq ?? 0;
  return held.findLast(({ seq }, index) => seq === first + index)?.seq ?? 0;
}

export const hasGap = (held: History) => wholeUpTo(held) < (held.at(-1)?.seq ?? 0);

/** Fetches the newest messages, and then any between those and what is held. */
export async function catchUp(
  getHeld: () => History,
  fetchMessages: FetchMessages,
): Promise<History> {
  let fetched = merge([], await fetchMessages({ limit: RECENT_MESSAGES }));
  for (;;) {
    // Read anew each time, since live messages arrive meanwhile.
    const held = getHeld();
    const oldest = fetched[0]?.seq ?? 1;
    const older = held.filter(({ seq }) => seq < oldest);
    const missing = older.length === 0 ? 0 : oldest - 1 - wholeUpTo(older);
    if (missing === 0) return merge(held, fetched);
    if (fetched.length + missing > MOST_TO_CATCH_UP)
      return merge(held.slice(older.length), fetched);
    const page = await fetchMessages({ before: oldest, limit: Math.min(missing, MAX_PAGE_SIZE) });
    if (page.length === 0) return fetched;
    fetched = merge(fetched, page);
  }
}

/** Fetches older messages until the history holds everything after `readSeq`. */
export async function reachBack(history: History, fetchMessages: FetchMessages, readSeq: number) {
  if ((history.at(-1)?.seq ?? 0) - readSeq > MOST_UNREAD) return history;
  while (history[0] && history[0].seq > readSeq + 1) {
    const before = history[0].seq;
    const limit = Math.min(before - (readSeq + 1) + LEAD_IN, MAX_PAGE_SIZE);
    const page = await fetchMessages({ before, limit });
    if (page.length === 0) break;
    history = merge(history, page);
  }
  return history;
}

/** Adds what has come to be held since a history was fetched, but for a part too old to join it. */
export function rejoin(fetched: History, held: History): History {
  const oldest = fetched[0]?.seq ?? 1;
  const all = merge(held, fetched);
  return wholeUpTo(all) < oldest ? all.filter(({ seq }) => seq >= oldest) : all;
}
