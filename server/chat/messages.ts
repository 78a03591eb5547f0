import { and, desc, eq, sql } from "drizzle-orm";
import { iso } from "@/domain/time";
import type { Context, Tx } from "@/server/context";
import { prepared } from "@/server/db/database";
import { messages, threads } from "@/server/db/schema/chat";
import { media } from "@/server/db/schema/media";
import { FROM_HIGHEST, readCursor, toPage } from "@/server/http/paging";
import { conflict, notFound } from "@/server/http/refusals";
import { attachMedia } from "@/server/media/attach";
import { notify } from "@/server/notifications/notify";
import { eachSide, isOwnThread, lockThread, OTHER } from "./sides";
import { requireOpen } from "./threads";
import { pictureColumns, toMessage } from "./views";

export interface NewMessage {
  id: string;
  threadId: string;
  senderId: string;
  body: string;
  mediaId?: string;
}

const value = sql.placeholder;

const byId = prepared((db) =>
  db
    .select({ row: messages, picture: pictureColumns })
    .from(messages)
    .leftJoin(media, eq(media.id, messages.mediaId))
    .where(eq(messages.id, value("id")))
    .prepare("message_by_id"),
);

const insert = prepared((db) =>
  db
    .insert(messages)
    .values({
      id: value("id"),
      threadId: value("threadId"),
      seq: value("seq"),
      senderId: value("senderId"),
      body: value("body"),
      mediaId: value("mediaId"),
      sentAt: sql`${value("at")}`,
    })
    .onConflictDoNothing({ target: messages.id })
    .returning()
    .prepare("insert_message"),
);

const advance = eachSide((db, reader) =>
  db
    .update(threads)
    .set({
      lastSeq: sql`${value("seq")}`,
      lastMessageAt: sql`${value("at")}`,
      [`${reader}Unread`]: sql`${threads[`${reader}Unread`]} + 1`,
    })
    .where(eq(threads.id, value("threadId")))
    .prepare(`advance_thread_for_${reader}`),
);

const idTaken = () => conflict("id_taken", "That id belongs to another message.");

/** Stores a message once. A repeat gives the first result, even if the thread has since closed. */
export async function storeMessage(tx: Tx, message: NewMessage) {
  const { id, threadId, senderId, body, mediaId = null } = message;
  const { thread, side, peerId } = await lockThread(tx, threadId, senderId);

  const [earlier] = await byId(tx.db).execute({ id });
  if (earlier) {
    if (earlier.row.threadId !== threadId || earlier.row.senderId !== senderId) throw idTaken();
    return { ...earlier, peerId, isNew: false };
  }

  await requireOpen(tx.db, { id: senderId, side }, threadId);
  const picture = mediaId ? await attachMedia(tx, mediaId, senderId, "message") : null;
  const place = { threadId, seq: thread.lastSeq + 1, at: iso(tx.now) };
  const [row] = await insert(tx.db).execute({ ...place, id, senderId, body, mediaId });
  if (!row) throw idTaken();
  await advance[OTHER[side]](tx.db).execute(place);
  await notify(tx, [
    {
      userId: peerId,
      kind: "message",
      refId: threadId,
      aboutId: senderId,
      title: "Message from {name}",
      body: "Open the chat to read and reply.",
    },
  ]);
  return { row, picture, peerId, isNew: true };
}

// With no gaps in `seq`, a page is a known range, and costs the same in a thread of any length.
const pageEnd = sql`least(${value("before")}::bigint, ${threads.lastSeq} + 1)::int`;
const page = prepared((db) =>
  db
    .select({ row: messages, picture: pictureColumns })
    .from(threads)
    .leftJoin(
      messages,
      and(
        eq(messages.threadId, value("threadId")),
        sql`${messages.seq} < ${pageEnd} and ${messages.seq} >= ${pageEnd} - ${value("rows")}::int`,
      ),
    )
    .leftJoin(media, eq(media.id, messages.mediaId))
    .where(isOwnThread)
    .orderBy(desc(messages.seq))
    .prepare("page_of_messages"),
);

export async function listMessages(
  ctx: Context,
  userId: string,
  threadId: string,
  query: { limit: number; cursor?: string; before?: number },
) {
  const before = Math.min(readCursor(query.cursor, FROM_HIGHEST).key, query.before ?? Infinity);
  const found = await page(ctx.db).execute({ threadId, userId, before, rows: query.limit + 1 });
  if (found.length === 0) throw notFound("chat");
  return toPage(
    found.flatMap(({ row, picture }) => (row ? [toMessage(ctx, row, picture)] : [])),
    query.limit,
    ({ seq, id }) => ({ key: seq, id }),
    (message) => message,
  );
}
