import { and, eq, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { REPORT_LABELS } from "@/domain/moderation";
import { iso } from "@/domain/time";
import type { Report } from "@/domain/wire/admin";
import { toPerson } from "@/server/auth/people";
import { type Context, transact } from "@/server/context";
import { only, prepared } from "@/server/db/database";
import { pageLimit } from "@/server/db/planning";
import { isOpenReport, type ReportRow, reports } from "@/server/db/schema/admin";
import { type UserRow, users } from "@/server/db/schema/users";
import { type Call, done, type Handlers } from "@/server/http/handler";
import { FROM_LOWEST, readCursor, toPage } from "@/server/http/paging";
import { badField, conflict, notFound } from "@/server/http/refusals";
import { signedView } from "@/server/media/links";
import { adminIds } from "@/server/notifications/notify";
import { record } from "./record";
import { type Content, findReported, reportedContent } from "./reported";
import { takeDown } from "./takeDown";

const subjects = alias(users, "subjects");

const { placeholder } = sql;

const oldestOpen = prepared((db) =>
  db
    .select({ report: reports, reporter: users, subject: subjects, content: reportedContent })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.reporterId))
    .innerJoin(subjects, eq(subjects.id, reports.subjectId))
    .where(
      sql`${isOpenReport} and (${reports.createdAt}, ${reports.id}) > (${placeholder("after")}, ${placeholder("id")})`,
    )
    .orderBy(reports.createdAt, reports.id)
    .limit(pageLimit)
    .prepare("oldest_open_reports"),
);

interface QueuedReport {
  report: ReportRow;
  reporter: UserRow;
  subject: UserRow;
  content: Content | null;
}

function toReport(ctx: Context, { report, reporter, subject, content }: QueuedReport): Report {
  const { id, kind, refId, reason } = report;
  const { texts = [], files = [] } = content ?? {};
  return {
    id,
    kind,
    refId,
    reason,
    createdAt: iso(report.createdAt),
    reporter: toPerson(reporter),
    subject: {
      ...toPerson(subject),
      hasProfile: subject.role === "vendor" && subject.deletedAt === null,
    },
    texts: texts.flatMap((text) => text || []),
    media: files.map((file) => signedView(ctx, file)),
  };
}

const close =
  (action: "content_removed" | "report_dismissed") =>
  ({ ctx, caller, params, body: { reason } }: Call<"POST /admin/reports/:id/remove">) =>
    transact(ctx, async (tx) => {
      const isThis = eq(reports.id, params.id);
      const [report] = await tx.db.select().from(reports).where(isThis);
      if (!report) throw notFound("report");
      const { id, kind, refId, subjectId } = report;
      const removing = action === "content_removed";
      if (removing && (await findReported(tx.db, report))) await takeDown[kind](tx, report);

      // Others who report a person or a chat saw other messages, so their reports stay open.
      const sameContent = removing && kind !== "user" && kind !== "thread";
      const closed = await tx.db
        .update(reports)
        .set({ closedAt: tx.now })
        .where(
          and(
            isOpenReport,
            sameContent ? and(eq(reports.refId, refId), eq(reports.kind, kind)) : isThis,
          ),
        )
        .returning({ id: reports.id });
      if (!closed.some((each) => each.id === id)) {
        throw conflict("wrong_state", "This report has already been dealt with.");
      }
      const detail = REPORT_LABELS[kind];
      await record(tx, { adminId: caller.id, action, refId: id, subjectId, detail, reason });
      return done;
    });

export const reportHandlers: Handlers = {
  async "POST /reports"({ ctx, caller, body }) {
    await ctx.limit("reports", caller.id);
    return transact(ctx, async (tx) => {
      const report = { ...body, reporterId: caller.id };
      const { subjectId } = (await findReported(tx.db, report)) ?? {};
      if (!subjectId) throw notFound(REPORT_LABELS[body.kind]);
      if (subjectId === caller.id) throw badField("refId", "You can't report yourself.");
      tx.changed(await adminIds(tx.db), "admin");
      return only(
        await tx.db
          .insert(reports)
          .values({ ...report, subjectId, createdAt: tx.now })
          .onConflictDoUpdate({
            target: [reports.refId, reports.kind, reports.reporterId],
            targetWhere: isOpenReport,
            set: { reason: body.reason },
          })
          .returning({ id: reports.id }),
      );
    });
  },

  async "GET /admin/reports"({ ctx, query: { limit, cursor } }) {
    const { key, id } = readCursor(cursor, FROM_LOWEST);
    return toPage(
      await oldestOpen(ctx.db).execute({ after: iso(key), id, limit: limit + 1 }),
      limit,
      ({ report }) => ({ key: report.createdAt, id: report.id }),
      (row) => toReport(ctx, row),
    );
  },

  "POST /admin/reports/:id/remove": close("content_removed"),
  "POST /admin/reports/:id/dismiss": close("report_dismissed"),
};
