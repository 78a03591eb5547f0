import { expiredSignIns } from "@/server/auth/sweep";
import { bookingTimers, lapsedHolds, paymentRetries } from "@/server/bookings/timers";
import { videoConversions } from "@/server/media/conversion";
import { mediaSweep } from "@/server/media/sweep";
import type { DueWork } from "./runner";

export const dueWork: DueWork[] = [
  bookingTimers,
  paymentRetries,
  lapsedHolds,
  expiredSignIns,
  videoConversions,
  mediaSweep,
];
