import { eq, sql } from "drizzle-orm";
import { refundOnCancel } from "@/domain/lifecycle/machine";
import type { TimelineEntry } from "@/domain/lifecycle/timeline";
import { iso } from "@/domain/time";
import type { BookingDetail } from "@/domain/wire/bookings";
import type { Caller } from "@/server/auth/tokens";
import type { Context } from "@/server/context";
import { prepared } from "@/server/db/database";
import { bookings, deliveredMedia } from "@/server/db/schema/bookings";
import { media } from "@/server/db/schema/media";
import { notFound } from "@/server/http/refusals";
import { signedView } from "@/server/media/links";
import { vendorAtFault } from "./lock";
import { roleIn, selectBookings, type ShownBooking, toBooking } from "./view";

type Further = Pick<
  BookingDetail,
  "meetingPoint" | "reason" | "seriesRequestedCount" | "review"
> & {
  timeline: TimelineEntry[];
  vendorAtFault: boolean;
};

const further = {
  reason: bookings.reason,
  timeline: bookings.timeline,
  vendorAtFault,
  meetingPoint: sql`(select meeting_points ->> bookings.beach_id::text from vendors where vendors.id = bookings.vendor_id)`,
  seriesRequestedCount: sql`(select count(*)::int from bookings lesson
    where lesson.series_id = bookings.series_id and lesson.status = 'requested')`,
  review: sql`(select json_build_object('id', reviews.id, 'stars', stars, 'comment', comment)
    from reviews where booking_id = bookings.id)`,
} satisfies Record<keyof Further, unknown>;

const id = sql.placeholder("id");

const detail = prepared((db) =>
  selectBookings(db, further).where(eq(bookings.id, id)).prepare("booking_detail"),
);

const delivered = prepared((db) =>
  db
    .select({ id: deliveredMedia.id, file: media })
    .from(deliveredMedia)
    .innerJoin(media, eq(media.id, deliveredMedia.mediaId))
    .where(sql`${deliveredMedia.bookingId} = ${id} and ${media.removedAt} is null`)
    .orderBy(deliveredMedia.order)
    .prepare("delivered_media"),
);

export async function bookingDetail(
  ctx: Context,
  caller: Caller,
  bookingId: string,
): Promise<BookingDetail> {
  const [row] = (await detail(ctx.db).execute({ id: bookingId })) as (ShownBooking & Further)[];
  const actor = row && roleIn(row.booking, caller);
  if (!row || !actor) throw notFound("booking");
  const { booking } = row;
  const now = ctx.clock.now();
  const seesMedia =
    booking.deliveredCount > 0 && (actor !== "admin" || booking.status === "disputed");
  const files = seesMedia ? await delivered(ctx.db).execute({ id: bookingId }) : [];
  return {
    ...toBooking(row, caller, now),
    meetingPoint: row.meetingPoint || null,
    reason: row.reason,
    refundOnCancelCents: refundOnCancel(booking, { actor, now, vendorAtFault: row.vendorAtFault }),
    seriesRequestedCount: row.seriesRequestedCount,
    timeline: row.timeline
      .filter(({ event }) => actor !== "surfer" || event !== "payout_done")
      .map(({ event, at, by }) => ({ event, at: iso(at), by })),
    review: row.review,
    deliveredMedia: files.map(({ id, file }) => ({ id, ...signedView(ctx, file, id) })),
  };
}
