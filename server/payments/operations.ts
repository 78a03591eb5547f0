import { and, eq, inArray, lte, type SQLWrapper, sql } from "drizzle-orm";
import { HOUR, iso } from "@/domain/time";
import type { Context, Tx } from "@/server/context";
import { only, placeholders, prepared } from "@/server/db/database";
import { type OperationRow, paymentOperations as operations } from "@/server/db/schema/payments";
import { logProcessorError, withinTime } from "./patience";
import type { Outcome, PaymentProcessor } from "./processor";

// Longer than a call may take, so that a retry does not chase one that is still under way.
const FIRST_RETRY_AFTER = 30_000;
const LONGEST_RETRY_AFTER = HOUR;

export type Order = Pick<
  OperationRow,
  "bookingId" | "kind" | "surferId" | "vendorId" | "amountCents" | "target"
> & {
  holdId?: string;
};

const insert = prepared((db) =>
  db
    .insert(operations)
    .values({
      ...placeholders("bookingId", "kind", "holdId", "surferId", "vendorId"),
      ...placeholders("amountCents", "target", "createdAt", "dueAt"),
      state: "undecided",
    })
    .returning()
    .prepare("insert_operation"),
);

/** Commits the intent to move money. The call itself is made after the commit, by `settle`. */
export async function order(tx: Tx, orders: Order[]): Promise<OperationRow[]> {
  const times = { createdAt: tx.now, dueAt: tx.now + FIRST_RETRY_AFTER };
  const ordered = [];
  for (const one of orders) {
    ordered.push(only(await insert(tx.db).execute({ holdId: null, ...one, ...times })));
  }
  return ordered;
}

/** While this holds for a booking, its actions are refused and its timers wait. */
export const isUndecided = (bookingId: SQLWrapper) =>
  // Without the offset, the planner may read every operation once to save a look-up for each row.
  sql<boolean>`exists (select from payment_operations where booking_id = ${bookingId} and state = 'undecided' offset 0)`;

export const keyOf = ({
  kind,
  bookingId,
  refusals,
}: Pick<OperationRow, "kind" | "bookingId" | "refusals">) => `${kind}-${bookingId}-${refusals}`;

function send(processor: PaymentProcessor, operation: OperationRow): Promise<Outcome> {
  const { kind, bookingId, amountCents, target, surferId } = operation;
  const call = { key: keyOf(operation), bookingId, amountCents };
  if (kind === "authorize")
    return processor.authorize({ ...call, customerId: surferId, cardToken: target });
  if (kind === "payout") return processor.payout({ ...call, accountId: target });
  return processor[kind]({ ...call, authorizationId: target });
}

/** The processor's decision, or undefined if we still don't know it. */
export async function decide(ctx: Context, operation: OperationRow, maybeSent: boolean) {
  const { processor } = ctx;
  try {
    const known = maybeSent ? await withinTime(() => processor.lookUp(keyOf(operation))) : null;
    const outcome = known ?? (await withinTime(() => send(processor, operation)));
    // An operator's module is plain JavaScript, and a garbled answer must not pass for a refusal.
    const isDecision =
      outcome.ok === true ? typeof outcome.reference === "string" : outcome.ok === false;
    if (!isDecision) throw new TypeError("Not an outcome");
    return outcome;
  } catch (error) {
    logProcessorError(ctx, error, { kind: operation.kind, bookingId: operation.bookingId });
    return undefined;
  }
}

/** Money that is due to someone is never given up on. A refused charge is final. */
function changesFor({ kind, refusals }: OperationRow, outcome: Outcome): Partial<OperationRow> {
  if (outcome.ok) return { state: "succeeded", reference: outcome.reference, dueAt: null };
  const lastError = outcome.message || "The payment was refused.";
  return kind === "authorize" || kind === "capture"
    ? { state: "refused", lastError, dueAt: null }
    : { state: "owed", lastError, refusals: refusals + 1 };
}

const value = (name: string) => sql`${sql.placeholder(name)}`;
const updateUndecided = prepared((db) =>
  db
    .update(operations)
    .set({
      state: value("state"),
      reference: sql`coalesce(${value("reference")}, reference)`,
      lastError: sql`coalesce(${value("lastError")}, last_error)`,
      refusals: value("refusals"),
      dueAt: sql`case when ${value("staysDue")} then due_at end`,
    })
    .where(
      and(
        eq(operations.bookingId, value("bookingId")),
        eq(operations.kind, value("kind")),
        eq(operations.refusals, value("refusalsBefore")),
        eq(operations.state, "undecided"),
      ),
    )
    .returning()
    .prepare("store_decision"),
);

/** Stores a decision, and gives nothing if someone else stored it first. */
export async function storeDecision(tx: Tx, operation: OperationRow, outcome: Outcome) {
  const { bookingId, kind, refusals } = operation;
  const unchanged = { reference: null, lastError: null, refusals };
  const { dueAt, ...changes } = changesFor(operation, outcome);
  const [stored] = await updateUndecided(tx.db).execute({
    bookingId,
    kind,
    refusalsBefore: refusals,
    staysDue: dueAt !== null,
    ...unchanged,
    ...changes,
  });
  return stored;
}

/** Takes operations that are due. Pushing their next try back is both the lease and the back-off. */
export function claimDue({ db, clock }: Context, limit: number): Promise<OperationRow[]> {
  const now = clock.now();
  const { bookingId, kind, dueAt, retries } = operations;
  const due = db
    .select({ bookingId, kind })
    .from(operations)
    .where(lte(dueAt, now))
    .orderBy(dueAt)
    .limit(limit)
    .for("update", { skipLocked: true });
  const wait = sql`least(${FIRST_RETRY_AFTER} * power(2, least(${retries}, 20)), ${LONGEST_RETRY_AFTER})`;
  return db
    .update(operations)
    .set({
      state: "undecided",
      retries: sql`${retries} + 1`,
      dueAt: sql`${iso(now)}::timestamptz + ${wait} * interval '1 millisecond'`,
    })
    .where(inArray(sql`(${bookingId}, ${kind})`, due))
    .returning();
}

/** At start-up: a crash may have cut calls short, so look them up now rather than later. */
export async function recoverPayments({ db, clock }: Context) {
  await db
    .update(operations)
    .set({ dueAt: clock.now() })
    .where(sql`${operations.dueAt} is not null`);
}
