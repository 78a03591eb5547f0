import { quote } from "@/domain/money";
import { HOUR, iso } from "@/domain/time";
import type { BookingDetail } from "@/domain/wire/bookings";
import { TEST_NOW } from "./fakeApi";

type Changes = Partial<Omit<BookingDetail, "receipt">> & {
  receipt?: Partial<BookingDetail["receipt"]>;
};

/** A confirmed $132 lesson on Thursday, June 3 at 9 AM, between the signed-in surfer and Vera. */
export function testBooking({ receipt, ...changes }: Changes = {}): BookingDetail {
  const startAt = changes.startAt ?? iso(TEST_NOW + 48 * HOUR);
  return {
    id: "b1",
    status: "confirmed",
    surferId: "me",
    vendorId: "vera",
    beachId: "shores",
    surfer: { id: "me", displayName: "Kai Moana", avatarUrl: null, skillLevel: "beginner" },
    vendor: { id: "vera", displayName: "Vera Vendor", avatarUrl: null, type: "instructor" },
    beachName: "La Jolla Shores",
    startAt,
    endAt: iso(Date.parse(startAt) + 1.5 * HOUR),
    durationMin: 90,
    seriesId: null,
    lessonNumber: 1,
    lessonCount: 1,
    note: null,
    ...quote(8000, 90),
    paymentIntentId: "authorization_1",
    cancelledBy: null,
    createdAt: iso(TEST_NOW),
    actions: [],
    processing: false,
    deadline: null,
    proposal: null,
    neverStarted: false,
    disputeReason: null,
    receipt: {
      authorizedCents: 13200,
      capturedCents: 13200,
      releasedCents: 0,
      refundedCents: 0,
      refundOwedCents: 0,
      payoutCents: 12000,
      payoutAt: null,
      paidOutCents: 0,
      ...receipt,
    },
    meetingPoint: null,
    reason: null,
    refundOnCancelCents: null,
    seriesRequestedCount: 0,
    timeline: [{ event: "requested", at: iso(TEST_NOW), by: "surfer" }],
    review: null,
    deliveredMedia: [],
    ...changes,
  };
}
