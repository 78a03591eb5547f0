import { and, asc, desc, eq, isNull, sql } from "drizzle-orm";
import { type Decision, DECISIONS, decisionsFor } from "@/domain/approval";
import { missingParts } from "@/domain/completeness";
import { iso } from "@/domain/time";
import type { Applicant } from "@/domain/wire/admin";
import { toPerson } from "@/server/auth/people";
import { endOpenRequests } from "@/server/bookings/departure";
import { settle } from "@/server/bookings/settle";
import { transact, type Tx } from "@/server/context";
import { only } from "@/server/db/database";
import { type UserRow, users } from "@/server/db/schema/users";
import { type VendorRow, vendors } from "@/server/db/schema/vendors";
import type { Call, Handlers } from "@/server/http/handler";
import { FROM_HIGHEST, FROM_LOWEST, readCursor, toPage } from "@/server/http/paging";
import { conflict, notFound } from "@/server/http/refusals";
import { notify } from "@/server/notifications/notify";
import { lockVendor, saveVendor } from "@/server/vendors/store";
import { record } from "./record";
import { isPerson } from "./search";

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

type DecisionCall = Call<"POST /admin/vendors/:id/accept">;

async function applyDecision(tx: Tx, decision: Decision, call: DecisionCall) {
  const { id } = call.params;
  const { reason } = call.body;
  const before = await lockVendor(tx, id);
  const user = only(await tx.db.select().from(users).where(eq(users.id, id)));
  if (user.deletedAt !== null) throw notFound("vendor");
  const approval = DECISIONS[decision].to;
  // A repeat, as after a lost reply, changes nothing and tells no one twice.
  if (before.approval === approval) return { user, vendor: before, releases: [] };
  if (!decisionsFor(before.approval).includes(decision)) {
    throw conflict("wrong_state", `You can't ${decision} a vendor who is ${before.approval}.`);
  }

  const rejectReason = approval === "accepted" ? null : reason;
  const vendor = await saveVendor(tx, before, { approval, rejectReason });
  const { action, title } = OUTCOMES[decision];
  await notify(tx, [{ userId: id, kind: "approval", refId: id, title, body: whatNext(vendor) }]);
  await record(tx, { adminId: call.caller.id, action, refId: id, subjectId: id, reason });
  const releases = approval === "suspended" ? await endOpenRequests(tx, "vendor", id) : [];
  return { user, vendor, releases };
}

const decide = (decision: Decision) => async (call: DecisionCall) => {
  const decided = await transact(call.ctx, (tx) => applyDecision(tx, decision, call));
  await settle(call.ctx, decided.releases);
  return toApplicant(decided);
};

export const vendorQueueHandlers: Handlers = {
  async "GET /admin/vendors"({ ctx, query: { approval, q, limit, cursor } }) {
    const [direction, beyond, first] =
      approval === "pending" ? [asc, sql`>`, FROM_LOWEST] : [desc, sql`<`, FROM_HIGHEST];
    const { key, id } = readCursor(cursor, first);
    const rows = await ctx.db
      .select({ user: users, vendor: vendors })
      .from(vendors)
      .innerJoin(users, and(eq(users.id, vendors.id), isNull(users.deletedAt)))
      .where(
        and(
          approval && eq(vendors.approval, approval),
          q ? isPerson(q) : undefined,
          sql`(${vendors.appliedAt}, ${vendors.id}) ${beyond} (${iso(key)}, ${id})`,
        ),
      )
      .orderBy(direction(vendors.appliedAt), direction(vendors.id))
      .limit(limit + 1);
    return toPage(
      rows,
      limit,
      ({ vendor }) => ({ key: vendor.appliedAt, id: vendor.id }),
      toApplicant,
    );
  },

  "POST /admin/vendors/:id/accept": decide("accept"),
  "POST /admin/vendors/:id/reject": decide("reject"),
  "POST /admin/vendors/:id/suspend": decide("suspend"),
  "POST /admin/vendors/:id/reinstate": decide("reinstate"),
};
