import { and, desc, eq, inArray, isNull, sql } from "drizzle-orm";
import { PARTIES } from "@/domain/lifecycle/state";
import { iso } from "@/domain/time";
import { toPerson } from "@/server/auth/people";
import { transact, type Tx } from "@/server/context";
import { blocks, users } from "@/server/db/schema/users";
import { done, type Handlers } from "@/server/http/handler";
import { FROM_HIGHEST, readCursor, toPage } from "@/server/http/paging";
import { badField, notFound } from "@/server/http/refusals";

/** A block closes the pair's chat, stops booking, and changes what a cancellation refunds. */
const tellBoth = (tx: Tx, ...userIds: string[]) =>
  tx.changed(userIds, "blocks", "threads", "vendors", "bookings");

export const blockHandlers: Handlers = {
  async "GET /blocks"({ ctx, caller, query: { limit, cursor } }) {
    const { key, id } = readCursor(cursor, FROM_HIGHEST);
    const rows = await ctx.db
      .select({ person: users, at: blocks.createdAt })
      .from(blocks)
      .innerJoin(users, eq(users.id, blocks.blockedId))
      .where(
        and(
          eq(blocks.blockerId, caller.id),
          sql`(${blocks.createdAt}, ${blocks.blockedId}) < (${iso(key)}, ${id})`,
        ),
      )
      .orderBy(desc(blocks.createdAt), desc(blocks.blockedId))
      .limit(limit + 1);
    return toPage(
      rows,
      limit,
      ({ person, at }) => ({ key: at, id: person.id }),
      ({ person }) => toPerson(person),
    );
  },

  "PUT /blocks/:userId": ({ ctx, caller, params: { userId } }) =>
    transact(ctx, async (tx) => {
      if (userId === caller.id) throw badField("userId", "You can't block yourself.");
      const [person] = await tx.db
        .select({ id: users.id })
        .from(users)
        .where(and(eq(users.id, userId), inArray(users.role, PARTIES), isNull(users.deletedAt)));
      if (!person) throw notFound("person");
      await tx.db
        .insert(blocks)
        .values({ blockerId: caller.id, blockedId: userId, createdAt: tx.now })
        .onConflictDoNothing();
      tellBoth(tx, caller.id, userId);
      return done;
    }),

  "DELETE /blocks/:userId": ({ ctx, caller, params: { userId } }) =>
    transact(ctx, async (tx) => {
      const lifted = await tx.db
        .delete(blocks)
        .where(and(eq(blocks.blockerId, caller.id), eq(blocks.blockedId, userId)))
        .returning();
      if (lifted.length > 0) tellBoth(tx, caller.id, userId);
      return done;
    }),
};
