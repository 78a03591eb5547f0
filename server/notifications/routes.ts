import { and, desc, eq, inArray, lt, sql } from "drizzle-orm";
import { iso } from "@/domain/time";
import { type Db, only, prepared } from "@/server/db/database";
import { notifications } from "@/server/db/schema/notifications";
import { users } from "@/server/db/schema/users";
import type { Handlers } from "@/server/http/handler";
import { FROM_HIGHEST, readCursor, toPage } from "@/server/http/paging";
import { announce } from "@/server/live/sockets";
import { titleWithName } from "./notify";

const isMine = eq(notifications.userId, sql.placeholder("userId"));

const newest = prepared((db) =>
  db
    .select({ notice: notifications, name: users.displayName })
    .from(notifications)
    .leftJoin(users, eq(users.id, notifications.aboutId))
    .where(and(isMine, lt(notifications.seq, sql.placeholder("before"))))
    .orderBy(desc(notifications.seq))
    .limit(sql.placeholder("limit"))
    .prepare("newest_notifications"),
);

const unread = prepared((db) =>
  db
    .select({ unreadCount: sql<number>`count(*)::int` })
    .from(notifications)
    .where(and(isMine, sql`not read`))
    .prepare("unread_notifications"),
);
const countUnread = async (db: Db, userId: string) => only(await unread(db).execute({ userId }));

export const notificationHandlers: Handlers = {
  async "GET /notifications"({ ctx: { db }, caller, query: { limit, cursor } }) {
    const before = readCursor(cursor, FROM_HIGHEST).key;
    const page = toPage(
      await newest(db).execute({ userId: caller.id, before, limit: limit + 1 }),
      limit,
      ({ notice }) => ({ key: notice.seq, id: notice.id }),
      ({ notice: { id, userId, kind, refId, title, body, read, createdAt }, name }) => ({
        id,
        userId,
        kind,
        refId,
        title: titleWithName(title, name),
        body,
        read,
        createdAt: iso(createdAt),
      }),
    );
    return { ...page, ...(await countUnread(db, caller.id)) };
  },

  async "POST /notifications/read"({ ctx, caller, body: { ids } }) {
    await ctx.db
      .update(notifications)
      .set({ read: true })
      .where(
        and(
          eq(notifications.userId, caller.id),
          sql`not read`,
          ids && inArray(notifications.id, ids),
        ),
      );
    announce(ctx.io, caller.id, ["notifications"]);
    return countUnread(ctx.db, caller.id);
  },
};
