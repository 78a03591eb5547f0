import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { appendFileSync } from "node:fs";
import { createServer } from "node:http";

/** An operator's module, as the tests play it: its books are in memory, and copied to LEDGER_FILE. */
export default async function makeProcessor() {
  const outcomes = new Map();
  const charges = new Map();
  const readyAccounts = new Set(["ready-account"]);

  // Visiting an account's page is all that its onboarding takes.
  const pages = createServer((req, res) => res.end(readyAccounts.add(req.url.slice(1)) && "Done"));
  await once(pages.listen(0, "127.0.0.1"), "listening");
  const pageUrl = (name) => `http://127.0.0.1:${pages.address().port}/${name}`;

  const moneyCall = (op, isAllowed, apply) => async (call) => {
    if (outcomes.has(call.key)) return outcomes.get(call.key);
    const charge = charges.get(call.authorizationId);
    const outcome = isAllowed(call, charge)
      ? { ok: true, reference: randomUUID() }
      : { ok: false, message: `The test bank refused to ${op}.` };
    outcomes.set(call.key, outcome);
    if (outcome.ok) {
      apply?.(call, charge, outcome.reference);
      const ledger = process.env.LEDGER_FILE;
      if (ledger) appendFileSync(ledger, `${op} ${call.amountCents}\n`);
    }
    return outcome;
  };

  return {
    listPaymentMethods: async () => [{ token: "good-card", label: "Test Bank card ending 1881" }],
    startAddingPaymentMethod: async () => ({ url: pageUrl("cards") }),
    authorize: moneyCall(
      "authorize",
      (call) => call.cardToken === "good-card",
      (call, _, reference) => charges.set(reference, { held: call.amountCents, taken: 0 }),
    ),
    capture: moneyCall(
      "capture",
      (call, charge) => call.amountCents <= charge?.held,
      (call, charge) => Object.assign(charge, { held: 0, taken: call.amountCents }),
    ),
    release: moneyCall(
      "release",
      (_, charge) => charge?.held > 0,
      (_, charge) => (charge.held = 0),
    ),
    refund: moneyCall(
      "refund",
      (call, charge) => call.amountCents <= charge?.taken,
      (call, charge) => (charge.taken -= call.amountCents),
    ),
    payout: moneyCall("payout", (call) => readyAccounts.has(call.accountId)),
    lookUp: async (key) => outcomes.get(key) ?? null,
    async startPayoutOnboarding({ accountId: known }) {
      const accountId = known ?? randomUUID();
      return { accountId, url: pageUrl(accountId) };
    },
    payoutsEnabled: async ({ accountId }) => readyAccounts.has(accountId),
  };
}
