import { MAX_RATE_CENTS } from "./limits";

export const FEE_PERCENT = 10;

export interface Quote {
  priceCents: number;
  feeCents: number;
  totalCents: number;
}

const divideHalfUp = (dividend: number, divisor: number) =>
  Math.floor((2 * dividend + divisor) / (2 * divisor));

export const totalOf = (amounts: { priceCents: number; feeCents: number }) =>
  amounts.priceCents + amounts.feeCents;

/** Each lesson is rounded alone, because each is charged and refunded alone. */
export function quote(hourlyRateCents: number, durationMin: number, lessons = 1): Quote {
  const price = divideHalfUp(hourlyRateCents * durationMin, 60);
  const fee = divideHalfUp(price * FEE_PERCENT, 100);
  return {
    priceCents: price * lessons,
    feeCents: fee * lessons,
    totalCents: (price + fee) * lessons,
  };
}

export const rateWithFee = (hourlyRateCents: number) => quote(hourlyRateCents, 60).totalCents;

/** `$1,200.00` */
export function dollars(cents: number): string {
  const whole = String(Math.floor(cents / 100)).replace(/\B(?=(\d{3})+$)/g, ",");
  return `$${whole}.${String(cents % 100).padStart(2, "0")}`;
}

/** `$80`, or `$79.99` where the cents matter. */
export const shortDollars = (cents: number) => dollars(cents).replace(/\.00$/, "");

/** Reads `80`, `$80`, `79.99`, `79,99` and `1,200` as cents. Anything else gives undefined. */
export function parseDollars(typed: string): number | undefined {
  const bare = typed.trim().replace(/^\$\s*|\s*\$$/, "");
  const parts = /^(\d+|[1-9]\d{0,2}(?:,\d{3})+)(?:[.,](\d{0,2}))?$/.exec(bare);
  if (!parts?.[1]) return undefined;
  return Number(parts[1].replace(/,/g, "")) * 100 + Number((parts[2] ?? "").padEnd(2, "0"));
}

export function rateProblem(cents: number | undefined): string | undefined {
  if (cents === undefined || cents < 0) return "Enter an amount in dollars, like 80 or 79.99.";
  if (cents > MAX_RATE_CENTS)
    return `The rate can be up to ${shortDollars(MAX_RATE_CENTS)} an hour.`;
  return undefined;
}
