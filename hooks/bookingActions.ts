import { SETTLE_AFTER } from "@/domain/lifecycle/deadlines";
import { MAX_LENGTH } from "@/domain/limits";
import { dollars } from "@/domain/money";
import { dateOf, HOUR } from "@/domain/time";
import type { Booking, BookingDetail } from "@/domain/wire/bookings";
import { counted } from "@/domain/wording";
import { api } from "@/services/api";
import { offerCalendarFile } from "@/services/calendarFile";
import { confirm, promptReason } from "@/stores/dialog";
import { toast } from "@/stores/toast";
import { useBookingWrite } from "./bookings";
import { useWrite } from "./query";

const UNCHARGEABLE = "The card could not be charged, so";

function reportAcceptance(bookings: Booking[]) {
  const declined = bookings.filter(({ status }) => status === "declined").length;
  if (declined > 0) {
    const subject = bookings.length === 1 ? "the request" : counted(declined, "lesson");
    toast(`${UNCHARGEABLE} ${subject} had to be declined.`, "error");
  } else if (bookings.some(({ status }) => status === "requested")) {
    toast("Accepted. It will be confirmed when the payment clears.", "info");
  } else {
    toast(bookings.length > 1 ? `${bookings.length} lessons confirmed` : "Session confirmed");
  }
}

/** A write that a dialog runs, and whose failure that dialog shows. */
const useInDialog = () =>
  useBookingWrite((send: () => Promise<BookingDetail>) => send(), { inlineError: true })
    .mutateAsync;

/** A vendor's answers to a request. */
export function useAnswers({ id, surfer }: Booking) {
  const params = { id };
  const inDialog = useInDialog();
  return {
    accept: useBookingWrite(async () => {
      const booking = await api("POST /bookings/:id/accept", { params, body: {} });
      reportAcceptance([booking]);
      return booking;
    }),
    acceptSeries: useWrite(() => api("POST /bookings/:id/accept-series", { params }), {
      topics: ["bookings"],
      onSuccess: ({ bookings }) => reportAcceptance(bookings),
    }),
    decline: () =>
      promptReason({
        title: "Decline this request?",
        message: `${surfer.displayName} won't be charged, and the time opens up again.`,
        label: "Reason (optional)",
        optional: true,
        maxLength: MAX_LENGTH.reason,
        confirmLabel: "Decline request",
        cancelLabel: "Not now",
        destructive: true,
        action: (reason) =>
          inDialog(() => api("POST /bookings/:id/decline", { params, body: { reason } })),
      }),
  };
}

export function useSessionSteps({ id, surfer, priceCents }: Booking) {
  const request = { params: { id }, body: {} };
  const inDialog = useInDialog();
  return {
    start: useBookingWrite(() => api("POST /bookings/:id/start", request)),
    complete: () =>
      confirm({
        title: "Complete this session?",
        message: `${surfer.displayName} is asked to rate it, and your ${dollars(priceCents)} is paid out ${SETTLE_AFTER / HOUR} h later.`,
        confirmLabel: "Complete session",
        cancelLabel: "Not yet",
        action: () => inDialog(() => api("POST /bookings/:id/complete", request)),
      }),
  };
}

export function useDispute({ id, status, vendor, totalCents }: Booking) {
  const inDialog = useInDialog();
  const noShow = status === "confirmed";
  const label = noShow ? "Vendor didn't show" : "Dispute this session";
  const open = () =>
    promptReason({
      title: label,
      message: `The payout to ${vendor.displayName} is held while Lineup looks into it. If we agree, you get ${dollars(totalCents)} back. You can do this once.`,
      label: "What happened?",
      placeholder: noShow ? "Where you waited, and for how long" : undefined,
      maxLength: MAX_LENGTH.reason,
      confirmLabel: "Send to Lineup",
      cancelLabel: "Not now",
      action: (reason) =>
        inDialog(() => api("POST /bookings/:id/dispute", { params: { id }, body: { reason } })),
    });
  return { label, open };
}

export const useCancel = (id: string) =>
  useBookingWrite(
    (body: { reason: string; expectedRefundCents: number }) =>
      api("POST /bookings/:id/cancel", { params: { id }, body }),
    { inlineError: true },
  );

export const useReview = (id: string) =>
  useBookingWrite(
    (body: { stars: number; comment: string }) =>
      api("POST /bookings/:id/review", { params: { id }, body }),
    { inlineError: true },
  );

export const useProposeMove = (id: string) =>
  useBookingWrite(
    (startAt: string) =>
      api("POST /bookings/:id/reschedule", { params: { id }, body: { startAt } }),
    { inlineError: true },
  );

export function useProposalAnswers(id: string) {
  const params = { id };
  return {
    /** Names the start that was shown, in case the other side has since proposed another. */
    accept: useBookingWrite((startAt: string) =>
      api("POST /bookings/:id/reschedule/accept", { params, body: { startAt } }),
    ),
    decline: useBookingWrite(() =>
      api("POST /bookings/:id/reschedule/decline", { params, body: {} }),
    ),
    withdraw: useBookingWrite(() =>
      api("POST /bookings/:id/reschedule/withdraw", { params, body: {} }),
    ),
  };
}

export const useAddToCalendar = ({ id, startAt }: Booking) =>
  useWrite(async () => {
    const event = await api("GET /bookings/:id/calendar.ics", { params: { id } });
    await offerCalendarFile(`lineup-${dateOf(Date.parse(startAt))}.ics`, event);
  });
