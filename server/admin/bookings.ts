import { and, desc, eq, sql } from "drizzle-orm";
import type { AdminActionKind } from "@/domain/moderation";
import { dollars, totalOf } from "@/domain/money";
import { iso } from "@/domain/time";
import { whenLabel } from "@/domain/wording";
import { actAndShow } from "@/server/bookings/actAndShow";
import { selectBookings, toBooking } from "@/server/bookings/view";
import { bookings } from "@/server/db/schema/bookings";
import type { Call, Handlers } from "@/server/http/handler";
import { FROM_HIGHEST, FROM_LOWEST, readCursor, toPage } from "@/server/http/paging";
import { eraseGroundsIfDeleted } from "@/server/privacy/erase";
import { record } from "./record";
import { bookingsMatching } from "./search";

const rule =
  (ruling: "refund" | "dismiss" | "cancel", action: AdminActionKind) =>
  (call: Call<"POST /admin/bookings/:id/refund">) => {
    const { reason } = call.body;
    return actAndShow(call, ruling, {
      reason,
      async alongside(tx, { booking }) {
        const { id: refId, surferId: subjectId } = booking;
        const detail = `${whenLabel(booking.startAt)}, ${dollars(totalOf(booking))}`;
        await record(tx, { adminId: call.caller.id, action, refId, subjectId, detail, reason });
        await eraseGroundsIfDeleted(tx, booking);
      },
    });
  };

export const bookingAdminHandlers: Handlers = {
  async "GET /admin/disputes"({ ctx, caller, query: { limit, cursor } }) {
    const { key, id } = readCursor(cursor, FROM_LOWEST);
    const rows = await selectBookings(ctx.db)
      .where(
        sql`status = 'disputed' and (${bookings.disputedAt}, ${bookings.id}) > (${iso(key)}, ${id})`,
      )
      .orderBy(bookings.disputedAt, bookings.id)
      .limit(limit + 1);
    return toPage(
      rows,
      limit,
      ({ booking }) => ({ key: booking.disputedAt ?? 0, id: booking.id }),
      (row) => toBooking(row, caller, ctx.clock.now()),
    );
  },

  async "GET /admin/bookings"({ ctx, caller, query: { limit, cursor, status, q } }) {
    const { key, id } = readCursor(cursor, FROM_HIGHEST);
    const wanted = and(
      status && eq(bookings.status, status),
      sql`(${bookings.startAt}, ${bookings.id}) < (${iso(key)}, ${id})`,
    );
    const rows = await selectBookings(ctx.db)
      .where(q ? await bookingsMatching(ctx.db, q, wanted, limit + 1) : wanted)
      .orderBy(desc(bookings.startAt), desc(bookings.id))
      .limit(limit + 1);
    return toPage(
      rows,
      limit,
      ({ booking }) => ({ key: booking.startAt, id: booking.id }),
      (row) => toBooking(row, caller, ctx.clock.now()),
    );
  },

  "POST /admin/bookings/:id/refund": rule("refund", "booking_refunded"),
  "POST /admin/bookings/:id/dismiss": rule("dismiss", "dispute_dismissed"),
  "POST /admin/bookings/:id/cancel": rule("cancel", "booking_cancelled"),
};
