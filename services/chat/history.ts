import { MAX_PAGE_SIZE } from "@/domain/limits";
import type { Message } from "@/domain/wire/chat";

/** What a device holds of a thread: its latest messages, oldest first. */
export type History = Message[];

/** Gives the messages below `before`, or the newest, newest first. */
export type FetchMessages = (query: { before?: number; limit: number }) => Promise<Message[]>;

export const RECENT_MESSAGES = 30;
/** Anything further back, held or unread, is fetched only by scrolling up to it. */
export const MOST_TO_CATCH_UP = 500;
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

/**
 * Fetches from the newest message back to the first unread one, and through what is held, whose
 * picture links expire and whose text can be erased.
 */
export async function catchUp(
  getHeld: () => History,
  fetchMessages: FetchMessages,
  readSeq: Promise<number> | number = Infinity,
): Promise<History> {
  const held = getHeld();
  const limit = Math.min(MAX_PAGE_SIZE, Math.max(RECENT_MESSAGES, held.length));
  const [latest, lastRead] = await Promise.all([fetchMessages({ limit }), readSeq]);
  let fetched = merge([], latest);

  const newest = fetched.at(-1)?.seq ?? 0;
  const firstUnread = Math.max(1, lastRead + 1 - LEAD_IN);
  const wanted = held[0] ? [firstUnread, held[0].seq, wholeUpTo(held) + 1] : [firstUnread];
  const from = Math.min(...wanted.filter((seq) => newest - seq < MOST_TO_CATCH_UP));
  while (fetched[0] && fetched[0].seq > from) {
    const before = fetched[0].seq;
    const page = await fetchMessages({ before, limit: Math.min(before - from, MAX_PAGE_SIZE) });
    if (page.length === 0) break;
    fetched = merge(fetched, page);
  }

  // Read anew, since live messages have arrived meanwhile. A part too old to join is dropped.
  const all = merge(getHeld(), fetched);
  const oldest = fetched[0]?.seq ?? 1;
  return wholeUpTo(all) < oldest ? all.filter(({ seq }) => seq >= oldest) : all;
}
