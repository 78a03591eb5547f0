import { lockUser } from "@/server/auth/people";
import { endOpenRequests, hasUnfinishedBusiness, lockVendorsOf } from "@/server/bookings/departure";
import { settle } from "@/server/bookings/settle";
import { eraseChats } from "@/server/chat/erase";
import { transact, type Tx } from "@/server/context";
import { installation } from "@/server/db/schema/system";
import { done, type Handlers } from "@/server/http/handler";
import { conflict } from "@/server/http/refusals";
import { userRoom } from "@/server/live/sockets";
import { adminIds } from "@/server/notifications/notify";
import { lockVendor } from "@/server/vendors/store";
import { eraseSurfer, eraseUser, eraseVendor } from "./erase";

/** Gives the releases that are to be made after the commit. A refusal undoes everything. */
async function deleteAccount(tx: Tx, id: string, eraseReviews: boolean) {
  const user = await lockUser(tx, id);
  // Admins leave one at a time, so that the last two can't each count on the other.
  if (user.role === "admin") await tx.db.select().from(installation).for("update");
  const admins = await adminIds(tx.db);
  if (user.role === "admin" && admins.length === 1) {
    throw conflict("last_admin", "You are the only admin. Add another before you leave.");
  }

  const vendor = user.role === "vendor" ? await lockVendor(tx, id) : undefined;
  if (!vendor) await lockVendorsOf(tx, id);
  const releases = await endOpenRequests(tx, vendor ? "vendor" : "surfer", id);
  if (await hasUnfinishedBusiness(tx, id)) {
    throw conflict(
      "bookings_open",
      "You have a booking that is confirmed, in progress or being paid for. Finish or cancel it, then delete your account.",
    );
  }

  await eraseChats(tx, id);
  await (vendor ? eraseVendor(tx, vendor) : eraseSurfer(tx, id, eraseReviews));
  await eraseUser(tx, user);
  tx.changed(admins, "admin");
  return releases;
}

export const deletionHandlers: Handlers = {
  async "DELETE /me"({ ctx, caller, body }) {
    const releases = await transact(ctx, async (tx) => {
      // Told of a change, their apps would only ask for it with a token that has just ended.
      const changed: Tx["changed"] = (userIds, ...topics) =>
        tx.changed(
          userIds.filter((id) => id !== caller.id),
          ...topics,
        );
      return deleteAccount({ ...tx, changed }, caller.id, body.eraseReviews);
    });
    ctx.io.in(userRoom(caller.id)).disconnectSockets(true);
    await settle(ctx, releases);
    return done;
  },
};
