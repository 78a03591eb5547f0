import { and, eq, inArray, isNull } from "drizzle-orm";
import type { ReportKind } from "@/domain/moderation";
import { named } from "@/server/auth/people";
import { eraseMessage, eraseMessages } from "@/server/chat/erase";
import type { Tx } from "@/server/context";
import type { ReportRow } from "@/server/db/schema/admin";
import { reviews } from "@/server/db/schema/bookings";
import { threads } from "@/server/db/schema/chat";
import { users } from "@/server/db/schema/users";
import { detachMedia } from "@/server/media/attach";
import { notify } from "@/server/notifications/notify";
import { removePortfolioItem } from "@/server/vendors/portfolio";
import { lockVendor, saveVendor } from "@/server/vendors/store";

const NAME_REMOVED = "Lineup member";

/** Locks a person, and gives the step that clears their name and picture once other locks are held. */
async function lockIdentity(tx: Tx, userId: string) {
  const isLiving = and(eq(users.id, userId), isNull(users.deletedAt));
  const [user] = await tx.db.select().from(users).where(isLiving).for("no key update");
  return async () => {
    await tx.db
      .update(users)
      .set({ ...named(NAME_REMOVED), avatarMediaId: null })
      .where(isLiving);
    if (user?.avatarMediaId) await detachMedia(tx, [user.avatarMediaId], "avatar");
    tx.changed([userId], "me");
  };
}

const tellVendor = (tx: Tx, id: string, title: string) =>
  notify(tx, [
    {
      userId: id,
      kind: "approval",
      refId: id,
      title,
      body: "It broke Lineup's terms. Check that your profile is still complete.",
    },
  ]);

/** Removes reported content that still exists. */
export const takeDown: Record<ReportKind, (tx: Tx, report: ReportRow) => Promise<void>> = {
  async profile(tx, { subjectId }) {
    const clearIdentity = await lockIdentity(tx, subjectId);
    const vendor = await lockVendor(tx, subjectId);
    await saveVendor(tx, vendor, { bio: "", included: "", meetingPoints: {} });
    await clearIdentity();
    await tellVendor(tx, subjectId, "Your name, picture and bio were removed");
  },

  async portfolio_item(tx, { refId, subjectId }) {
    await removePortfolioItem(tx, refId);
    await tellVendor(tx, subjectId, "A portfolio item was removed");
  },

  async review(tx, { refId }) {
    const [review] = await tx.db.select().from(reviews).where(eq(reviews.id, refId));
    if (!review) return;
    const vendor = await lockVendor(tx, review.vendorId);
    const removed = await tx.db.delete(reviews).where(eq(reviews.id, refId)).returning();
    if (removed.length === 0) return;
    await saveVendor(tx, vendor, {
      starTotal: vendor.starTotal - review.stars,
      ratingCount: vendor.ratingCount - 1,
    });
    tx.changed([review.surferId, review.vendorId], "bookings");
  },

  message: (tx, { refId }) => eraseMessage(tx, refId),

  async thread(tx, { refId, subjectId }) {
    await eraseMessages(tx, { threadId: refId, senderId: subjectId });
  },

  async user(tx, { subjectId, reporterId }) {
    const clearIdentity = await lockIdentity(tx, subjectId);
    const pair = [subjectId, reporterId];
    const [thread] = await tx.db
      .select({ id: threads.id })
      .from(threads)
      .where(and(inArray(threads.surferId, pair), inArray(threads.vendorId, pair)));
    if (thread) await eraseMessages(tx, { threadId: thread.id, senderId: subjectId });
    await clearIdentity();
  },
};
