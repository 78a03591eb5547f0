import { desc, eq, lt, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { iso } from "@/domain/time";
import { toPerson } from "@/server/auth/people";
import { only } from "@/server/db/database";
import { adminActions, isOpenReport, reports } from "@/server/db/schema/admin";
import { bookings } from "@/server/db/schema/bookings";
import { paymentOperations } from "@/server/db/schema/payments";
import { users } from "@/server/db/schema/users";
import { vendors } from "@/server/db/schema/vendors";
import type { Handlers } from "@/server/http/handler";
import { FROM_HIGHEST, readCursor, toPage } from "@/server/http/paging";
import { beachAdminHandlers } from "./beaches";
import { bookingAdminHandlers } from "./bookings";
import { isStuck, paymentAdminHandlers } from "./payments";
import { reportHandlers } from "./reports";
import { vendorQueueHandlers } from "./vendors";

const subjects = alias(users, "subjects");

const isWaiting = sql`approval = 'pending'
  and exists (select from users where users.id = vendors.id and deleted_at is null)`;

export const adminHandlers: Handlers = {
  ...vendorQueueHandlers,
  ...bookingAdminHandlers,
  ...reportHandlers,
  ...beachAdminHandlers,
  ...paymentAdminHandlers,

  "GET /admin/queues": async ({ ctx: { db } }) =>
    only(
      await db
        .select({
          vendors: db.$count(vendors, isWaiting),
          disputes: db.$count(bookings, sql`status = 'disputed'`),
          reports: db.$count(reports, isOpenReport),
          payments: db.$count(paymentOperations, isStuck),
        })
        .from(sql`(select 1) always`),
    ),

  async "GET /admin/actions"({ ctx, query: { limit, cursor } }) {
    const rows = await ctx.db
      .select({ entry: adminActions, admin: users, subject: subjects })
      .from(adminActions)
      .innerJoin(users, eq(users.id, adminActions.adminId))
      .leftJoin(subjects, eq(subjects.id, adminActions.subjectId))
      .where(lt(adminActions.seq, readCursor(cursor, FROM_HIGHEST).key))
      .orderBy(desc(adminActions.seq))
      .limit(limit + 1);
    return toPage(
      rows,
      limit,
      ({ entry }) => ({ key: entry.seq, id: entry.id }),
      ({ entry: { id, action, refId, detail, reason, createdAt }, admin, subject }) => ({
        id,
        action,
        // An admin made from the command line has no name until they choose one.
        admin: { ...toPerson(admin), displayName: admin.displayName || (admin.email ?? "") },
        subject: subject && toPerson(subject),
        refId,
        detail,
        reason,
        createdAt: iso(createdAt),
      }),
    );
  },
};
