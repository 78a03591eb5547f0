import { eq, getTableColumns } from "drizzle-orm";
import { alias, type SelectedFields } from "drizzle-orm/pg-core";
import { nextDeadline, openProposal } from "@/domain/lifecycle/deadlines";
import { actionsFor } from "@/domain/lifecycle/machine";
import { SEGMENTS } from "@/domain/lifecycle/state";
import { totalOf } from "@/domain/money";
import type { Role, SkillLevel } from "@/domain/people";
import { iso, isoOrNull } from "@/domain/time";
import type { Booking } from "@/domain/wire/bookings";
import { avatarUrlOf, type PersonRow } from "@/server/auth/people";
import type { Caller } from "@/server/auth/tokens";
import type { Db } from "@/server/db/database";
import { beaches } from "@/server/db/schema/beaches";
import { type BookingRow, bookings } from "@/server/db/schema/bookings";
import { users } from "@/server/db/schema/users";
import { isUndecided } from "@/server/payments/operations";

/** The part that the caller plays in a booking; undefined for a stranger. */
export function roleIn(
  booking: Pick<BookingRow, "surferId" | "vendorId">,
  caller: Caller,
): Role | undefined {
  if (booking.surferId === caller.id) return "surfer";
  if (booking.vendorId === caller.id) return "vendor";
  return caller.role === "admin" ? "admin" : undefined;
}

const surfer = alias(users, "surfer");
const vendor = alias(users, "vendor");

// No list shows these, and a timeline costs more to read than any other column.
const { timeline, reason, dueAt, ...listedColumns } = getTableColumns(bookings);

export interface ShownBooking {
  booking: Pick<BookingRow, keyof typeof listedColumns>;
  surfer: Omit<PersonRow, "id"> & { skillLevel: SkillLevel | null };
  vendor: Omit<PersonRow, "id">;
  beachName: string;
  processing: boolean;
}

const shownColumns = {
  booking: listedColumns,
  surfer: {
    displayName: surfer.displayName,
    avatarMediaId: surfer.avatarMediaId,
    skillLevel: surfer.skillLevel,
  },
  vendor: { displayName: vendor.displayName, avatarMediaId: vendor.avatarMediaId },
  beachName: beaches.name,
  processing: isUndecided(bookings.id),
};

/** Selects what `toBooking` needs, and any further columns. Add a filter and an order. */
export const selectBookings = (db: Db, further?: SelectedFields) =>
  db
    .select({ ...further, ...shownColumns })
    .from(bookings)
    .innerJoin(surfer, eq(surfer.id, bookings.surferId))
    .innerJoin(vendor, eq(vendor.id, bookings.vendorId))
    .innerJoin(beaches, eq(beaches.id, bookings.beachId));

export function toBooking(shown: ShownBooking, caller: Caller, now: number): Booking {
  const { booking, processing } = shown;
  const actor = roleIn(booking, caller);
  const deadline = nextDeadline(booking, now);
  const proposal = openProposal(booking, now);
  const isAhead = SEGMENTS.active.some((status) => status === booking.status);
  return {
    id: booking.id,
    status: booking.status,
    surferId: booking.surferId,
    vendorId: booking.vendorId,
    beachId: booking.beachId,
    surfer: {
      id: booking.surferId,
      displayName: shown.surfer.displayName,
      avatarUrl: avatarUrlOf(shown.surfer),
      skillLevel: shown.surfer.skillLevel,
    },
    vendor: {
      id: booking.vendorId,
      displayName: shown.vendor.displayName,
      avatarUrl: avatarUrlOf(shown.vendor),
      type: booking.vendorType,
    },
    beachName: shown.beachName,
    startAt: iso(booking.startAt),
    endAt: iso(booking.endAt),
    durationMin: booking.durationMin,
    seriesId: booking.seriesId,
    lessonNumber: booking.lessonNumber,
    lessonCount: booking.lessonCount,
    note: booking.note,
    priceCents: booking.priceCents,
    feeCents: booking.feeCents,
    totalCents: totalOf(booking),
    paymentIntentId: booking.paymentIntentId,
    cancelledBy: booking.cancelledBy,
    createdAt: iso(booking.createdAt),
    actions: actor && !processing ? actionsFor(booking, { actor, now }) : [],
    processing,
    deadline: deadline && { kind: deadline.kind, at: iso(deadline.at) },
    proposal: proposal && { startAt: iso(proposal.startAt), by: proposal.by },
    neverStarted: booking.completedAt !== null && booking.startedAt === null,
    disputeReason: booking.disputeReason,
    receipt: {
      authorizedCents: totalOf(booking),
      capturedCents: booking.capturedCents,
      releasedCents: booking.releasedCents,
      refundedCents: booking.refundedCents,
      refundOwedCents: booking.refundCents - booking.refundedCents,
      payoutCents: isAhead ? booking.priceCents : booking.payoutCents,
      payoutAt: isoOrNull(booking.payoutAt),
      paidOutCents: booking.paidOutCents,
    },
  };
}
