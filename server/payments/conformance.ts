import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import type { Outcome, PaymentProcessor } from "./processor";

/** What the suite needs to exist at the processor, in its test environment. */
export interface TestAccounts {
  customerId: string;
  cardToken: string;
  declinedCardToken: string;
  payoutAccountId: string;
}

const TOTAL = 13_200;
const returnUrl = "https://example.com/payments/return";

function succeeded(outcome: Outcome) {
  assert(outcome.ok, `It was refused: ${outcome.ok || outcome.message}`);
  return outcome.reference;
}
const refused = (outcome: Outcome) => assert(!outcome.ok, "It succeeded, and must be refused.");
const same = (one: Outcome | null, other: Outcome) =>
  assert.deepEqual(one, other, "One key gave two different outcomes.");

/** The promises that Lineup's handling of money rests on, each as a check that throws if broken. */
function checksOf(processor: PaymentProcessor, accounts: TestAccounts) {
  const { customerId, cardToken, declinedCardToken, payoutAccountId: accountId } = accounts;
  const newCall = () => ({ key: randomUUID(), bookingId: randomUUID(), amountCents: TOTAL });
  const newCharge = () => ({ ...newCall(), customerId, cardToken });

  /** Gives a maker of calls on one new authorisation, each with a key of its own. */
  async function authorized() {
    const charge = newCharge();
    const authorizationId = succeeded(await processor.authorize(charge));
    const { bookingId } = charge;
    return (amountCents = TOTAL) => ({
      key: randomUUID(),
      bookingId,
      authorizationId,
      amountCents,
    });
  }

  async function captured() {
    const next = await authorized();
    succeeded(await processor.capture(next()));
    return next;
  }

  async function actsOnce<Call extends { key: string }>(
    method: (call: Call) => Promise<Outcome>,
    call: Call,
  ) {
    const first = await method.call(processor, call);
    same(await method.call(processor, call), first);
    same(await processor.lookUp(call.key), first);
    return first;
  }

  return {
    "lists the customer's card": async () => {
      const methods = await processor.listPaymentMethods({ customerId });
      assert(
        methods.some(({ token }) => token === cardToken),
        "The card's token is not listed.",
      );
    },
    "answers for a customer that it has never seen": async () => {
      const newcomer = { customerId: randomUUID(), returnUrl };
      await processor.listPaymentMethods(newcomer);
      await processor.startAddingPaymentMethod(newcomer);
    },
    "looks up an unused key as null": async () =>
      assert.equal(await processor.lookUp(randomUUID()), null),
    "authorises once for a repeated key": async () =>
      succeeded(await actsOnce(processor.authorize, newCharge())),
    "authorises once for a key sent twice at the same moment": async () => {
      const charge = newCharge();
      const replies = await Promise.allSettled([1, 2].map(() => processor.authorize(charge)));
      const settled = await processor.authorize(charge);
      succeeded(settled);
      for (const reply of replies) if (reply.status === "fulfilled") same(reply.value, settled);
    },
    "keeps different keys apart": async () =>
      assert.notEqual(
        (await authorized())().authorizationId,
        (await authorized())().authorizationId,
      ),
    "refuses a declined card without throwing, and remembers it": async () =>
      refused(
        await actsOnce(processor.authorize, { ...newCharge(), cardToken: declinedCardToken }),
      ),
    "captures once": async () => {
      const next = await authorized();
      succeeded(await actsOnce(processor.capture, next()));
      refused(await processor.capture(next()));
    },
    "captures no more than was authorised": async () =>
      refused(await processor.capture((await authorized())(TOTAL + 1))),
    "captures nothing after a release": async () => {
      const next = await authorized();
      succeeded(await actsOnce(processor.release, next()));
      refused(await processor.capture(next()));
    },
    "releases nothing after a capture": async () =>
      refused(await processor.release((await captured())())),
    "refunds nothing before a capture": async () =>
      refused(await processor.refund((await authorized())())),
    "refunds a part once, and never more than was captured": async () => {
      const next = await captured();
      succeeded(await actsOnce(processor.refund, next(TOTAL / 2)));
      refused(await processor.refund(next(TOTAL / 2 + 1)));
      succeeded(await processor.refund(next(TOTAL / 2)));
    },
    "pays out once for a repeated key": async () => {
      assert(await processor.payoutsEnabled({ accountId }), "The account has no payouts enabled.");
      const { bookingId } = (await captured())();
      const payout = { ...newCall(), bookingId, amountCents: 12_000, accountId };
      succeeded(await actsOnce(processor.payout, payout));
    },
    "keeps a vendor's account, and pays it nothing until it is set up": async () => {
      const visit = { vendorId: randomUUID(), returnUrl };
      const { accountId: id } = await processor.startPayoutOnboarding({
        ...visit,
        accountId: null,
      });
      const again = await processor.startPayoutOnboarding({ ...visit, accountId: id });
      assert.equal(again.accountId, id, "A second visit made another account.");
      assert(!(await processor.payoutsEnabled({ accountId: id })), "Payouts are enabled already.");
      refused(await processor.payout({ ...newCall(), accountId: id }));
    },
  };
}

/** Yields each check's name in turn, with its `problem` if it failed. */
export async function* runConformance(processor: PaymentProcessor, accounts: TestAccounts) {
  for (const [name, check] of Object.entries(checksOf(processor, accounts))) {
    try {
      await check();
      yield { name };
    } catch (error) {
      yield { name, problem: error instanceof Error ? error.message : String(error) };
    }
  }
}
