import { LATE_ANSWER } from "@/domain/lifecycle/deadlines";
import { HOLD_MIN } from "@/domain/limits";
import { MINUTE } from "@/domain/time";
import type { Booking } from "@/domain/wire/bookings";
import { ApiError } from "@/utils/errors";
import { api } from "./api";
import { serverNow } from "./serverClock";

export interface Attempt {
  holdId: string;
  cardToken: string;
  /** When the hold ends. Version 0.1.0 did not save it. */
  expiresAt?: number;
}

/** Covers a reply's time on the way, and a booking that was being written as the time ran out. */
const SLACK = MINUTE;

const notTaken = () => new ApiError(409, "payment_not_taken", "The payment didn't go through.");

/** Any other failure is the server's word that nothing was charged. */
const leavesResultOpen = (error: unknown) =>
  !(error instanceof ApiError) ||
  error.status === 0 ||
  error.status === 429 ||
  error.status >= 500 ||
  error.code === "payment_pending";

/**
 * Gives the first booking, or throws the refusal, or gives null while the result is unknown. The
 * server repeats its first result for the same hold, so asking twice never pays twice.
 */
export async function sendPayment({ holdId: id, cardToken }: Attempt): Promise<Booking | null> {
  try {
    const { bookings } = await api("POST /bookings/:id/pay", {
      params: { id },
      body: { cardToken },
    });
    return bookings[0] ?? null;
  } catch (error) {
    if (leavesResultOpen(error)) return null;
    throw error;
  }
}

/** Finds the same result without the route that pays, for when that one keeps failing. */
export async function tracePayment(attempt: Attempt): Promise<Booking | null> {
  const request = { params: { id: attempt.holdId } };
  // Only a hold whose payment never began is released, and it can't be paid afterwards.
  const hold = await api("DELETE /bookings/:id/hold", request).catch(() => null);
  if (hold?.released) throw notTaken();

  try {
    // A paid hold's first booking has the hold's id.
    return await api("GET /bookings/:id", request);
  } catch (error) {
    if (!(error instanceof ApiError && error.status === 404)) return null;
    attempt.expiresAt ??= serverNow() + HOLD_MIN * MINUTE;
    if (serverNow() > attempt.expiresAt + LATE_ANSWER + SLACK) throw notTaken();
    return null;
  }
}
