/** The processor's decision. `message` is shown to the person whose card it is. */
export type Outcome = { ok: true; reference: string } | { ok: false; message: string };

export interface MoneyCall {
  /** The idempotency key. A repeated key acts once and returns its first outcome. */
  key: string;
  bookingId: string;
  /** US cents. */
  amountCents: number;
}

export interface AuthorizationCall extends MoneyCall {
  /** The `reference` that `authorize` returned. */
  authorizationId: string;
}

/**
 * All that Lineup asks of a card processor. A money call resolves only with a final decision.
 * When the result is unknown it must throw, and Lineup then looks the key up.
 */
export interface PaymentProcessor {
  listPaymentMethods(call: { customerId: string }): Promise<{ token: string; label: string }[]>;
  /** A hosted page that takes a card, so that its number never reaches Lineup. */
  startAddingPaymentMethod(call: {
    customerId: string;
    returnUrl: string;
  }): Promise<{ url: string }>;

  authorize(call: MoneyCall & { customerId: string; cardToken: string }): Promise<Outcome>;
  capture(call: AuthorizationCall): Promise<Outcome>;
  /** Releasing an authorisation that has lapsed succeeds. */
  release(call: AuthorizationCall): Promise<Outcome>;
  refund(call: AuthorizationCall): Promise<Outcome>;
  payout(call: MoneyCall & { accountId: string }): Promise<Outcome>;
  /** The outcome of the call with this key, or null if the processor never acted on it. */
  lookUp(key: string): Promise<Outcome | null>;

  /** A hosted page that sets up payouts. `accountId` is null the first time. */
  startPayoutOnboarding(call: {
    vendorId: string;
    accountId: string | null;
    returnUrl: string;
  }): Promise<{ accountId: string; url: string }>;
  payoutsEnabled(call: { accountId: string }): Promise<boolean>;
}
