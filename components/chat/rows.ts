import { dateOf, MINUTE } from "@/domain/time";
import type { Message, Thread } from "@/domain/wire/chat";
import type { Outgoing } from "@/services/chat/outbox";

export type Delivery = "sending" | "failed" | "sent" | "read";

/** One bubble, and the headings above it. Exactly one of `stored` and `outgoing` is set. */
export interface MessageRow {
  id: string;
  stored?: Message;
  outgoing?: Outgoing;
  body: string;
  erased: boolean;
  at: number;
  /** Set on one's own messages. */
  delivery?: Delivery;
  firstUnread: boolean;
  startsDay: boolean;
  startsGroup: boolean;
  endsGroup: boolean;
}

/** Once a message has gone out, the server may have it, and discarding could not take it back. */
export const isDiscardable = ({ outgoing }: MessageRow) =>
  Boolean(outgoing?.failure || (outgoing?.hasPicture && !outgoing.imageUrl));

/** Whether there is anything to copy, report or discard. */
export const hasOptions = (row: MessageRow) =>
  !row.erased && (row.body !== "" || !row.delivery || isDiscardable(row));

interface Sources {
  thread: Pick<Thread, "peer" | "peerReadSeq" | "closed">;
  stored: Message[];
  outgoing: Outgoing[];
  firstUnreadId?: string;
}

const GROUP_WITHIN = 5 * MINUTE;

type Bare = Omit<MessageRow, "startsDay" | "startsGroup" | "endsGroup">;

const sameDay = (a: Bare, b: Bare) => dateOf(a.at) === dateOf(b.at);

// A group shares one line for its time and delivery, so it ends wherever that line would differ.
const together = (earlier: Bare | undefined, later: Bare | undefined) =>
  !!earlier &&
  !!later &&
  earlier.delivery === later.delivery &&
  later.delivery !== "failed" &&
  !later.firstUnread &&
  sameDay(earlier, later) &&
  Math.abs(later.at - earlier.at) < GROUP_WITHIN;

/** Oldest first: the server's order, and then the outbox's. */
export function toRows({ thread, stored, outgoing, firstUnreadId }: Sources): MessageRow[] {
  const bare: Bare[] = stored.map((message) => {
    const own = message.senderId !== thread.peer.id;
    const read = message.readAt !== null || message.seq <= thread.peerReadSeq;
    // The device may hold messages from before their sender left.
    const erased = message.erased || (!own && thread.closed === "deleted");
    return {
      id: message.id,
      stored: message,
      body: erased ? "" : message.body,
      erased,
      at: Date.parse(message.sentAt),
      delivery: own ? (read ? "read" : "sent") : undefined,
      firstUnread: message.id === firstUnreadId,
    };
  });
  for (const message of outgoing) {
    bare.push({
      id: message.id,
      outgoing: message,
      body: message.body,
      erased: false,
      at: Math.max(message.queuedAt, bare.at(-1)?.at ?? 0),
      delivery: message.failure ? "failed" : "sending",
      firstUnread: false,
    });
  }
  return bare.map((row, index) => {
    const above = bare[index - 1];
    return {
      ...row,
      startsDay: !above || !sameDay(above, row),
      startsGroup: !together(above, row),
      endsGroup: !together(row, bare[index + 1]),
    };
  });
}
