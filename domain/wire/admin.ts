import { z } from "zod";
import { PROFILE_PARTS } from "@/domain/completeness";
import { coordinateProblem } from "@/domain/county";
import { MONEY_MOVES, STATUSES } from "@/domain/lifecycle/state";
import { MAX_LENGTH } from "@/domain/limits";
import { ADMIN_ACTION_LABELS, type AdminActionKind, REPORT_KINDS } from "@/domain/moderation";
import { APPROVALS, VENDOR_TYPES } from "@/domain/people";
import { Beach } from "./beaches";
import { Booking, BookingDetail } from "./bookings";
import {
  Cents,
  Done,
  Id,
  Instant,
  obeying,
  optionalText,
  pageOf,
  PageQuery,
  Person,
  requiredText,
  text,
} from "./common";
import { MediaView } from "./media";
import type { RouteTable } from "./route";

export const Applicant = Person.extend({
  email: z.string(),
  type: z.enum(VENDOR_TYPES).nullable(),
  hourlyRateCents: Cents,
  approval: z.enum(APPROVALS),
  rejectReason: z.string().nullable(),
  appliedAt: Instant,
  complete: z.boolean(),
  missing: z.array(z.enum(PROFILE_PARTS)),
  visible: z.boolean(),
});
export type Applicant = z.infer<typeof Applicant>;

export const Report = z.object({
  id: Id,
  kind: z.enum(REPORT_KINDS),
  refId: Id,
  reason: z.string(),
  createdAt: Instant,
  reporter: Person,
  /** Whose content it is. */
  subject: Person.extend({ hasProfile: z.boolean() }),
  /** The content as it is now, which is nothing once it has been deleted. */
  texts: z.array(z.string()),
  media: z.array(MediaView),
});
export type Report = z.infer<typeof Report>;

export const ManagedBeach = Beach.extend({ retired: z.boolean() });
export type ManagedBeach = z.infer<typeof ManagedBeach>;

export const StuckPayment = z.object({
  id: z.string(),
  bookingId: Id,
  /** False for a payment that never became a booking. */
  booked: z.boolean(),
  kind: z.enum(MONEY_MOVES),
  /** `undecided`: the processor has not answered. `owed`: it refused. */
  state: z.enum(["undecided", "owed"]),
  amountCents: Cents,
  surfer: Person,
  vendor: Person,
  lastError: z.string().nullable(),
  createdAt: Instant,
  nextTryAt: Instant,
});
export type StuckPayment = z.infer<typeof StuckPayment>;

export const AdminAction = z.object({
  id: Id,
  action: z.enum(Object.keys(ADMIN_ACTION_LABELS) as AdminActionKind[]),
  admin: Person,
  /** The person whom it concerned. */
  subject: Person.nullable(),
  /** The vendor, booking, report or beach. */
  refId: Id,
  detail: z.string().nullable(),
  reason: z.string().nullable(),
  createdAt: Instant,
});
export type AdminAction = z.infer<typeof AdminAction>;

export const QueueCounts = z.object({
  vendors: z.int(),
  disputes: z.int(),
  reports: z.int(),
  payments: z.int(),
});
export type QueueCounts = z.infer<typeof QueueCounts>;

const Why = z.object({ reason: optionalText(MAX_LENGTH.reason) });
const search = text(MAX_LENGTH.search).optional();

const degrees = (axis: "lat" | "lng") =>
  z.number().superRefine(obeying((value: number) => coordinateProblem(axis, value)));
const BeachFields = z.object({
  name: requiredText(MAX_LENGTH.place),
  area: requiredText(MAX_LENGTH.place),
  lat: degrees("lat"),
  lng: degrees("lng"),
});

const action = <Response extends z.ZodType>(summary: string, response: Response) =>
  ({ summary, access: "admin", body: Why, response }) as const;

export const adminRoutes = {
  "POST /reports": {
    summary: "Report something to the admins",
    access: "member",
    body: z.object({
      kind: z.enum(REPORT_KINDS),
      refId: Id,
      reason: requiredText(MAX_LENGTH.reason),
    }),
    response: z.object({ id: Id }),
  },
  "GET /admin/queues": {
    summary: "How much waits in each queue",
    access: "admin",
    response: QueueCounts,
  },
  "GET /admin/vendors": {
    summary: "Vendors by id, name or email: pending ones oldest first, otherwise newest first",
    access: "admin",
    query: PageQuery.extend({ approval: z.enum(APPROVALS).optional(), q: search }),
    response: pageOf(Applicant),
  },
  "POST /admin/vendors/:id/accept": action("Accept an application", Applicant),
  "POST /admin/vendors/:id/reject": {
    summary: "Reject an application; the vendor sees the reason",
    access: "admin",
    body: z.object({ reason: requiredText(MAX_LENGTH.reason) }),
    response: Applicant,
  },
  "POST /admin/vendors/:id/suspend": action(
    "Hide a vendor, and decline their open requests",
    Applicant,
  ),
  "POST /admin/vendors/:id/reinstate": action("End a suspension", Applicant),
  "GET /admin/disputes": {
    summary: "Disputed bookings, oldest dispute first",
    access: "admin",
    query: PageQuery,
    response: pageOf(Booking),
  },
  "GET /admin/bookings": {
    summary: "Bookings by id, or by either side's name or email, latest start first",
    access: "admin",
    query: PageQuery.extend({ status: z.enum(STATUSES).optional(), q: search }),
    response: pageOf(Booking),
  },
  "POST /admin/bookings/:id/refund": action("Refund a disputed booking in full", BookingDetail),
  "POST /admin/bookings/:id/dismiss": action("Return a dispute to completed", BookingDetail),
  "POST /admin/bookings/:id/cancel": action("Cancel a booking, refunding it all", BookingDetail),
  "GET /admin/reports": {
    summary: "Open reports, oldest first",
    access: "admin",
    query: PageQuery,
    response: pageOf(Report),
  },
  "POST /admin/reports/:id/remove": action("Remove the content, and close its reports", Done),
  "POST /admin/reports/:id/dismiss": action("Close a report, keeping the content", Done),
  "GET /admin/beaches": {
    summary: "Every beach, retired ones last. Counts include hidden vendors",
    access: "admin",
    response: pageOf(ManagedBeach),
  },
  "POST /admin/beaches": {
    summary: "Add a beach in San Diego County",
    access: "admin",
    body: BeachFields.extend(Why.shape),
    response: ManagedBeach,
  },
  "PATCH /admin/beaches/:id": {
    summary: "Rename or move a beach",
    access: "admin",
    body: BeachFields.partial().extend(Why.shape),
    response: ManagedBeach,
  },
  "POST /admin/beaches/:id/retire": action(
    "Take a beach out of every vendor's list; its bookings stand",
    ManagedBeach,
  ),
  "POST /admin/beaches/:id/restore": action("Let vendors choose a beach again", ManagedBeach),
  "GET /admin/payments": {
    summary: "Calls to the processor that were refused or not answered, oldest first",
    access: "admin",
    query: PageQuery,
    response: pageOf(StuckPayment),
  },
  "POST /admin/payments/:bookingId/retry": {
    summary: "Try a stuck call now",
    access: "admin",
    body: Why.extend({ kind: z.enum(MONEY_MOVES) }),
    response: z.object({ finished: z.boolean() }),
  },
  "GET /admin/actions": {
    summary: "Who did what and why, newest first",
    access: "admin",
    query: PageQuery,
    response: pageOf(AdminAction),
  },
} satisfies RouteTable;
