import type { Role, VendorType } from "@/domain/people";

export const STATUSES = [
  "requested",
  "confirmed",
  "in_progress",
  "completed",
  "disputed",
  "refunded",
  "declined",
  "cancelled",
] as const;
export type Status = (typeof STATUSES)[number];

export const SEGMENTS = {
  active: ["requested", "confirmed", "in_progress"],
  past: ["completed", "disputed"],
  history: ["completed", "disputed", "refunded", "declined", "cancelled"],
} as const satisfies Record<string, readonly Status[]>;
export type Segment = keyof typeof SEGMENTS;

export const PARTIES = ["surfer", "vendor"] as const;
export type Party = (typeof PARTIES)[number];

/** What people can do to a booking, each named as its route. */
export const ACTIONS = [
  "accept",
  "decline",
  "cancel",
  "start",
  "complete",
  "dispute",
  "review",
  "media",
  "media/withdraw",
  "reschedule",
  "reschedule/accept",
  "reschedule/decline",
  "reschedule/withdraw",
  "refund",
  "dismiss",
] as const;
export type Action = (typeof ACTIONS)[number];

export const MONEY_MOVES = ["authorize", "capture", "release", "refund", "payout"] as const;
export type MoneyMove = (typeof MONEY_MOVES)[number];

/** All that the rules need to know about a booking. */
export interface BookingState {
  status: Status;
  vendorType: VendorType;
  createdAt: number;
  startAt: number;
  durationMin: number;
  priceCents: number;
  feeCents: number;
  startedAt: number | null;
  completedAt: number | null;
  disputedAt: number | null;
  cancelledBy: Role | null;
  /** What the surfer is due back. */
  refundCents: number;
  /** What the vendor has earned, and when it is theirs. */
  payoutCents: number;
  payoutAt: number | null;
  payoutOrdered: boolean;
  proposedStartAt: number | null;
  proposedBy: Party | null;
  reminded: boolean;
  reviewed: boolean;
  deliveredCount: number;
  deliveryChased: boolean;
}

/** Who is acting, when, and what they brought. */
export interface Occasion {
  actor: Role | "system";
  now: number;
  /** The vendor is suspended, or has blocked the surfer. */
  vendorAtFault?: boolean;
  newStartAt?: number;
}
