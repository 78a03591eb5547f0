import { eventFor, mayEver, refundOnCancel } from "@/domain/lifecycle/machine";
import type { Action, BookingState } from "@/domain/lifecycle/state";
import { dollars } from "@/domain/money";
import type { Caller } from "@/server/auth/tokens";
import { type Context, transact, type Tx } from "@/server/context";
import { conflict, forbidden, notFound } from "@/server/http/refusals";
import { type Locked, lockBooking } from "./lock";
import { settle } from "./settle";
import { apply, catchUp } from "./transition";
import { roleIn } from "./view";

export interface ActOptions {
  reason?: string | null;
  expectedRefundCents?: number;
  newStartAt?: number;
  /** Runs in the same transaction, once the action is allowed and before it is applied. */
  alongside?: (tx: Tx, locked: Locked) => Promise<unknown>;
}

function whyNot(
  { status, reviewed, disputedAt, startAt, deliveredCount }: BookingState,
  action: Action,
  now: number,
) {
  if (action === "review" && reviewed) return "You have already rated this session.";
  if (action === "dispute" && disputedAt !== null) return "This session has already been disputed.";
  if (action === "dispute" && status === "completed")
    return "The 72 hours for a dispute have passed.";
  if (action === "media" && ["in_progress", "completed"].includes(status)) {
    return "Only photographers and videographers deliver media.";
  }
  if (action === "media/withdraw") {
    if (deliveredCount === 0) return "This booking has no delivered files.";
    if (disputedAt !== null) return "Files can't be withdrawn once a session has been disputed.";
    if (status === "completed")
      return "Files can be withdrawn only in the 48 hours after a session is completed.";
  }
  if (status === "confirmed" || status === "in_progress") {
    if (action === "complete") return "It's too early to complete this session.";
    if (action === "cancel" || action === "reschedule") return "This session has already begun.";
  }
  if (status === "confirmed") {
    if (action === "start") return "A session can be started within 15 minutes of its start time.";
    if (action === "dispute") return "A no-show can be reported from 15 minutes after the start.";
    if (action.startsWith("reschedule/") && now < startAt)
      return "That proposal is no longer open.";
  }
  return `That can't be done now: this booking is ${status.replace("_", " ")}.`;
}

/** Takes a person's action on a booking, if the transition table allows it now. */
export async function act(
  ctx: Context,
  caller: Caller,
  bookingId: string,
  action: Action,
  options: ActOptions = {},
) {
  const { reason, expectedRefundCents, newStartAt, alongside } = options;
  const operations = await transact(ctx, async (tx) => {
    const locked = await lockBooking(tx, bookingId);
    const actor = locked && roleIn(locked.booking, caller);
    if (!locked || !actor) throw notFound("booking");
    if (!mayEver(actor, action)) throw forbidden(`That is not for the ${actor} to do.`);
    if (locked.processing) {
      throw conflict(
        "payment_pending",
        "A payment for this booking is still going through. Try again shortly.",
      );
    }

    const current = await catchUp(tx, locked);
    const occasion = { actor, now: tx.now, vendorAtFault: locked.vendorAtFault, newStartAt };
    const event = eventFor(current.booking, action, occasion);
    if (!event) throw conflict("wrong_state", whyNot(current.booking, action, tx.now));
    const refund = refundOnCancel(current.booking, occasion) ?? 0;
    if (expectedRefundCents !== undefined && expectedRefundCents !== refund) {
      throw conflict(
        "refund_changed",
        `The refund is now ${dollars(refund)}. Nothing was cancelled.`,
      );
    }

    await alongside?.(tx, current);
    const set = reason ? { [action === "dispute" ? "disputeReason" : "reason"]: reason } : {};
    const applied = await apply(tx, current, event, occasion, { set });
    // An action can make a timer due: a move to within two hours, or a dispute dismissed late.
    const following = applied.operations.length > 0 ? applied : await catchUp(tx, applied);
    return [...current.operations, ...following.operations];
  });
  await settle(ctx, operations);
}
