import { z } from "zod";
import { PROFILE_PARTS } from "@/domain/completeness";
import { MAX_BUFFER_MIN, MAX_LENGTH, MAX_NOTICE_MIN, MAX_PORTFOLIO_ITEMS } from "@/domain/limits";
import { rateProblem } from "@/domain/money";
import { APPROVALS, VENDOR_TYPES } from "@/domain/people";
import { CONFLICT_CAUSES, DAY_MIN, MAX_WINDOWS } from "@/domain/schedule";
import { VendorCard } from "./browse";
import {
  DateText,
  Done,
  Id,
  Instant,
  obeying,
  optionalText,
  pageOf,
  PageQuery,
  text,
} from "./common";
import { MediaView } from "./media";
import type { RouteTable } from "./route";

export const PortfolioItem = MediaView.extend({
  id: Id,
  caption: z.string().nullable(),
  order: z.int(),
});
export type PortfolioItem = z.infer<typeof PortfolioItem>;

const wholeNumber = (max: number, rule: string) =>
  z.int({ error: rule }).min(0, rule).max(max, rule);
const minuteOfDay = wholeNumber(DAY_MIN, `Give minutes from 0 to ${DAY_MIN}.`);

const Window = z.object({
  weekday: wholeNumber(6, "Give a weekday from 0 (Sunday) to 6."),
  startMin: minuteOfDay,
  endMin: minuteOfDay,
});

export const VendorProfile = VendorCard.extend({
  /** Null until a new vendor chooses one. Surfers never see such a profile. */
  type: z.enum(VENDOR_TYPES).nullable(),
  currency: z.literal("USD"),
  bio: z.string(),
  /** One thing a line. */
  included: z.string(),
  beachIds: z.array(Id),
  /** North to south. */
  beaches: z.array(z.object({ id: Id, name: z.string(), area: z.string() })),
  rules: z.array(Window),
  noticeMin: z.int(),
  bufferMin: z.int(),
  sessionsCompleted: z.int(),
  portfolio: z.array(PortfolioItem),
  /** The portfolio item on the vendor's card and atop their profile. */
  coverId: Id.nullable(),
  /** The soonest open hour. */
  nextOpening: z.object({ startAt: Instant, beachId: Id }).nullable(),
  visible: z.boolean(),
  /** Why the caller can't book this vendor, in words to show. */
  unbookable: z.object({ code: z.enum(["hidden", "blocked"]), message: z.string() }).nullable(),
});
export type VendorProfile = z.infer<typeof VendorProfile>;

/** A booking that stands, though it no longer fits the vendor's schedule. */
export const Conflict = z.object({
  bookingId: Id,
  surferName: z.string(),
  startAt: Instant,
  endAt: Instant,
  cause: z.enum(CONFLICT_CAUSES),
});
export type Conflict = z.infer<typeof Conflict>;

export const OwnProfile = VendorProfile.extend({
  approval: z.enum(APPROVALS),
  rejectReason: z.string().nullable(),
  complete: z.boolean(),
  missing: z.array(z.enum(PROFILE_PARTS)),
  /** By beach id. Surfers see one only on a booking. */
  meetingPoints: z.record(Id, z.string()),
  /** From today on, in order. */
  blackouts: z.array(DateText),
  autoAccept: z.boolean(),
  payoutsStarted: z.boolean(),
  payoutsEnabled: z.boolean(),
  /** Dates with an upcoming booking. */
  bookedDates: z.array(DateText),
  conflicts: z.array(Conflict),
});
export type OwnProfile = z.infer<typeof OwnProfile>;

export const Review = z.object({
  id: Id,
  stars: z.int(),
  comment: z.string().nullable(),
  authorName: z.string(),
  authorAvatarUrl: z.string().nullable(),
  /** The caller wrote it. */
  mine: z.boolean(),
  createdAt: Instant,
});
export type Review = z.infer<typeof Review>;

const MAX_BEACHES = 200;
const caption = optionalText(MAX_LENGTH.caption);
const own = (summary: string) => ({ summary, access: "vendor", response: OwnProfile }) as const;
const onDate = z.object({ date: DateText });

export const vendorRoutes = {
  "GET /vendors/:id": {
    summary: "A vendor's profile",
    access: "signedIn",
    response: VendorProfile,
  },
  "GET /vendors/:id/reviews": {
    summary: "A vendor's reviews, newest first",
    access: "signedIn",
    query: PageQuery,
    response: pageOf(Review).extend({
      /** How many reviews gave 1 star, 2 stars, and so on to 5. */
      starCounts: z.array(z.int()),
    }),
  },
  "DELETE /reviews/:id/comment": {
    summary: "Erase the text of one's own review; its stars stay",
    access: "surfer",
    response: Done,
  },
  "GET /vendors/me": own("The caller's own profile, with what it lacks"),
  "PATCH /vendors/me": {
    ...own("Change the profile or the booking settings"),
    body: z
      .object({
        type: z.enum(VENDOR_TYPES),
        bio: text(MAX_LENGTH.bio),
        included: text(MAX_LENGTH.included),
        hourlyRateCents: z
          .int({ error: "Give the rate in whole cents." })
          .superRefine(obeying(rateProblem)),
        beachIds: z.array(Id).max(MAX_BEACHES),
        meetingPoints: z.record(Id, text(MAX_LENGTH.meetingPoint)),
        noticeMin: wholeNumber(MAX_NOTICE_MIN, `Notice can be 0 to ${MAX_NOTICE_MIN} minutes.`),
        bufferMin: wholeNumber(MAX_BUFFER_MIN, `The gap can be 0 to ${MAX_BUFFER_MIN} minutes.`),
        autoAccept: z.boolean(),
        coverId: Id,
      })
      .partial(),
  },
  "POST /vendors/me/apply": own("Apply again, after a rejection"),
  "PUT /vendors/me/availability": {
    ...own("Replace the weekly hours; bookings outside them stand, and are listed as conflicts"),
    body: z.object({
      rules: z
        .array(
          Window.refine(({ startMin, endMin }) => startMin < endMin, {
            path: ["endMin"],
            error: "A window must end after it starts.",
          }),
        )
        .max(MAX_WINDOWS, `A week can have up to ${MAX_WINDOWS} windows.`),
    }),
  },
  "PUT /vendors/me/blackouts/:date": {
    ...own("Take a date off; bookings on it stand, and are listed as conflicts"),
    params: onDate,
  },
  "DELETE /vendors/me/blackouts/:date": { ...own("Open a date again"), params: onDate },
  "POST /vendors/me/portfolio": {
    summary: "Add an upload to the end of the portfolio",
    access: "vendor",
    body: z.object({ mediaId: Id, caption }),
    response: PortfolioItem,
  },
  "PATCH /vendors/me/portfolio/:id": {
    summary: "Change an item's caption, or move it to the place `order`, counted from 0",
    access: "vendor",
    body: z.object({
      caption: text(MAX_LENGTH.caption).nullish(),
      order: wholeNumber(
        MAX_PORTFOLIO_ITEMS - 1,
        `Give a place from 0 to ${MAX_PORTFOLIO_ITEMS - 1}.`,
      ).optional(),
    }),
    response: PortfolioItem,
  },
  "DELETE /vendors/me/portfolio/:id": {
    summary: "Delete a portfolio item",
    access: "vendor",
    response: Done,
  },
} satisfies RouteTable;
