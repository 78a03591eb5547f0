import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { DAYS_AHEAD } from "@/domain/limits";
import type { OpenDay } from "@/domain/slots";
import { addDays, dateOf, type LocalDate, MINUTE } from "@/domain/time";
import type { Slots } from "@/domain/wire/browse";
import { api } from "@/services/api";
import { useServerNow } from "./clock";

export interface Openings {
  /** A row for every bookable date, from today on. */
  days: OpenDay[] | undefined;
  bufferMin: number;
  /** The days shown are another beach's or length's, until this one's arrive. */
  stale: boolean;
  error: Error | null;
  retry: () => void;
}

const inMilliseconds = ({ days, bufferMin }: Slots) => ({
  bufferMin,
  days: days.map(({ date, sunriseAt, sunsetAt, starts }) => ({
    date,
    sunriseAt: Date.parse(sunriseAt),
    sunsetAt: Date.parse(sunsetAt),
    starts: starts.map((start) => Date.parse(start)),
  })),
});

type Range = { from: LocalDate; to: LocalDate };

function useOpenings(key: unknown[], fetchSlots: (range: Range) => Promise<Slots>): Openings {
  const now = useServerNow(MINUTE);
  const from = dateOf(now);
  const query = useQuery({
    queryKey: ["slots", ...key, from],
    queryFn: () => fetchSlots({ from, to: addDays(from, DAYS_AHEAD) }),
    select: inMilliseconds,
    placeholderData: keepPreviousData,
    // Other people's bookings close starts, and no event tells this user of those.
    refetchInterval: MINUTE,
    // For the same reason, starts are forgotten as soon as no screen shows them.
    gcTime: 0,
  });
  return {
    days: query.data?.days.map((day) => ({ ...day, starts: day.starts.filter((at) => at > now) })),
    bufferMin: query.data?.bufferMin ?? 0,
    stale: query.isPlaceholderData,
    error: query.error,
    retry: () => void query.refetch(),
  };
}

export const useVendorOpenings = (id: string, beachId: string, durationMin: number) =>
  useOpenings(["vendor", id, beachId, durationMin], (range) =>
    api("GET /vendors/:id/slots", { params: { id }, query: { ...range, beachId, durationMin } }),
  );

/** The starts that a booking could move to. */
export const useMoveOpenings = (id: string) =>
  useOpenings(["move", id], (query) => api("GET /bookings/:id/slots", { params: { id }, query }));

/** The chosen date's row or, until a bookable date is chosen, the first with an opening. */
export const shownDay = (days: OpenDay[] | undefined, chosen: LocalDate | null | undefined) =>
  days?.find(({ date }) => date === chosen) ?? days?.find(({ starts }) => starts.length > 0);
