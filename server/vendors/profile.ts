import { and, eq, sql } from "drizzle-orm";
import type { Place } from "@/domain/daylight";
import { DAYS_AHEAD } from "@/domain/limits";
import { firstOpening } from "@/domain/slots";
import { addDays, dateOf, iso } from "@/domain/time";
import type { VendorProfile } from "@/domain/wire/vendors";
import { hasBlocked } from "@/server/auth/blocks";
import type { Caller } from "@/server/auth/tokens";
import { prepared } from "@/server/db/database";
import { users } from "@/server/db/schema/users";
import { vendors } from "@/server/db/schema/vendors";
import type { Handlers } from "@/server/http/handler";
import { notFound } from "@/server/http/refusals";
import { showableJson } from "@/server/media/showable";
import { opensForViewer, viewer } from "./access";
import { agendaColumns, agendaFor } from "./agenda";
import { cardColumns, toCard } from "./card";
import { type Shown, toPortfolioItem } from "./portfolio";

const viewerId = sql.placeholder("viewerId");

const beaches = sql<(VendorProfile["beaches"][number] & Place)[]>`(
  select coalesce(json_agg(beach order by lat desc), '[]')
  from (select id, name, area, lat, lng from beaches where id = any(vendors.beach_ids)) beach)`;

const portfolio = sql<Shown[]>`(
  select coalesce(json_agg(json_build_object(
    'item', json_build_object('id', item.id, 'caption', item.caption, 'order', item."order"),
    'file', ${showableJson}
  ) order by item."order"), '[]')
  from portfolio_items item join media on media.id = item.media_id
  where item.vendor_id = vendors.id)`;

export const profileColumns = {
  ...cardColumns,
  ...agendaColumns,
  bio: vendors.bio,
  included: vendors.included,
  beachIds: vendors.beachIds,
  sessionsCompleted: vendors.sessionsCompleted,
  visible: vendors.visible,
  beaches,
  portfolio,
  blockedByViewer: hasBlocked(viewerId, vendors.id),
  blocksViewer: hasBlocked(vendors.id, viewerId),
};

const profileById = prepared((db) =>
  db
    .select(profileColumns)
    .from(vendors)
    .innerJoin(users, eq(users.id, vendors.id))
    .where(and(eq(vendors.id, sql.placeholder("id")), opensForViewer))
    .prepare("vendor_profile"),
);
type ProfileRow = Awaited<ReturnType<ReturnType<typeof profileById>["execute"]>>[number];

/** The values of `profileColumns`' placeholders. */
export function profileView(caller: Caller, now: number) {
  const from = dateOf(now);
  const to = addDays(from, DAYS_AHEAD);
  return { ...viewer(caller), ...agendaFor({ from, to, now, holderId: caller.id }) };
}

function whyUnbookable(row: ProfileRow): VendorProfile["unbookable"] {
  if (row.blockedByViewer) {
    return { code: "blocked", message: "You've blocked this vendor. Unblock them to book." };
  }
  if (row.blocksViewer) return { code: "blocked", message: "You can't book this vendor." };
  if (row.visible) return null;
  return { code: "hidden", message: "This vendor isn't taking bookings right now." };
}

export function toProfile(row: ProfileRow, now: number): VendorProfile {
  const unbookable = whyUnbookable(row);
  const opening = unbookable ? undefined : firstOpening(row, row.beaches, now);
  return {
    ...toCard(row),
    currency: "USD",
    bio: row.bio,
    included: row.included,
    beachIds: row.beachIds,
    beaches: row.beaches.map(({ id, name, area }) => ({ id, name, area })),
    rules: row.rules,
    noticeMin: row.noticeMin,
    bufferMin: row.bufferMin,
    sessionsCompleted: row.sessionsCompleted,
    portfolio: row.portfolio.map(toPortfolioItem),
    coverId: row.portfolio.find(({ file }) => file.id === row.coverMediaId)?.item.id ?? null,
    nextOpening: opening ? { startAt: iso(opening.startAt), beachId: opening.beach.id } : null,
    visible: row.visible,
    unbookable,
  };
}

export const profileHandlers: Handlers = {
  async "GET /vendors/:id"({ ctx: { db, clock }, caller, params: { id } }) {
    const now = clock.now();
    const [row] = await profileById(db).execute({ id, ...profileView(caller, now) });
    if (!row) throw notFound("vendor");
    return toProfile(row, now);
  },
};
