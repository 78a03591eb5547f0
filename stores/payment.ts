import { create } from "zustand";
import type { Booking } from "@/domain/wire/bookings";
import { api } from "@/services/api";
import { refetchTopics } from "@/services/queryClient";
import { userStorage } from "@/services/userStorage";
import { ApiError } from "@/utils/errors";
import { onSignOut, useSession } from "./session";

interface Attempt {
  holdId: string;
  cardToken: string;
}

/** The one payment whose result is not yet known. It outlives its screen, and a restart. */
export const usePayment = create<{ attempt: Attempt | null; slow: boolean }>(() => ({
  attempt: null,
  slow: false,
}));

const forget = () => usePayment.setState({ attempt: null, slow: false });
onSignOut(forget);

const SAVED_AS = "payment";
const FIRST_PAUSE_MS = 500;
const LONGEST_PAUSE_MS = 5000;

const storage = () => userStorage(useSession.getState().user?.id ?? "");
// Storage can be full or blocked, and the payment is then followed only until the app closes.
const ignore = () => null;

/** Any other failure is the server's word that nothing was charged. */
const leavesResultOpen = (error: unknown) =>
  !(error instanceof ApiError) ||
  error.status === 0 ||
  error.status === 429 ||
  error.status >= 500 ||
  error.code === "payment_pending";

/** The server gives the first result again for the same hold, so asking twice never pays twice. */
async function askUntilAnswered(attempt: Attempt): Promise<Booking[]> {
  const request = { params: { id: attempt.holdId }, body: { cardToken: attempt.cardToken } };
  for (let pause = FIRST_PAUSE_MS; usePayment.getState().attempt === attempt; pause *= 2) {
    try {
      return (await api("POST /bookings/:id/pay", request)).bookings;
    } catch (error) {
      if (!leavesResultOpen(error)) throw error;
      if (usePayment.getState().attempt === attempt) usePayment.setState({ slow: true });
      await new Promise((resume) => setTimeout(resume, Math.min(pause, LONGEST_PAUSE_MS)));
    }
  }
  throw new ApiError(401, "signed_out", "Sign in to see whether your payment went through.");
}

/** Gives the new bookings, or throws the refusal. It does not end without one or the other. */
export async function payForHold(attempt: Attempt): Promise<Booking[]> {
  const saved = storage();
  usePayment.setState({ attempt, slow: false });
  await saved.setItem(SAVED_AS, JSON.stringify(attempt)).catch(ignore);
  try {
    return await askUntilAnswered(attempt);
  } finally {
    if (usePayment.getState().attempt === attempt) {
      await saved.removeItem(SAVED_AS).catch(ignore);
      forget();
      void refetchTopics(["bookings", "slots"]);
    }
  }
}

/** Follows up a payment that was cut off when the app closed. Null if there is none. */
export async function resumePayment(): Promise<Booking[] | null> {
  const saved = await storage().getItem(SAVED_AS).catch(ignore);
  return saved && !usePayment.getState().attempt ? payForHold(JSON.parse(saved)) : null;
}
