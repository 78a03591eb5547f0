import { z } from "zod";
import { CLOSURES } from "@/domain/chat";
import { MAX_LENGTH } from "@/domain/limits";
import { Done, Id, Instant, optionalText, pageOf, PageQuery, Person, text } from "./common";
import { MediaView } from "./media";
import type { RouteTable } from "./route";

export const Message = z.object({
  id: Id,
  threadId: Id,
  /** Its place in the thread, counted from 1 with no gaps. */
  seq: z.int(),
  senderId: Id,
  body: z.string(),
  imageUrl: z.string().nullable(),
  image: MediaView.nullable(),
  erased: z.boolean(),
  sentAt: Instant,
  readAt: Instant.nullable(),
});
export type Message = z.infer<typeof Message>;

export const Thread = z.object({
  id: Id,
  surferId: Id,
  vendorId: Id,
  peer: Person,
  lastMessage: Message.nullable(),
  lastMessageAt: Instant,
  unreadCount: z.int(),
  /** How far the caller has read, and how far the other side has. */
  readSeq: z.int(),
  peerReadSeq: z.int(),
  closed: z.enum(CLOSURES).nullable(),
  vendorVisible: z.boolean(),
});
export type Thread = z.infer<typeof Thread>;

export const MessageSend = z
  .object({
    id: Id,
    threadId: Id,
    body: optionalText(MAX_LENGTH.message),
    imageUrl: z.string().max(1000).nullish(),
  })
  .refine(({ body, imageUrl }) => body || imageUrl, {
    path: ["body"],
    error: "A message needs some text or a picture.",
  });
export type MessageSend = z.input<typeof MessageSend>;

export const MessageRead = z.object({ threadId: Id, messageId: Id });
export type MessageRead = z.infer<typeof MessageRead>;

export const Typing = z.object({ threadId: Id });
export type Typing = z.infer<typeof Typing>;

export const chatRoutes = {
  "POST /threads": {
    summary: "The pair's one thread, opened from a vendor's profile or from a booking",
    access: "member",
    body: z
      .object({ vendorId: Id.optional(), bookingId: Id.optional() })
      .refine(({ vendorId, bookingId }) => !vendorId !== !bookingId, {
        path: ["vendorId"],
        error: "Give either a vendorId or a bookingId.",
      }),
    response: Thread,
  },
  "GET /threads": {
    summary: "The caller's threads, latest first, and their unread messages in all",
    access: "member",
    query: PageQuery.extend({ q: text(MAX_LENGTH.displayName).default("") }),
    response: pageOf(Thread).extend({ unreadCount: z.int() }),
  },
  "GET /threads/:id": {
    summary: "One of the caller's threads",
    access: "member",
    response: Thread,
  },
  "GET /threads/:id/messages": {
    summary: "A thread's messages, newest first; with `before`, those below that `seq`",
    access: "member",
    query: PageQuery.extend({ before: z.coerce.number<number>().int().min(1).optional() }),
    response: pageOf(Message),
  },
  "GET /blocks": {
    summary: "The people whom the caller has blocked, latest first",
    access: "member",
    query: PageQuery,
    response: pageOf(Person),
  },
  "PUT /blocks/:userId": {
    summary: "Stop new messages and bookings with this person, both ways",
    access: "member",
    response: Done,
  },
  "DELETE /blocks/:userId": {
    summary: "Lift the caller's block on this person",
    access: "member",
    response: Done,
  },
} satisfies RouteTable;
