import { z } from "zod";
import { DURATIONS_MIN, MAX_LENGTH, MAX_SLOT_DAYS } from "@/domain/limits";
import { VENDOR_TYPES } from "@/domain/people";
import { dayNumber } from "@/domain/time";
import { Cents, DateText, Id, Instant, pageOf, PageQuery, Person, text } from "./common";
import type { RouteTable } from "./route";

export const VendorCard = Person.extend({
  type: z.enum(VENDOR_TYPES),
  hourlyRateCents: Cents,
  /** 0 while `ratingCount` is 0. */
  ratingAvg: z.number(),
  ratingCount: z.int(),
  photoUrl: z.string().nullable(),
  /** A ThumbHash, in base64. */
  photoPlaceholder: z.string().nullable(),
  instantBook: z.boolean(),
  isSample: z.boolean(),
});
export type VendorCard = z.infer<typeof VendorCard>;

const durationRule = "A session lasts 60 to 240 minutes, in steps of 30.";
export const Duration = z
  .number({ error: durationRule })
  .refine((minutes) => DURATIONS_MIN.some((allowed) => allowed === minutes), durationRule);

export const DateRange = z
  .object({ from: DateText, to: DateText })
  .refine(({ from, to }) => from <= to && dayNumber(to) - dayNumber(from) < MAX_SLOT_DAYS, {
    path: ["to"],
    error: `Ask for 1 to ${MAX_SLOT_DAYS} days, with \`from\` first.`,
  });

export const Slots = z.object({
  days: z.array(
    z.object({ date: DateText, sunriseAt: Instant, sunsetAt: Instant, starts: z.array(Instant) }),
  ),
  /** The gap that this vendor keeps between sessions, lessons of one series included. */
  bufferMin: z.int(),
});
export type Slots = z.infer<typeof Slots>;

export const browseRoutes = {
  "GET /vendors": {
    summary: "Visible vendors, best rated first",
    access: "signedIn",
    query: PageQuery.extend({
      type: z
        .string()
        .transform((list) =>
          list
            .toLowerCase()
            .split(/[\s,]+/)
            .filter(Boolean),
        )
        .pipe(z.array(z.enum(VENDOR_TYPES)))
        .optional(),
      beachId: Id.optional(),
      date: DateText.optional(),
      q: text(MAX_LENGTH.displayName).optional(),
    }),
    response: pageOf(VendorCard),
  },
  "GET /vendors/:id/slots": {
    summary: "A vendor's open starts at a beach, a row for every date",
    access: "signedIn",
    query: DateRange.safeExtend({
      beachId: Id,
      durationMin: z.coerce.number<number>({ error: durationRule }).pipe(Duration),
    }),
    response: Slots,
  },
} satisfies RouteTable;
