import { z } from "zod";
import { MAX_LENGTH, MAX_LESSONS } from "@/domain/limits";
import { BookingList } from "./bookings";
import { Duration } from "./browse";
import {
  Cents,
  Id,
  Instant,
  InstantInput,
  Link,
  optionalText,
  pageOf,
  requiredText,
} from "./common";
import type { RouteTable } from "./route";

export const Hold = z.object({
  id: Id,
  expiresAt: Instant,
  priceCents: Cents,
  feeCents: Cents,
  totalCents: Cents,
});
export type Hold = z.infer<typeof Hold>;

export const PaymentMethod = z.object({ token: z.string(), label: z.string() });
export type PaymentMethod = z.infer<typeof PaymentMethod>;

const lessonRule = `Book 1 to ${MAX_LESSONS} lessons at a time.`;

export const checkoutRoutes = {
  "POST /bookings": {
    summary: "Hold open starts for ten minutes at a frozen price",
    access: "surfer",
    body: z.object({
      id: Id,
      vendorId: Id,
      beachId: Id,
      startAts: z.array(InstantInput).min(1, lessonRule).max(MAX_LESSONS, lessonRule),
      durationMin: Duration,
      note: optionalText(MAX_LENGTH.note),
    }),
    response: Hold,
  },
  "DELETE /bookings/:id/hold": {
    summary: "Give up an unpaid hold, so that others can have its time at once",
    access: "surfer",
    response: z.object({ released: z.boolean() }),
  },
  "POST /bookings/:id/pay": {
    summary: "Authorise a hold's total. On 409 `payment_pending`, repeat the call for its result",
    access: "surfer",
    body: z.object({ cardToken: requiredText(500) }),
    response: BookingList,
  },
  "GET /payments/methods": {
    summary: "The cards that the processor keeps for the caller",
    access: "surfer",
    response: pageOf(PaymentMethod),
  },
  "POST /payments/methods": {
    summary: "The processor's page for adding a card",
    access: "surfer",
    response: Link,
  },
  "POST /vendors/me/payouts": {
    summary: "The processor's payout onboarding page",
    access: "vendor",
    response: Link,
  },
  "GET /payments/return/:userId": {
    summary: "Where the processor's pages send a person when they are done",
    access: "public",
    response: "text/html",
  },
} satisfies RouteTable;
