import { desc, eq, isNull, sql } from "drizzle-orm";
import { daylightOn } from "@/domain/daylight";
import { dayOn, iso } from "@/domain/time";
import { prepared } from "@/server/db/database";
import { beaches, beachTallies } from "@/server/db/schema/beaches";
import type { Handlers } from "@/server/http/handler";
import { wholeList } from "@/server/http/paging";
import { notFound } from "@/server/http/refusals";
import { tidesOn } from "@/server/tides/predict";

const { id, name, area, lat, lng } = beaches;

const openBeaches = prepared((db) =>
  db
    .select({ id, name, area, lat, lng, vendorCount: sql<number>`coalesce(visible_vendors, 0)` })
    .from(beaches)
    .leftJoin(beachTallies, eq(beachTallies.beachId, id))
    .where(isNull(beaches.retiredAt))
    .orderBy(desc(lat))
    .prepare("open_beaches"),
);

const findBeach = prepared((db) =>
  db
    .select({ name, lat, lng })
    .from(beaches)
    .where(eq(id, sql.placeholder("id")))
    .prepare("find_beach"),
);

export const beachHandlers: Handlers = {
  "GET /beaches": async ({ ctx }) => wholeList(await openBeaches(ctx.db).execute()),

  async "GET /beaches/:id/conditions"({ ctx, params, query }) {
    const [beach] = await findBeach(ctx.db).execute(params);
    if (!beach) throw notFound("beach");
    const day = dayOn(query.date);
    const { sunriseAt, sunsetAt } = daylightOn(beach, day);
    return { sunriseAt: iso(sunriseAt), sunsetAt: iso(sunsetAt), ...tidesOn(day) };
  },
};
