import { onlineManager } from "@tanstack/react-query";
import { create } from "zustand";
import type { Booking } from "@/domain/wire/bookings";
import { type Attempt, sendPayment, tracePayment } from "@/services/paymentResult";
import { refetchTopics } from "@/services/queryClient";
import { userStorage } from "@/services/userStorage";
import { ApiError, errorMessage } from "@/utils/errors";
import { onSignOut, useSession } from "./session";

interface Payment {
  attempt: Attempt | null;
  /** `slow` after one try without a result, and `stalled` when tracing it found none either. */
  delay: "none" | "slow" | "stalled";
  /** Ends the pause before the next try. Null while a try is under way. */
  checkNow: (() => void) | null;
}

const idle: Payment = { attempt: null, delay: "none", checkNow: null };

/** The one payment whose result is not yet known. It outlives its screen, and a restart. */
export const usePayment = create<Payment>(() => idle);

function forget() {
  usePayment.getState().checkNow?.();
  usePayment.setState(idle);
}

onSignOut(forget);
onlineManager.subscribe((online) => online && usePayment.getState().checkNow?.());

const SAVED_AS = "payment";
const TRIES_BEFORE_TRACING = 3;
const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 20_000;

const storage = () => userStorage(useSession.getState().user?.id ?? "");
// Storage can be full or blocked, and the payment is then followed only until the app closes.
const ignore = () => null;
const isCurrent = (attempt: Attempt) => usePayment.getState().attempt === attempt;

const pause = (ms: number, delay: Payment["delay"]) =>
  new Promise<void>((resume) => {
    const timer = setTimeout(checkNow, ms);
    function checkNow() {
      clearTimeout(timer);
      usePayment.setState({ checkNow: null });
      resume();
    }
    usePayment.setState({ delay, checkNow });
  });

async function askUntilKnown(attempt: Attempt): Promise<Booking> {
  for (let tries = 1; isCurrent(attempt); tries++) {
    const tracing = tries >= TRIES_BEFORE_TRACING;
    const booking = (await sendPayment(attempt)) ?? (tracing && (await tracePayment(attempt)));
    if (booking) return booking;
    const ms = Math.min(FIRST_PAUSE_MS * 2 ** (tries - 1), LONGEST_PAUSE_MS);
    if (isCurrent(attempt)) await pause(ms, tracing ? "stalled" : "slow");
  }
  throw new ApiError(401, "signed_out", "You were signed out.");
}

/** Gives the first new booking, or throws the refusal. It does not end without one or the other. */
export async function payForHold(attempt: Attempt): Promise<Booking> {
  const saved = storage();
  usePayment.setState({ ...idle, attempt });
  await saved.setItem(SAVED_AS, JSON.stringify(attempt)).catch(ignore);
  try {
    return await askUntilKnown(attempt);
  } finally {
    if (isCurrent(attempt)) {
      await saved.removeItem(SAVED_AS).catch(ignore);
      forget();
      void refetchTopics(["bookings", "slots"]);
    }
  }
}

/** Follows up a payment that was cut off when the app closed. Null if there is none. */
export async function resumePayment(): Promise<Booking | null> {
  const saved = await storage().getItem(SAVED_AS).catch(ignore);
  return saved && !usePayment.getState().attempt ? payForHold(JSON.parse(saved)) : null;
}

/** Signing out is the one end to a payment that leaves its result unknown. */
export const wasSignedOut = (error: unknown) => error instanceof ApiError && error.status === 401;

/** How a payment failed, for someone who is no longer looking at its sheet. */
export const paymentFailure = (error: unknown) =>
  wasSignedOut(error)
    ? "Sign in to see under Active whether your payment went through."
    : `Your session wasn't booked. ${errorMessage(error)}`;
