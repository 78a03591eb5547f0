import { quote } from "@/domain/money";
import { openDays, type Span } from "@/domain/slots";
import { instantAt, iso, MINUTE } from "@/domain/time";
import type { Slots } from "@/domain/wire/browse";
import type { VendorProfile } from "@/domain/wire/vendors";
import { testBooking } from "./bookings";
import { type Call, page, type Replies, TEST_NOW } from "./fakeApi";

const beaches = [
  { id: "shores", name: "La Jolla Shores", area: "La Jolla" },
  { id: "tourmaline", name: "Tourmaline", area: "Pacific Beach" },
];

/** Open from 8 to 11 every morning but Tuesday, which is the tests' today. */
const rules = [0, 1, 3, 4, 5, 6].map((weekday) => ({ weekday, startMin: 480, endMin: 660 }));

export const bookableVendor = (changes: Partial<VendorProfile> = {}) =>
  ({
    ...testBooking().vendor,
    hourlyRateCents: 8000,
    photoUrl: null,
    instantBook: false,
    beaches,
    beachIds: beaches.map(({ id }) => id),
    nextOpening: null,
    unbookable: null,
    ...changes,
  }) as VendorProfile;

export function slotsFor({ query }: Call, busy: Span[] = []): Slots {
  const agenda = { rules, blackouts: [], noticeMin: 0, bufferMin: 0, busy };
  const beach = { lat: 32.857, lng: -117.257 };
  const request = { beach, durationMin: Number(query.durationMin ?? 90), now: TEST_NOW };
  const days = openDays(agenda, request, query.from, query.to).map((day) => ({
    date: day.date,
    sunriseAt: iso(day.sunriseAt),
    sunsetAt: iso(day.sunsetAt),
    starts: day.starts.map(iso),
  }));
  return { days, bufferMin: 0 };
}

/** A tide that rises a tenth of a foot each half hour, from 1.3 ft at 5 AM. */
export const conditionsFor = ({ query: { date } }: Call) => ({
  sunriseAt: iso(instantAt(date, 341)),
  sunsetAt: iso(instantAt(date, 1193)),
  tides: [{ at: iso(instantAt(date, 1140)), kind: "high" as const, heightFt: 4.1 }],
  curve: Array.from({ length: 32 }, (_, step) => ({
    at: iso(instantAt(date, 300 + 30 * step)),
    heightFt: (13 + step) / 10,
    rising: true,
  })),
});

/** A server on which every hold and payment succeeds. */
export const checkoutReplies: Replies = {
  "GET /vendors/:id": bookableVendor(),
  "GET /vendors/:id/slots": (call) => slotsFor(call),
  "GET /beaches/:id/conditions": conditionsFor,
  "GET /payments/methods": page([
    { token: "visa", label: "Visa ending 4242" },
    { token: "amex", label: "Amex ending 0005" },
  ]),
  "POST /bookings": ({ body }) => ({
    id: body.id as string,
    expiresAt: iso(TEST_NOW + 10 * MINUTE),
    ...quote(8000, body.durationMin as number, (body.startAts as string[]).length),
  }),
  "DELETE /bookings/:id/hold": { released: true },
  "POST /bookings/:id/pay": ({ params }) => ({
    bookings: [testBooking({ id: params.id, status: "requested" })],
  }),
};
