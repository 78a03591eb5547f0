import { and, eq } from "drizzle-orm";
import { bookings, reviews } from "@/server/db/schema/bookings";
import type { Call, Handlers } from "@/server/http/handler";
import { conflict, Refusal } from "@/server/http/refusals";
import { saveVendor } from "@/server/vendors/store";
import { act } from "./act";
import { actAndShow } from "./actAndShow";
import { calendarFile } from "./calendar";
import { deliveryHandlers } from "./delivery";
import { bookingDetail } from "./detail";
import { dropOpenHolds, hold } from "./hold";
import { bookingListHandlers, bookingsFromHold } from "./lists";
import { moveHandlers } from "./moves";
import { pay } from "./pay";

/** Each lesson stands alone, so one that was answered or withdrawn meanwhile stops no other. */
async function acceptSeries({ ctx, caller, params }: Call<"POST /bookings/:id/accept-series">) {
  const { id, seriesId } = await bookingDetail(ctx, caller, params.id);
  const lessons = await ctx.db
    .select({ id: bookings.id })
    .from(bookings)
    .where(
      and(
        seriesId ? eq(bookings.seriesId, seriesId) : eq(bookings.id, id),
        eq(bookings.status, "requested"),
      ),
    );
  if (lessons.length === 0)
    throw conflict("wrong_state", "No lesson of this series is waiting for an answer.");
  await Promise.all(
    lessons.map((lesson) =>
      act(ctx, caller, lesson.id, "accept").catch((error: unknown) => {
        if (!(error instanceof Refusal && error.status === 409)) throw error;
      }),
    ),
  );
  return { bookings: await bookingsFromHold(ctx, caller, seriesId ?? id) };
}

const review = (call: Call<"POST /bookings/:id/review">) =>
  actAndShow(call, "review", {
    async alongside(tx, { booking: { id, surferId, vendorId }, vendor }) {
      await tx.db
        .insert(reviews)
        .values({ ...call.body, bookingId: id, surferId, vendorId, createdAt: tx.now });
      await saveVendor(tx, vendor, {
        starTotal: vendor.starTotal + call.body.stars,
        ratingCount: vendor.ratingCount + 1,
      });
      tx.changed([surferId], "vendors");
    },
  });

export const bookingHandlers: Handlers = {
  ...bookingListHandlers,
  ...moveHandlers,
  ...deliveryHandlers,
  "POST /bookings": hold,
  "POST /bookings/:id/pay": pay,
  "DELETE /bookings/:id/hold": async ({ ctx, caller, params }) => ({
    released: (await dropOpenHolds(ctx.db, caller.id, params.id)).length > 0,
  }),
  "GET /bookings/:id": ({ ctx, caller, params }) => bookingDetail(ctx, caller, params.id),
  async "GET /bookings/:id/calendar.ics"({ ctx, caller, params, res }) {
    const booking = await bookingDetail(ctx, caller, params.id);
    res.attachment("lineup-session.ics");
    return calendarFile(booking, caller.id, ctx.clock.now());
  },
  "POST /bookings/:id/accept": (call) => actAndShow(call, "accept"),
  "POST /bookings/:id/accept-series": acceptSeries,
  "POST /bookings/:id/decline": (call) => actAndShow(call, "decline", call.body),
  "POST /bookings/:id/cancel": (call) => actAndShow(call, "cancel", call.body),
  "POST /bookings/:id/start": (call) => actAndShow(call, "start"),
  "POST /bookings/:id/complete": (call) => actAndShow(call, "complete"),
  "POST /bookings/:id/dispute": (call) => actAndShow(call, "dispute", call.body),
  "POST /bookings/:id/review": review,
};
