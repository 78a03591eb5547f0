import { PROFILE_PARTS } from "@/domain/completeness";
import type { OwnProfile, PortfolioItem, VendorProfile } from "@/domain/wire/vendors";
import { testMedia } from "./fakeMedia";

export const testItem = (order: number): PortfolioItem => ({
  ...testMedia(`media-${order}`),
  id: `item-${order}`,
  caption: null,
  order,
});

export const testProfile = (changes: Partial<VendorProfile> = {}): VendorProfile => ({
  id: "vera",
  displayName: "Vera Vendor",
  avatarUrl: null,
  type: "instructor",
  hourlyRateCents: 8000,
  currency: "USD",
  ratingAvg: 4.5,
  ratingCount: 2,
  photoUrl: "/media/media-0/thumb",
  photoPlaceholder: null,
  instantBook: false,
  isSample: false,
  bio: "Twenty years in the water, and patient with first-timers.",
  included: "Board\nWetsuit",
  beachIds: ["shores"],
  beaches: [{ id: "shores", name: "La Jolla Shores", area: "La Jolla" }],
  rules: [{ weekday: 3, startMin: 0, endMin: 720 }],
  noticeMin: 0,
  bufferMin: 0,
  sessionsCompleted: 12,
  portfolio: [0, 1, 2].map(testItem),
  coverId: "item-0",
  nextOpening: { startAt: "2027-06-02T13:00:00.000Z", beachId: "shores" },
  visible: true,
  unbookable: null,
  ...changes,
});

export const testOwnProfile = (changes: Partial<OwnProfile> = {}): OwnProfile => ({
  ...testProfile({ id: "me" }),
  approval: "accepted",
  rejectReason: null,
  complete: true,
  missing: [],
  meetingPoints: {},
  blackouts: [],
  autoAccept: false,
  payoutsStarted: true,
  payoutsEnabled: true,
  bookedDates: [],
  conflicts: [],
  ...changes,
});

/** A vendor who has only just signed up. */
export const blankProfile: Partial<OwnProfile> = {
  type: null,
  bio: "",
  included: "",
  hourlyRateCents: 0,
  beachIds: [],
  beaches: [],
  rules: [],
  portfolio: [],
  payoutsStarted: false,
  payoutsEnabled: false,
  approval: "pending",
  visible: false,
  complete: false,
  missing: [...PROFILE_PARTS],
};
