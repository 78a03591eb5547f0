import { type Context, transact, type Tx } from "@/server/context";
import type { OperationRow } from "@/server/db/schema/payments";
import { decide, storeDecision } from "@/server/payments/operations";
import type { Outcome } from "@/server/payments/processor";
import { lockVendor } from "@/server/vendors/store";
import { concludePayment } from "./authorization";
import { type Locked, lockBooking } from "./lock";
import { apply, catchUp, saveBooking } from "./transition";

const LEDGER = {
  release: "releasedCents",
  refund: "refundedCents",
  payout: "paidOutCents",
} as const;

async function afterCapture(tx: Tx, locked: Locked, { state, amountCents }: OperationRow) {
  const occasion = { actor: "system", now: tx.now } as const;
  if (state === "refused") return apply(tx, locked, "capture_refused", occasion);
  const confirmed = await apply(tx, locked, "confirmed", occasion, {
    set: { capturedCents: amountCents },
  });
  // A booking confirmed inside its last two hours is reminded at once.
  return catchUp(tx, confirmed);
}

/** Takes a decision into our books, exactly once, and gives the calls that follow from it. */
async function record(tx: Tx, operation: OperationRow, outcome: Outcome): Promise<OperationRow[]> {
  const { kind, bookingId, vendorId, amountCents } = operation;
  // There is no booking yet for an authorisation, nor for the release that undoes one.
  const locked = kind === "authorize" ? undefined : await lockBooking(tx, bookingId);
  const vendor = locked?.vendor ?? (await lockVendor(tx, vendorId));
  const stored = await storeDecision(tx, operation, outcome);
  if (!stored) return [];
  if (kind === "authorize") return concludePayment(tx, vendor, stored);
  if (!locked) return [];
  if (kind === "capture") return (await afterCapture(tx, locked, stored)).operations;

  const { booking } = locked;
  const done = { event: `${kind}_done`, at: tx.now, by: "system" } as const;
  const changes = outcome.ok
    ? { [LEDGER[kind]]: amountCents, timeline: [...booking.timeline, done] }
    : {};
  await saveBooking(tx, booking, { ...booking, ...changes });
  return [];
}

/**
 * Makes ordered calls, with no transaction open, and records their outcomes. A call with no answer
 * stays undecided until a retry looks it up. Any number of callers may settle the same operation.
 */
export async function settle(
  ctx: Context,
  operations: OperationRow[],
  maybeSent = false,
): Promise<void> {
  const results = await Promise.allSettled(
    operations.map(async (operation) => {
      const outcome = await decide(ctx, operation, maybeSent);
      if (outcome) await settle(ctx, await transact(ctx, (tx) => record(tx, operation, outcome)));
    }),
  );
  // Only now, so that no sibling is still at work after the caller has moved on.
  for (const result of results) if (result.status === "rejected") throw result.reason;
}
