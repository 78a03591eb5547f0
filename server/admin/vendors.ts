import { eq } from "drizzle-orm";
import { type Decision, DECISIONS, decisionsFor } from "@/domain/approval";
import { missingParts } from "@/domain/completeness";
import { iso } from "@/domain/time";
import type { Applicant } from "@/domain/wire/admin";
import { toPerson } from "@/server/auth/people";
import { transact } from "@/server/context";
import { only } from "@/server/db/database";
import { type UserRow, users } from "@/server/db/schema/users";
import type { VendorRow } from "@/server/db/schema/vendors";
import type { Call, Handlers } from "@/server/http/handler";
import { conflict, notFound } from "@/server/http/refusals";
import { notify } from "@/server/notifications/notify";
import { lockVendor, saveVendor } from "@/server/vendors/store";
import { record } from "./record";

const OUTCOMES = {
  accept: { action: "vendor_accepted", title: "Your application was accepted" },
  reject: { action: "vendor_rejected", title: "Your application was not accepted" },
  suspend: { action: "vendor_suspended", title: "Your profile was suspended" },
  reinstate: { action: "vendor_reinstated", title: "Your profile was reinstated" },
} as const;

function whatNext({ approval, visible }: VendorRow) {
  if (approval === "rejected") return "Read the reason, edit your profile and apply again.";
  if (approval === "suspended") {
    return "Surfers can't find or book you. Confirmed sessions and earned payouts stand.";
  }
  return visible
    ? "Surfers can now find and book you."
    : "Finish your profile, and surfers can find and book you.";
}

function toApplicant({ user, vendor }: { user: UserRow; vendor: VendorRow }): Applicant {
  const { type, hourlyRateCents, approval, rejectReason, visible } = vendor;
  const missing = missingParts(vendor);
  return {
    ...toPerson(user),
    email: user.email ?? "",
    type,
    hourlyRateCents,
    approval,
    rejectReason,
    appliedAt: iso(vendor.appliedAt),
    complete: missing.length === 0,
    missing,
    visible,
  };
}

const decide =
  (decision: Decision) =>
  ({ ctx, caller, params: { id }, body: { reason } }: Call<"POST /admin/vendors/:id/accept">) =>
    transact(ctx, async (tx) => {
      const before = await lockVendor(tx, id);
      const user = only(await tx.db.select().from(users).where(eq(users.id, id)));
      if (user.deletedAt !== null) throw notFound("vendor");
      const approval = DECISIONS[decision].to;
      if (before.approval === approval) return toApplicant({ user, vendor: before });
      if (!decisionsFor(before.approval).includes(decision)) {
        throw conflict("wrong_state", `You can't ${decision} a vendor who is ${before.approval}.`);
      }
      const rejectReason = approval === "accepted" ? null : reason;
      const vendor = await saveVendor(tx, before, { approval, rejectReason });
      const { action, title } = OUTCOMES[decision];
      await notify(tx, [
        { userId: id, kind: "approval", refId: id, title, body: whatNext(vendor) },
      ]);
      await record(tx, { adminId: caller.id, action, refId: id, subjectId: id, reason });
      return toApplicant({ user, vendor });
    });

export const vendorQueueHandlers: Handlers = {
  "POST /admin/vendors/:id/accept": decide("accept"),
  "POST /admin/vendors/:id/reject": decide("reject"),
  "POST /admin/vendors/:id/suspend": decide("suspend"),
  "POST /admin/vendors/:id/reinstate": decide("reinstate"),
};
