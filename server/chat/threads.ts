import { and, desc, eq, like, sql } from "drizzle-orm";
import { CLOSURE_REASONS, closureOf } from "@/domain/chat";
import type { Party } from "@/domain/lifecycle/state";
import { searchForm } from "@/domain/text";
import { iso } from "@/domain/time";
import type { Caller } from "@/server/auth/tokens";
import { type Context, transact, type Tx } from "@/server/context";
import { containing, type Db, only } from "@/server/db/database";
import { bookings } from "@/server/db/schema/bookings";
import { threads } from "@/server/db/schema/chat";
import { users } from "@/server/db/schema/users";
import { vendors } from "@/server/db/schema/vendors";
import { FROM_HIGHEST, readCursor, toPage } from "@/server/http/paging";
import { forbidden, notFound } from "@/server/http/refusals";
import { eachSide, isOwnThread, OTHER } from "./sides";
import { selectThreads, standingOf, toThread } from "./views";

export interface Member {
  id: string;
  side: Party;
}

export const memberOf = ({ id, role }: Caller): Member => ({
  id,
  side: role === "vendor" ? "vendor" : "surfer",
});

interface Pair {
  surferId: string;
  vendorId: string;
}

const isMine = (side: Party) => eq(threads[`${side}Id`], sql.placeholder("userId"));

const latest = eachSide((db, side) =>
  selectThreads(db, side)
    .where(
      and(
        isMine(side),
        like(users.searchName, sql.placeholder("name")),
        sql`(${threads.lastMessageAt}, ${threads.id}) < (${sql.placeholder("at")}, ${sql.placeholder("id")})`,
      ),
    )
    .orderBy(desc(threads.lastMessageAt), desc(threads.id))
    .limit(sql.placeholder("limit"))
    .prepare(`${side}_threads`),
);

const unreadInAll = eachSide((db, side) =>
  db
    .select({ unreadCount: sql<number>`coalesce(sum(${threads[`${side}Unread`]}), 0)::int` })
    .from(threads)
    .where(and(isMine(side), sql`${threads[`${side}Unread`]} > 0`))
    .prepare(`${side}_unread`),
);

const single = eachSide((db, side) =>
  selectThreads(db, side).where(isOwnThread).prepare(`${side}_thread`),
);

// A send may have waited for its thread's lock while its sender's account was deleted.
const isStillHere = sql`exists (select from users me where me.id = ${sql.placeholder("userId")} and me.deleted_at is null)`;

const standing = eachSide((db, side) =>
  db
    .select({ peerId: users.id, ...standingOf(side) })
    .from(threads)
    .innerJoin(users, eq(users.id, threads[`${OTHER[side]}Id`]))
    .innerJoin(vendors, eq(vendors.id, threads.vendorId))
    .where(and(isOwnThread, isStillHere))
    .prepare(`${side}_standing`),
);

export async function listThreads(
  ctx: Context,
  { id: userId, side }: Member,
  { limit, cursor, q }: { limit: number; cursor?: string; q: string },
) {
  const { key, id } = readCursor(cursor, FROM_HIGHEST);
  const name = containing(searchForm(q));
  const page = toPage(
    await latest[side](ctx.db).execute({ userId, name, at: iso(key), id, limit: limit + 1 }),
    limit,
    ({ thread }) => ({ key: thread.lastMessageAt, id: thread.id }),
    (seen) => toThread(ctx, side, seen),
  );
  return { ...page, ...only(await unreadInAll[side](ctx.db).execute({ userId })) };
}

export async function findThread(ctx: Context, { id: userId, side }: Member, threadId: string) {
  const [seen] = await single[side](ctx.db).execute({ threadId, userId });
  if (!seen) throw notFound("chat");
  return toThread(ctx, side, seen);
}

/** Refuses a thread that takes no messages from this person. Otherwise gives the other side's id. */
export async function requireOpen(db: Db, { id: userId, side }: Member, threadId: string) {
  const [found] = await standing[side](db).execute({ threadId, userId });
  if (!found) throw notFound("chat");
  const closure = closureOf(found);
  if (!closure) return found.peerId;
  const isBlock = closure === "blocked" || closure === "youBlocked";
  throw forbidden(CLOSURE_REASONS[closure], isBlock ? "blocked" : "chat_closed");
}

/** The pair's one thread, made if there is none. */
export async function ensureThread(tx: Tx, { surferId, vendorId }: Pair) {
  const [made] = await tx.db
    .insert(threads)
    .values({ surferId, vendorId, lastMessageAt: tx.now })
    .onConflictDoNothing()
    .returning({ id: threads.id });
  if (made) return { id: made.id, isNew: true };
  const isPair = and(eq(threads.surferId, surferId), eq(threads.vendorId, vendorId));
  const { id } = only(await tx.db.select({ id: threads.id }).from(threads).where(isPair));
  return { id, isNew: false };
}

export async function pairOfBooking(db: Db, { id, side }: Member, bookingId: string) {
  const [pair] = await db
    .select({ surferId: bookings.surferId, vendorId: bookings.vendorId })
    .from(bookings)
    .where(and(eq(bookings.id, bookingId), eq(bookings[`${side}Id`], id)));
  if (!pair) throw notFound("booking");
  return pair;
}

export async function pairWithVendor(db: Db, { id, side }: Member, vendorId: string) {
  if (side !== "surfer") throw forbidden("Open this chat from one of your bookings.");
  const booked = and(eq(bookings.surferId, id), eq(bookings.vendorId, vendorId));
  const [vendor] = await db
    .select({ id: vendors.id })
    .from(vendors)
    .where(
      and(
        eq(vendors.id, vendorId),
        sql`(${vendors.visible} or exists (select from ${bookings} where ${booked}))`,
      ),
    );
  if (!vendor) throw notFound("vendor");
  return { surferId: id, vendorId };
}

/** A closed thread still opens for reading, but none is made only to be closed. */
export async function openThread(ctx: Context, member: Member, pair: Pair) {
  const threadId = await transact(ctx, async (tx) => {
    const { id, isNew } = await ensureThread(tx, pair);
    if (isNew) await requireOpen(tx.db, member, id);
    return id;
  });
  return findThread(ctx, member, threadId);
}
