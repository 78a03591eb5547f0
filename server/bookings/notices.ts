import { type BookingEvent, TRANSITIONS } from "@/domain/lifecycle/table";
import type { Occasion } from "@/domain/lifecycle/state";
import { dollars, totalOf } from "@/domain/money";
import type { NotificationKind } from "@/domain/notifications";
import type { Role } from "@/domain/people";
import { counted, whenLabel } from "@/domain/wording";
import type { Tx } from "@/server/context";
import { adminIds, type Notice, notify } from "@/server/notifications/notify";
import type { Locked } from "./lock";

interface News extends Locked, Occasion {
  to: Role;
  /** `Sat, Jan 9 at 9:30 AM, La Jolla Shores.` */
  session: string;
}
type Words = [kind: NotificationKind, title: string, body: string];

const sessionLine = ({ booking, beachName }: Locked) =>
  `${whenLabel(booking.startAt)}, ${beachName}.`;
const uncharged = ({ to, session }: News) =>
  to === "surfer" ? `${session} You were not charged.` : session;
const refundLine = ({ to, booking, session }: News) =>
  `${session} ${dollars(booking.refundCents)} goes back to ${to === "surfer" ? "you" : "the surfer"}.`;
const disputeWords = ({ to, session }: News, title: string): Words => [
  "booking_disputed",
  title,
  to === "vendor" ? `${session} Your payout waits while we look into it.` : session,
];

/** In a title, `{name}` is the vendor for a surfer and the surfer for anyone else. Undefined: say nothing. */
const WORDS: Partial<Record<BookingEvent, (news: News) => Words | undefined>> = {
  confirmed({ to, session, booking, vendor }) {
    if (to === "vendor")
      return vendor.autoAccept ? ["booking_confirmed", "{name} booked you", session] : undefined;
    return [
      "booking_confirmed",
      "{name} confirmed your booking",
      `${session} You were charged ${dollars(totalOf(booking))}.`,
    ];
  },
  capture_refused: (news) => [
    "booking_declined",
    "The card for your booking with {name} was refused",
    uncharged(news),
  ],
  declined: (news) => ["booking_declined", "{name} declined your request", uncharged(news)],
  expired: (news) => [
    "booking_declined",
    news.to === "surfer" ? "{name} didn't answer in time" : "The request from {name} expired",
    uncharged(news),
  ],
  vendor_left: (news) => ["booking_declined", "{name} is no longer available", uncharged(news)],
  withdrawn: ({ session }) => ["booking_cancelled", "{name} withdrew their request", session],
  surfer_cancelled: ({ session, booking }) => [
    "booking_cancelled",
    "{name} cancelled",
    booking.payoutCents ? `${session} You still get ${dollars(booking.payoutCents)}.` : session,
  ],
  called_off: (news) => [
    "booking_cancelled",
    news.actor === "admin" ? "Lineup cancelled your session with {name}" : "{name} cancelled",
    refundLine(news),
  ],
  move_proposed: ({ booking: { startAt, proposedStartAt } }) => [
    "booking_moved",
    "{name} proposed a new time",
    `${whenLabel(proposedStartAt ?? startAt)}, in place of ${whenLabel(startAt)}.`,
  ],
  moved: ({ session }) => ["booking_moved", "{name} accepted the new time", session],
  move_declined: ({ session }) => [
    "booking_moved",
    "{name} declined the new time",
    `Still ${session}`,
  ],
  move_withdrawn: ({ session }) => [
    "booking_moved",
    "{name} withdrew the new time",
    `Still ${session}`,
  ],
  reminded({ session, booking, vendor, now }) {
    if (now >= booking.endAt) return undefined;
    const meetingPoint = vendor.meetingPoints[booking.beachId];
    const body = meetingPoint ? `${session} Meeting point: ${meetingPoint}` : session;
    return ["session_reminder", "Your session with {name} is coming up", body];
  },
  completed: ({ session }) => ["booking_completed", "How was your session with {name}?", session],
  auto_completed({ to, session, booking }) {
    if (booking.startedAt !== null) {
      return to === "surfer"
        ? ["booking_completed", "How was your session with {name}?", session]
        : undefined;
    }
    const advice =
      to === "surfer"
        ? ` If it didn't happen, dispute it by ${whenLabel(booking.payoutAt ?? 0)}.`
        : "";
    return ["booking_completed", "A session with {name} was never started", session + advice];
  },
  delivered: ({ booking }) => [
    "media_delivered",
    "{name} delivered your media",
    `${counted(booking.deliveredCount, "file")} from ${whenLabel(booking.startAt)}.`,
  ],
  delivery_withdrawn: ({ booking: { deliveredCount, startAt } }) => [
    "media_delivered",
    "{name} withdrew a delivered file",
    `You have ${counted(deliveredCount, "file")} from ${whenLabel(startAt)}.`,
  ],
  delivery_overdue({ to, booking: { payoutAt }, now }) {
    if (!payoutAt || now >= payoutAt) return undefined;
    const title =
      to === "surfer"
        ? "{name} has not delivered any media yet"
        : "{name} is waiting for their media";
    return [
      "delivery_reminder",
      title,
      `The session can be disputed until ${whenLabel(payoutAt)}.`,
    ];
  },
  reviewed: ({ session }) => ["review", "{name} rated your session", session],
  disputed: (news) => disputeWords(news, "{name} disputed a session"),
  no_show_reported: (news) => disputeWords(news, "{name} reported a no-show"),
  refunded: (news) => [
    "booking_refunded",
    "Your session with {name} was refunded",
    refundLine(news),
  ],
  dismissed: ({ session }) => [
    "booking_disputed",
    "The dispute with {name} was closed",
    `${session} The payment stands.`,
  ],
};

/** Notifies those whom the transition table names, about a booking as it is after the event. */
export async function tell(tx: Tx, locked: Locked, event: BookingEvent, occasion: Occasion) {
  const { id: refId, surferId, vendorId } = locked.booking;
  const others = (["surfer", "vendor"] as const).filter((party) => party !== occasion.actor);
  const notices: Notice[] = [];
  for (const to of TRANSITIONS[event].tells?.flatMap((who) => (who === "others" ? others : who)) ??
    []) {
    const words = WORDS[event]?.({ ...locked, ...occasion, to, session: sessionLine(locked) });
    if (!words) continue;
    const [kind, title, body] = words;
    const userIds =
      to === "admin" ? await adminIds(tx.db) : [to === "surfer" ? surferId : vendorId];
    if (to === "admin") tx.changed(userIds, "admin");
    const aboutId = to === "surfer" ? vendorId : surferId;
    notices.push(...userIds.map((userId) => ({ userId, kind, refId, aboutId, title, body })));
  }
  await notify(tx, notices);
}

/** One notice for a whole series, about its first lesson. */
export function tellOfRequest(tx: Tx, first: Locked) {
  const { id, vendorId, surferId, lessonCount } = first.booking;
  const isSeries = lessonCount > 1;
  return notify(tx, [
    {
      userId: vendorId,
      kind: "booking_requested",
      refId: id,
      aboutId: surferId,
      title: `{name} requested ${isSeries ? `${lessonCount} lessons` : "a session"}`,
      body: `${isSeries ? "From " : ""}${sessionLine(first)}`,
    },
  ]);
}
