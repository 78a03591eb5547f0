import { eq, sql } from "drizzle-orm";
import type { NotificationKind } from "@/domain/notifications";
import { MINUTE } from "@/domain/time";
import type { Tx } from "@/server/context";
import { type Db, placeholders, prepared } from "@/server/db/database";
import { isCollapsible, notifications } from "@/server/db/schema/notifications";
import { users } from "@/server/db/schema/users";

/** A message that is read within this time is never mailed. */
const MAIL_MESSAGE_AFTER = 15 * MINUTE;

export interface Notice {
  userId: string;
  kind: NotificationKind;
  refId: string;
  /** Our own words only. `{name}` becomes the name of `aboutId`. */
  title: string;
  aboutId?: string;
  body: string;
}

const insert = prepared((db) =>
  db
    .insert(notifications)
    .values(
      placeholders("userId", "kind", "refId", "aboutId", "title", "body", "createdAt", "mailAt"),
    )
    .onConflictDoUpdate({
      target: [notifications.userId, notifications.kind, notifications.refId],
      targetWhere: isCollapsible,
      set: {
        seq: sql`excluded.seq`,
        title: sql`excluded.title`,
        body: sql`excluded.body`,
        createdAt: sql`excluded.created_at`,
      },
    })
    .prepare("insert_notification"),
);

export async function notify(tx: Tx, notices: Notice[]) {
  for (const { aboutId = null, ...notice } of notices) {
    const mailAt = tx.now + (notice.kind === "message" ? MAIL_MESSAGE_AFTER : 0);
    await insert(tx.db).execute({ ...notice, aboutId, createdAt: tx.now, mailAt });
    tx.changed([notice.userId], "notifications");
  }
}

export const titleWithName = (title: string, name: string | null) =>
  title.replace("{name}", () => name ?? "");

export async function adminIds(db: Db): Promise<string[]> {
  const admins = await db
    .select({ id: users.id, deletedAt: users.deletedAt })
    .from(users)
    .where(eq(users.role, "admin"));
  return admins.filter((admin) => admin.deletedAt === null).map((admin) => admin.id);
}
