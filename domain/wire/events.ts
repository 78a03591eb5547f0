import type { Message, MessageRead, MessageSend, Typing } from "./chat";
import type { ErrorBody } from "./common";

/** The first word of a query key. */
export type Topic =
  "me" | "vendors" | "slots" | "bookings" | "notifications" | "threads" | "blocks" | "admin";

/** A route's error, with the status that the route would give. */
export type EventError = ErrorBody["error"] & { status: number };

/** `id` is null only when the send had none. */
export type MessageAck =
  | { id: string; message: Message; error?: undefined }
  | { id: string | null; message?: undefined; error: EventError };

/** `readerId` has read up to `messageId`, which is number `seq` in the thread. */
export type ReadMark = MessageRead & { readerId: string; seq: number };

export interface ServerEvents {
  /** Something that this user can see has changed, so the app fetches it again. */
  changed: (change: { topics: Topic[] }) => void;
  "message:ack": (ack: MessageAck) => void;
  "message:new": (message: Message) => void;
  "message:read": (mark: ReadMark) => void;
  typing: (typing: Typing) => void;
  /** The answer to a bad event that has no acknowledgement of its own. */
  refused: (refusal: { event: string; error: EventError }) => void;
}

export interface ClientEvents {
  "message:send": (send: MessageSend) => void;
  "message:read": (read: MessageRead) => void;
  typing: (typing: Typing) => void;
}
