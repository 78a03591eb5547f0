import { z } from "zod";
import { DEADLINE_KINDS } from "@/domain/lifecycle/deadlines";
import { ACTIONS, PARTIES, STATUSES } from "@/domain/lifecycle/state";
import { TIMELINE_LABELS, type TimelineEvent } from "@/domain/lifecycle/timeline";
import { MAX_LENGTH } from "@/domain/limits";
import { ROLES, SKILL_LEVELS, VENDOR_TYPES } from "@/domain/people";
import { DateRange, Slots } from "./browse";
import {
  Cents,
  Id,
  Instant,
  InstantInput,
  optionalText,
  pageOf,
  PageQuery,
  Person,
  requiredText,
} from "./common";
import { MediaView } from "./media";
import type { RouteTable } from "./route";

export const Booking = z.object({
  id: Id,
  status: z.enum(STATUSES),
  surferId: Id,
  vendorId: Id,
  beachId: Id,
  surfer: Person.extend({ skillLevel: z.enum(SKILL_LEVELS).nullable() }),
  vendor: Person.extend({ type: z.enum(VENDOR_TYPES) }),
  beachName: z.string(),
  startAt: Instant,
  endAt: Instant,
  durationMin: z.int(),
  seriesId: Id.nullable(),
  /** "Lesson 2 of 5"; both are 1 outside a series. */
  lessonNumber: z.int(),
  lessonCount: z.int(),
  note: z.string().nullable(),
  priceCents: Cents,
  feeCents: Cents,
  totalCents: Cents,
  paymentIntentId: z.string(),
  cancelledBy: z.enum(ROLES).nullable(),
  createdAt: Instant,
  /** What the caller may do now. */
  actions: z.array(z.enum(ACTIONS)),
  /** The processor has not yet answered a call, so nothing can be done until it has. */
  processing: z.boolean(),
  deadline: z.object({ kind: z.enum(DEADLINE_KINDS), at: Instant }).nullable(),
  proposal: z.object({ startAt: Instant, by: z.enum(PARTIES) }).nullable(),
  /** It ended without the vendor ever tapping Start. */
  neverStarted: z.boolean(),
  disputeReason: z.string().nullable(),
  receipt: z.object({
    authorizedCents: Cents,
    capturedCents: Cents,
    releasedCents: Cents,
    refundedCents: Cents,
    /** Due back to the surfer, and not yet sent. */
    refundOwedCents: Cents,
    /** What the vendor gets or, before the session, will get. */
    payoutCents: Cents,
    payoutAt: Instant.nullable(),
    paidOutCents: Cents,
  }),
});
export type Booking = z.infer<typeof Booking>;

export const BookingDetail = Booking.extend({
  meetingPoint: z.string().nullable(),
  /** Given with a decline, a cancellation or a ruling on a dispute. */
  reason: z.string().nullable(),
  /** What the surfer gets back if the caller cancels now. */
  refundOnCancelCents: Cents.nullable(),
  /** Lessons of this series, this one included, that await the vendor's answer. */
  seriesRequestedCount: z.int(),
  timeline: z.array(
    z.object({
      event: z.enum(Object.keys(TIMELINE_LABELS) as TimelineEvent[]),
      at: Instant,
      by: z.enum([...ROLES, "system"]),
    }),
  ),
  review: z.object({ id: Id, stars: z.int(), comment: z.string().nullable() }).nullable(),
  deliveredMedia: z.array(MediaView.extend({ id: Id })),
});
export type BookingDetail = z.infer<typeof BookingDetail>;

export const BookingList = z.object({ bookings: z.array(Booking) });

const reason = optionalText(MAX_LENGTH.reason);
const starRule = "Give 1 to 5 stars.";

const action = <Body extends z.ZodType>(summary: string, body: Body) =>
  ({ summary, access: "member", body, response: BookingDetail }) as const;
const nothing = z.object({});

export const bookingRoutes = {
  "GET /bookings": {
    summary: "The caller's bookings: active ones soonest first, others latest first",
    access: "member",
    query: PageQuery.extend({
      segment: z.enum(["active", "past", "history"]).default("active"),
      /** Narrows the segment, as for the requests that a vendor must answer. */
      status: z.enum(STATUSES).optional(),
      /** Only bookings with this other person. */
      peerId: Id.optional(),
    }),
    response: pageOf(Booking),
  },
  "GET /bookings/:id": {
    summary: "One booking, for its surfer, its vendor or an admin",
    access: "signedIn",
    response: BookingDetail,
  },
  "GET /bookings/:id/calendar.ics": {
    summary: "The booking as a calendar event",
    access: "member",
    response: "text/calendar",
  },
  "GET /bookings/:id/slots": {
    summary: "The starts that this booking could move to",
    access: "member",
    query: DateRange,
    response: Slots,
  },
  "POST /bookings/:id/accept": action("Accept a request, and capture its payment", nothing),
  "POST /bookings/:id/accept-series": {
    summary: "Accept every unanswered lesson of this booking's series",
    access: "vendor",
    response: BookingList,
  },
  "POST /bookings/:id/decline": action("Decline a request", z.object({ reason })),
  "POST /bookings/:id/cancel": action(
    "Cancel; 409 if the refund is no longer the expected one",
    z.object({ reason, expectedRefundCents: Cents.optional() }),
  ),
  "POST /bookings/:id/start": action("Start the session", nothing),
  "POST /bookings/:id/complete": action("Complete the session", nothing),
  "POST /bookings/:id/dispute": action(
    "Dispute a session, or report that the vendor didn't show",
    z.object({ reason: requiredText(MAX_LENGTH.reason) }),
  ),
  "POST /bookings/:id/review": action(
    "Rate a completed session, once",
    z.object({
      stars: z.int({ error: starRule }).min(1, starRule).max(5, starRule),
      comment: optionalText(MAX_LENGTH.review),
    }),
  ),
  "POST /bookings/:id/media": action("Deliver an upload to the surfer", z.object({ mediaId: Id })),
  "DELETE /bookings/:id/media/:itemId": {
    summary: "Withdraw a file that was delivered by mistake, while `actions` has `media/withdraw`",
    access: "member",
    response: BookingDetail,
  },
  "POST /bookings/:id/reschedule": action(
    "Propose a new start",
    z.object({ startAt: InstantInput }),
  ),
  "POST /bookings/:id/reschedule/accept": action(
    "Accept the other side's proposal; 409 if it is no longer for `startAt`",
    z.object({ startAt: InstantInput.optional() }),
  ),
  "POST /bookings/:id/reschedule/decline": action("Decline the other side's proposal", nothing),
  "POST /bookings/:id/reschedule/withdraw": action("Take back one's own proposal", nothing),
  "GET /vendors/me/earnings": {
    summary: "A vendor's totals, and the bookings behind one of them",
    access: "vendor",
    query: PageQuery.extend({ segment: z.enum(["upcoming", "owed", "paid"]).default("upcoming") }),
    response: pageOf(Booking).extend({
      totals: z.object({ upcomingCents: Cents, owedCents: Cents, paidCents: Cents }),
    }),
  },
} satisfies RouteTable;
