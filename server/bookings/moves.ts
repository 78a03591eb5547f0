import { openDays } from "@/domain/slots";
import type { Tx } from "@/server/context";
import type { BookingRow } from "@/server/db/schema/bookings";
import type { Handlers } from "@/server/http/handler";
import { badField, conflict } from "@/server/http/refusals";
import { toSlots } from "@/server/vendors/agenda";
import { actAndShow } from "./actAndShow";
import { bookingDetail } from "./detail";
import { agendaOf, closedStarts, slotGone } from "./openings";

async function refuseClosedStart(tx: Tx, booking: BookingRow, startAt: number) {
  const closed = await closedStarts(tx, { ...booking, movingId: booking.id }, [startAt]);
  if (closed.length > 0) throw slotGone(["startAt"]);
}

export const moveHandlers: Handlers = {
  async "GET /bookings/:id/slots"({ ctx, caller, params, query: { from, to } }) {
    const booking = await bookingDetail(ctx, caller, params.id);
    const now = ctx.clock.now();
    const { agenda, beach } = await agendaOf(
      ctx.db,
      { ...booking, movingId: booking.id },
      { from, to, now },
    );
    const movable = booking.actions.includes("reschedule");
    const days = openDays(agenda, { beach, durationMin: booking.durationMin, now }, from, to).map(
      (day) => ({
        ...day,
        starts: day.starts.filter((start) => movable && start !== Date.parse(booking.startAt)),
      }),
    );
    return toSlots(days, agenda.bufferMin);
  },

  async "POST /bookings/:id/reschedule"(call) {
    // Each proposal is a notification and an email, which not even a block stops.
    await call.ctx.limit("holds", call.caller.id);
    return actAndShow(call, "reschedule", {
      newStartAt: call.body.startAt,
      async alongside(tx, { booking }) {
        if (call.body.startAt === booking.startAt)
          throw badField("startAt", "The session already starts then.");
        await refuseClosedStart(tx, booking, call.body.startAt);
      },
    });
  },

  "POST /bookings/:id/reschedule/accept": (call) =>
    actAndShow(call, "reschedule/accept", {
      async alongside(tx, { booking }) {
        const startAt = call.body.startAt ?? booking.proposedStartAt;
        if (startAt === null || startAt !== booking.proposedStartAt) {
          throw conflict(
            "proposal_changed",
            "A different time has been proposed since. Take a look first.",
          );
        }
        await refuseClosedStart(tx, booking, startAt);
      },
    }),

  "POST /bookings/:id/reschedule/decline": (call) => actAndShow(call, "reschedule/decline"),
  "POST /bookings/:id/reschedule/withdraw": (call) => actAndShow(call, "reschedule/withdraw"),
};
