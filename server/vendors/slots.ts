import { and, eq, sql } from "drizzle-orm";
import { openDays } from "@/domain/slots";
import { prepared } from "@/server/db/database";
import { beaches } from "@/server/db/schema/beaches";
import { vendors } from "@/server/db/schema/vendors";
import type { Handlers } from "@/server/http/handler";
import { badField, notFound } from "@/server/http/refusals";
import { opensForViewer, viewer } from "./access";
import { agendaColumns, agendaFor, toSlots } from "./agenda";

export const beachNotServed = () => badField("beachId", "This vendor doesn't work at that beach.");

/** A vendor's agenda, with the place of a beach. */
export const agendaAtBeach = prepared((db) =>
  db
    .select({
      ...agendaColumns,
      visible: vendors.visible,
      beachIds: vendors.beachIds,
      beach: { lat: beaches.lat, lng: beaches.lng },
    })
    .from(vendors)
    .leftJoin(beaches, eq(beaches.id, sql.placeholder("beachId")))
    .where(and(eq(vendors.id, sql.placeholder("vendorId")), opensForViewer))
    .prepare("agenda_at_beach"),
);

export const slotHandlers: Handlers = {
  async "GET /vendors/:id/slots"({
    ctx,
    caller,
    params,
    query: { beachId, durationMin, from, to },
  }) {
    const now = ctx.clock.now();
    const [vendor] = await agendaAtBeach(ctx.db).execute({
      vendorId: params.id,
      beachId,
      ...viewer(caller),
      ...agendaFor({ from, to, now, holderId: caller.id }),
    });
    if (!vendor) throw notFound("vendor");
    if (!vendor.beach || !vendor.beachIds.includes(beachId)) throw beachNotServed();
    const agenda = vendor.visible ? vendor : { ...vendor, rules: [] };
    return toSlots(
      openDays(agenda, { beach: vendor.beach, durationMin, now }, from, to),
      vendor.bufferMin,
    );
  },
};
