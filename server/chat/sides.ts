import { and, eq, or, sql } from "drizzle-orm";
import type { Party } from "@/domain/lifecycle/state";
import type { Tx } from "@/server/context";
import { type Db, prepared } from "@/server/db/database";
import { threads } from "@/server/db/schema/chat";
import { notFound } from "@/server/http/refusals";

export const OTHER = { surfer: "vendor", vendor: "surfer" } as const;

/** A statement prepared for each side, so that each follows its own index. */
export const eachSide = <Statement>(build: (db: Db, side: Party) => Statement) => ({
  surfer: prepared((db) => build(db, "surfer")),
  vendor: prepared((db) => build(db, "vendor")),
});

const userId = sql.placeholder("userId");

/** Takes `threadId` and `userId`. */
export const isOwnThread = and(
  eq(threads.id, sql.placeholder("threadId")),
  or(eq(threads.surferId, userId), eq(threads.vendorId, userId)),
);

const lock = prepared((db) =>
  db.select().from(threads).where(isOwnThread).for("no key update").prepare("lock_thread"),
);

/** Sends and reads in one thread take turns on this lock, on whichever server they arrive. */
export async function lockThread(tx: Tx, threadId: string, userId: string) {
  const [thread] = await lock(tx.db).execute({ threadId, userId });
  if (!thread) throw notFound("chat");
  const side: Party = thread.surferId === userId ? "surfer" : "vendor";
  return { thread, side, peerId: thread[`${OTHER[side]}Id`] };
}
