import type { Booking } from "@/domain/wire/bookings";

export type ActiveRow =
  | { id: string; heading: string }
  | {
      id: string;
      booking: Booking;
      /** On the first unanswered lesson of a series: how many there are. Otherwise 1. */
      awaiting: number;
    };

export const plainRow = (booking: Booking): ActiveRow => ({ id: booking.id, booking, awaiting: 1 });

const needsAnswer = ({ actions }: Booking) =>
  actions.includes("accept") || actions.includes("reschedule/accept");

/** The Active list, with whatever waits on this person lifted to the top. */
export function activeRows(active: Booking[], requests: Booking[]): ActiveRow[] {
  const loaded = new Set(active.map(({ id }) => id));
  const waiting = [...active, ...requests.filter(({ id }) => !loaded.has(id))].filter(needsAnswer);
  const others = active.filter((booking) => !needsAnswer(booking)).map(plainRow);
  if (waiting.length === 0) return others;

  function waitingRow(booking: Booking): ActiveRow {
    const series = waiting.filter(
      ({ seriesId, status }) => seriesId && seriesId === booking.seriesId && status === "requested",
    );
    return { id: booking.id, booking, awaiting: series[0] === booking ? series.length : 1 };
  }

  return [
    { id: "waiting", heading: "Needs your answer" },
    ...waiting.map(waitingRow),
    ...(others.length > 0 ? [{ id: "others", heading: "Coming up" }, ...others] : []),
  ];
}
