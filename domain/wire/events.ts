/** The first word of a query key. */
export type Topic =
  "me" | "vendors" | "slots" | "bookings" | "notifications" | "threads" | "blocks" | "admin";

export interface ServerEvents {
  /** Something that this user can see has changed, so the app fetches it again. */
  changed: (change: { topics: Topic[] }) => void;
}

export type ClientEvents = Record<never, never>;
