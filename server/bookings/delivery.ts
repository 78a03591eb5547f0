import { and, eq, sql } from "drizzle-orm";
import { MAX_DELIVERED_ITEMS } from "@/domain/limits";
import { deliveredMedia } from "@/server/db/schema/bookings";
import type { Handlers } from "@/server/http/handler";
import { conflict, notFound } from "@/server/http/refusals";
import { attachMedia, detachMedia } from "@/server/media/attach";
import { actAndShow } from "./actAndShow";

export const deliveryHandlers: Handlers = {
  "POST /bookings/:id/media": (call) =>
    actAndShow(call, "media", {
      async alongside(tx, { booking }) {
        if (booking.deliveredCount >= MAX_DELIVERED_ITEMS) {
          throw conflict(
            "limit_reached",
            `A booking holds up to ${MAX_DELIVERED_ITEMS} delivered files.`,
          );
        }
        const { mediaId } = call.body;
        await attachMedia(tx, mediaId, call.caller.id, "delivery");
        const order = sql`(select coalesce(max("order") + 1, 0) from delivered_media where booking_id = ${booking.id})`;
        const added = await tx.db
          .insert(deliveredMedia)
          .values({ bookingId: booking.id, mediaId, order })
          .onConflictDoNothing()
          .returning();
        if (added.length === 0)
          throw conflict("already_delivered", "That file has already been delivered.");
      },
    }),

  "DELETE /bookings/:id/media/:itemId": (call) =>
    actAndShow(call, "media/withdraw", {
      async alongside(tx, { booking }) {
        const { itemId } = call.params;
        const [item] = await tx.db
          .delete(deliveredMedia)
          .where(and(eq(deliveredMedia.id, itemId), eq(deliveredMedia.bookingId, booking.id)))
          .returning();
        if (!item) throw notFound("file");
        await detachMedia(tx, [item.mediaId], "delivery");
      },
    }),
};
