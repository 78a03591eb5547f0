import { and, desc, eq, sql } from "drizzle-orm";
import { iso } from "@/domain/time";
import { toPerson } from "@/server/auth/people";
import { transact } from "@/server/context";
import { prepared } from "@/server/db/database";
import { pageLimit } from "@/server/db/planning";
import { reviews } from "@/server/db/schema/bookings";
import { users } from "@/server/db/schema/users";
import { vendors } from "@/server/db/schema/vendors";
import { done, type Handlers } from "@/server/http/handler";
import { FROM_HIGHEST, readCursor, toPage } from "@/server/http/paging";
import { notFound } from "@/server/http/refusals";
import { opensForViewer, viewer } from "./access";

const { placeholder } = sql;

const breakdown = prepared((db) =>
  db
    .select({ starCounts: vendors.starCounts })
    .from(vendors)
    .where(and(eq(vendors.id, placeholder("id")), opensForViewer))
    .prepare("star_breakdown"),
);

const newest = prepared((db) =>
  db
    .select({
      review: reviews,
      author: { id: users.id, displayName: users.displayName, avatarMediaId: users.avatarMediaId },
    })
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.surferId))
    .where(
      and(
        eq(reviews.vendorId, placeholder("id")),
        sql`(${reviews.createdAt}, ${reviews.id}) < (${placeholder("before")}, ${placeholder("beforeId")})`,
      ),
    )
    .orderBy(desc(reviews.createdAt), desc(reviews.id))
    .limit(pageLimit)
    .prepare("newest_reviews"),
);

export const reviewHandlers: Handlers = {
  async "GET /vendors/:id/reviews"({ ctx: { db }, caller, params: { id }, query }) {
    const { limit } = query;
    const cursor = readCursor(query.cursor, FROM_HIGHEST);
    const [stars] = await breakdown(db).execute({ id, ...viewer(caller) });
    if (!stars) throw notFound("vendor");

    const before = { before: iso(cursor.key), beforeId: cursor.id };
    const page = toPage(
      await newest(db).execute({ id, ...before, limit: limit + 1 }),
      limit,
      ({ review }) => ({ key: review.createdAt, id: review.id }),
      ({ review, author }) => ({
        id: review.id,
        stars: review.stars,
        comment: review.comment,
        authorName: author.displayName,
        authorAvatarUrl: toPerson(author).avatarUrl,
        mine: author.id === caller.id,
        createdAt: iso(review.createdAt),
      }),
    );
    return { ...page, ...stars };
  },

  "DELETE /reviews/:id/comment": ({ ctx, caller, params }) =>
    transact(ctx, async (tx) => {
      const [erased] = await tx.db
        .update(reviews)
        .set({ comment: null })
        .where(and(eq(reviews.id, params.id), eq(reviews.surferId, caller.id)))
        .returning({ vendorId: reviews.vendorId });
      if (!erased) throw notFound("review");
      tx.changed([caller.id, erased.vendorId], "vendors", "bookings");
      return done;
    }),
};
