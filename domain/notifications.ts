export type NotifyGroup = "bookings" | "reminders" | "messages" | "reviews";

/** The list always fills. A group's toggle decides alerts and email; `email` decides email alone. */
export type NotifyToggles = Record<NotifyGroup | "email", boolean>;

export const ALL_TOGGLES_ON: NotifyToggles = {
  bookings: true,
  reminders: true,
  messages: true,
  reviews: true,
  email: true,
};

/** Each kind's toggle (none: it always alerts), and what its `refId` names. */
export const NOTIFICATION_KINDS = {
  booking_requested: { group: "bookings", opens: "booking" },
  booking_confirmed: { group: "bookings", opens: "booking" },
  booking_declined: { group: "bookings", opens: "booking" },
  booking_cancelled: { group: "bookings", opens: "booking" },
  booking_moved: { group: "bookings", opens: "booking" },
  booking_completed: { group: "bookings", opens: "booking" },
  booking_disputed: { group: "bookings", opens: "booking" },
  booking_refunded: { group: "bookings", opens: "booking" },
  media_delivered: { group: "bookings", opens: "booking" },
  session_reminder: { group: "reminders", opens: "booking" },
  delivery_reminder: { group: "reminders", opens: "booking" },
  review: { group: "reviews", opens: "booking" },
  message: { group: "messages", opens: "thread" },
  approval: { group: null, opens: "profile" },
} as const satisfies Record<
  string,
  { group: NotifyGroup | null; opens: "booking" | "thread" | "profile" }
>;
export type NotificationKind = keyof typeof NOTIFICATION_KINDS;

export function wantsAlert(toggles: NotifyToggles, kind: NotificationKind): boolean {
  const { group } = NOTIFICATION_KINDS[kind];
  return group === null || toggles[group];
}
