import { and, eq, isNotNull, ne, or, sql } from "drizzle-orm";
import { FORMER_USER } from "@/domain/people";
import type { Tx } from "@/server/context";
import { reports } from "@/server/db/schema/admin";
import { type BookingRow, bookings, holds, reviews } from "@/server/db/schema/bookings";
import { media } from "@/server/db/schema/media";
import { notifications } from "@/server/db/schema/notifications";
import { paymentOperations } from "@/server/db/schema/payments";
import { signInCodes, tokens, type UserRow, users } from "@/server/db/schema/users";
import { portfolioItems, type VendorRow } from "@/server/db/schema/vendors";
import { detachMedia, removeUnusedUploads } from "@/server/media/attach";
import { saveVendor } from "@/server/vendors/store";

export async function eraseSurfer(tx: Tx, id: string, eraseReviews: boolean) {
  const touched = await tx.db
    .update(bookings)
    .set({
      note: null,
      reason: sql`case when cancelled_by = 'surfer' then null else reason end`,
      // An open dispute runs to its end, and the admin needs its grounds.
      disputeReason: sql`case when status = 'disputed' then dispute_reason end`,
    })
    .where(eq(bookings.surferId, id))
    .returning({ vendorId: bookings.vendorId });
  await tx.db.update(holds).set({ note: null }).where(eq(holds.surferId, id));
  // An authorisation's target is the card's token. Refunds go by the authorisation instead.
  await tx.db
    .update(paymentOperations)
    .set({ target: "" })
    .where(and(eq(paymentOperations.surferId, id), eq(paymentOperations.kind, "authorize")));
  if (eraseReviews) {
    await tx.db.update(reviews).set({ comment: null }).where(eq(reviews.surferId, id));
  }
  tx.changed(
    touched.map(({ vendorId }) => vendorId),
    "bookings",
    "vendors",
  );
}

/** Finishes a deletion that left a dispute open, as that dispute is ruled on. */
export async function eraseGroundsIfDeleted(tx: Tx, { id, surferId }: BookingRow) {
  const isDeleted = sql`exists (select from users where id = ${surferId} and deleted_at is not null)`;
  await tx.db
    .update(bookings)
    .set({ disputeReason: null })
    .where(and(eq(bookings.id, id), isDeleted));
}

/** The payout account stays, since earnings still have to reach it. */
export async function eraseVendor(tx: Tx, vendor: VendorRow) {
  await saveVendor(tx, vendor, {
    bio: "",
    included: "",
    beachIds: [],
    meetingPoints: {},
    rules: [],
    blackouts: [],
    rejectReason: null,
    portfolioCount: 0,
    coverMediaId: null,
  });
  const items = await tx.db
    .delete(portfolioItems)
    .where(eq(portfolioItems.vendorId, vendor.id))
    .returning();
  await detachMedia(
    tx,
    items.map(({ mediaId }) => mediaId),
    "portfolio",
  );
  const touched = await tx.db
    .update(bookings)
    .set({
      reason: sql`case when status = 'declined' or cancelled_by = 'vendor' then null else reason end`,
    })
    .where(eq(bookings.vendorId, vendor.id))
    .returning({ surferId: bookings.surferId });
  tx.changed(
    touched.map(({ surferId }) => surferId),
    "bookings",
    "vendors",
  );
}

/** What every role has. The row itself stays, for the bookings and payments that name it. */
export async function eraseUser(tx: Tx, { id, email, avatarMediaId }: UserRow) {
  if (avatarMediaId) await detachMedia(tx, [avatarMediaId], "avatar");
  await removeUnusedUploads(tx, id);
  // A placeholder is a blurred copy of its picture.
  await tx.db
    .update(media)
    .set({ placeholder: "" })
    .where(and(eq(media.ownerId, id), isNotNull(media.removedAt)));

  // Reviews outlast their author, and so do reports of them.
  await tx.db.delete(reports).where(and(eq(reports.subjectId, id), ne(reports.kind, "review")));
  await tx.db.update(reports).set({ reason: "" }).where(eq(reports.reporterId, id));

  // A reminder quotes its vendor's meeting point.
  const quotesThem = and(eq(notifications.aboutId, id), eq(notifications.kind, "session_reminder"));
  await tx.db.delete(notifications).where(or(eq(notifications.userId, id), quotesThem));

  await tx.db.delete(tokens).where(eq(tokens.userId, id));
  if (email) await tx.db.delete(signInCodes).where(eq(signInCodes.email, email));
  await tx.db
    .update(users)
    .set({
      email: null,
      displayName: FORMER_USER,
      searchName: "",
      avatarMediaId: null,
      skillLevel: null,
      pushTokens: [],
      deletedAt: tx.now,
    })
    .where(eq(users.id, id));
}
