import { and, desc, eq, isNull, or, type SQL, sql } from "drizzle-orm";
import type { ReportKind } from "@/domain/moderation";
import { type Db, prepared } from "@/server/db/database";
import type { ReportRow } from "@/server/db/schema/admin";
import { reviews } from "@/server/db/schema/bookings";
import { messages, threads } from "@/server/db/schema/chat";
import { media, type MediaRow } from "@/server/db/schema/media";
import { users } from "@/server/db/schema/users";
import { portfolioItems, vendors } from "@/server/db/schema/vendors";

/** How many of a person's latest messages a report shows. */
const MESSAGES_SHOWN = 20;

type Target = Pick<ReportRow, "refId" | "reporterId">;

/** Content as it is now, and whose it is. */
interface Content {
  subjectId: string;
  texts: (string | null)[];
  files: (MediaRow | null)[];
}

const includes = (userId: string) => or(eq(threads.surferId, userId), eq(threads.vendorId, userId));

export async function threadBetween(db: Db, oneId: string, otherId: string) {
  const [thread] = await db
    .select({ id: threads.id })
    .from(threads)
    .where(and(includes(oneId), includes(otherId)));
  return thread?.id;
}

async function latestMessages(db: Db, reporterId: string, which: SQL | undefined) {
  const rows = await db
    .select({ senderId: messages.senderId, body: messages.body, file: media })
    .from(messages)
    .innerJoin(threads, and(eq(threads.id, messages.threadId), includes(reporterId)))
    .leftJoin(media, eq(media.id, messages.mediaId))
    .where(which)
    .orderBy(desc(messages.seq))
    .limit(MESSAGES_SHOWN);
  rows.reverse();
  return {
    senderId: rows[0]?.senderId,
    texts: rows.map((row) => row.body),
    files: rows.map((row) => row.file),
  };
}

const personById = prepared((db) =>
  db
    .select({ name: users.displayName, avatar: media, vendor: vendors })
    .from(users)
    .leftJoin(media, eq(media.id, users.avatarMediaId))
    .leftJoin(vendors, eq(vendors.id, users.id))
    .where(and(eq(users.id, sql.placeholder("id")), isNull(users.deletedAt)))
    .prepare("reported_person"),
);

const findPerson = async (db: Db, id: string) => (await personById(db).execute({ id }))[0];

/** Each finds nothing once the content is gone, or in a chat that is not the reporter's. */
export const findReported: Record<
  ReportKind,
  (db: Db, target: Target) => Promise<Content | undefined>
> = {
  async profile(db, { refId }) {
    const person = await findPerson(db, refId);
    if (!person?.vendor) return undefined;
    const { bio, included, meetingPoints } = person.vendor;
    const texts = [bio, included, ...Object.values(meetingPoints)];
    return { subjectId: refId, texts, files: [person.avatar] };
  },

  async portfolio_item(db, { refId }) {
    const [found] = await db
      .select({ item: portfolioItems, file: media })
      .from(portfolioItems)
      .innerJoin(media, eq(media.id, portfolioItems.mediaId))
      .where(eq(portfolioItems.id, refId));
    return (
      found && { subjectId: found.item.vendorId, texts: [found.item.caption], files: [found.file] }
    );
  },

  async review(db, { refId }) {
    const [review] = await db.select().from(reviews).where(eq(reviews.id, refId));
    if (!review) return undefined;
    const texts = [`${review.stars} of 5 stars`, review.comment];
    return { subjectId: review.surferId, texts, files: [] };
  },

  async message(db, { refId, reporterId }) {
    const { senderId, ...content } = await latestMessages(db, reporterId, eq(messages.id, refId));
    return senderId ? { subjectId: senderId, ...content } : undefined;
  },

  async thread(db, { refId, reporterId }) {
    const [thread] = await db
      .select()
      .from(threads)
      .where(and(eq(threads.id, refId), includes(reporterId)));
    if (!thread) return undefined;
    const subjectId = thread.surferId === reporterId ? thread.vendorId : thread.surferId;
    const theirs = and(eq(messages.threadId, refId), eq(messages.senderId, subjectId));
    return { subjectId, ...(await latestMessages(db, reporterId, theirs)) };
  },

  async user(db, { refId, reporterId }) {
    const person = await findPerson(db, refId);
    if (!person) return undefined;
    const { texts, files } = await latestMessages(db, reporterId, eq(messages.senderId, refId));
    return { subjectId: refId, texts, files: [person.avatar, ...files] };
  },
};
