import { type SQL, sql } from "drizzle-orm";
import type { ReportKind } from "@/domain/moderation";
import { type Db, only, prepared } from "@/server/db/database";
import type { ReportRow } from "@/server/db/schema/admin";
import type { Showable } from "@/server/media/links";
import { showableJson } from "@/server/media/showable";

/** How many of a person's latest messages a report shows. */
const MESSAGES_SHOWN = 20;

/** Content as it is now, and whose it is. */
export interface Content {
  subjectId: string;
  texts: (string | null)[];
  files: Showable[];
}

const inReportersChat = sql`reports.reporter_id in (surfer_id, vendor_id)`;

/** Joins the `bodies` and `pictures` of what one person last sent in one thread. */
const withMessages = (threadId: SQL, senderId: SQL) => sql`cross join lateral (
  select array_agg(body order by seq) as bodies, array_agg(media_id order by seq) as pictures
  from (
    select body, media_id, seq from messages where thread_id = ${threadId} and sender_id = ${senderId}
    order by seq desc limit ${sql.raw(String(MESSAGES_SHOWN))}
  ) latest) sent`;

const threadWithReporter = sql`(select id from threads where (surfer_id, vendor_id)
  in ((reports.reporter_id, reports.ref_id), (reports.ref_id, reports.reporter_id)))`;

const peerId = sql`case reports.reporter_id when surfer_id then vendor_id else surfer_id end`;

/**
 * Each selects an author, texts and file ids. It finds nothing once the content is gone, or in a
 * chat that is not the reporter's.
 */
const CONTENT: Record<ReportKind, SQL> = {
  profile: sql`
    select id, array[bio, included] || array(select value from jsonb_each_text(meeting_points)),
      array[avatar_media_id]
    from vendors join users using (id) where id = reports.ref_id and deleted_at is null`,
  portfolio_item: sql`
    select vendor_id, array[caption], array[media_id] from portfolio_items where id = reports.ref_id`,
  review: sql`
    select surfer_id, array[stars || ' of 5 stars', comment], null::uuid[]
    from reviews where id = reports.ref_id`,
  message: sql`
    select sender_id, array[body], array[media_id]
    from messages join threads on threads.id = thread_id
    where messages.id = reports.ref_id and ${inReportersChat}`,
  thread: sql`
    select ${peerId}, bodies, pictures from threads ${withMessages(sql`threads.id`, peerId)}
    where id = reports.ref_id and ${inReportersChat}`,
  user: sql`
    select id, bodies, array[avatar_media_id] || pictures
    from users ${withMessages(threadWithReporter, sql`users.id`)}
    where id = reports.ref_id and deleted_at is null`,
};

const ofEachKind = Object.entries(CONTENT).map(
  ([kind, content]) => sql`select * from (${content}) one where reports.kind = '${sql.raw(kind)}'`,
);

/** Selects what a row of `reports` points at. */
export const reportedContent = sql<Content | null>`(
  select json_build_object('subjectId', subject_id, 'texts', coalesce(texts, '{}'), 'files', array(
    select ${showableJson} from media where id = any(file_ids) order by array_position(file_ids, id)))
  from (${sql.join(ofEachKind, sql` union all `)}) content (subject_id, texts, file_ids))`;

const { placeholder } = sql;

const contentOf = prepared((db) =>
  db
    .select({ content: reportedContent })
    .from(
      sql`(values (${placeholder("kind")}::text, ${placeholder("refId")}::uuid,
        ${placeholder("reporterId")}::uuid)) reports (kind, ref_id, reporter_id)`,
    )
    .prepare("reported_content"),
);

export const findReported = async (
  db: Db,
  target: Pick<ReportRow, "kind" | "refId" | "reporterId">,
) => only(await contentOf(db).execute(target)).content;
