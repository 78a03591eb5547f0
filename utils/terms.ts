import { ANSWER_WITHIN, cancelsFree, FREE_CANCEL_BEFORE } from "@/domain/lifecycle/deadlines";
import { lateRefundCents } from "@/domain/lifecycle/settlement";
import { dollars } from "@/domain/money";
import { HOUR } from "@/domain/time";
import { whenLabel } from "@/domain/wording";

const NOTICE = `${FREE_CANCEL_BEFORE / HOUR} h`;

export interface Deal {
  instantBook: boolean;
  /** The first lesson's start, once one is chosen. */
  startAt: number | undefined;
  lessonCount: number;
  lessonTotalCents: number;
}

export function chargeTerms({ instantBook }: Deal) {
  return instantBook
    ? { title: "Instant book", message: "Confirmed and charged as soon as you pay." }
    : {
        title: "Charged only if accepted",
        message: `Until then the total is only held on your card. You'll know within ${ANSWER_WITHIN / HOUR} h.`,
      };
}

export function cancellationTerms(deal: Deal, now: number) {
  const { startAt, lessonCount, lessonTotalCents, instantBook } = deal;
  const half = dollars(lateRefundCents(lessonTotalCents));
  const series = lessonCount > 1;
  if (startAt !== undefined && !cancelsFree(startAt, now)) {
    const once = instantBook ? "" : " once it's accepted";
    return {
      late: true,
      title: `${series ? "The first lesson starts" : "Starts"} in under ${NOTICE}`,
      message: `If you cancel${once}, you get back half: ${half}.`,
    };
  }
  return {
    late: false,
    title:
      startAt === undefined || series
        ? `Free cancellation until ${NOTICE} before${series ? " each lesson" : ""}`
        : `Free cancellation until ${whenLabel(startAt - FREE_CANCEL_BEFORE)}`,
    message: `After that you get back half: ${half}${series ? " a lesson" : ""}.`,
  };
}
