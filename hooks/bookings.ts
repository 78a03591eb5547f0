import { useQueries, useQuery, type Query } from "@tanstack/react-query";
import { START_LEEWAY } from "@/domain/lifecycle/deadlines";
import type { Segment } from "@/domain/lifecycle/state";
import { MAX_PAGE_SIZE } from "@/domain/limits";
import { HOUR } from "@/domain/time";
import type { RouteInput } from "@/domain/wire";
import type { Booking, BookingDetail } from "@/domain/wire/bookings";
import { api } from "@/services/api";
import { queryClient } from "@/services/queryClient";
import { serverNow } from "@/services/serverClock";
import { usePagedQuery, useWrite } from "./query";

export const useBookings = (segment: Segment) =>
  usePagedQuery({
    queryKey: ["bookings", "list", segment],
    fetchPage: (cursor) => api("GET /bookings", { query: { segment, cursor } }),
    persist: true,
  });

/** A vendor's unanswered requests, however far down the Active list they lie. */
export const useRequests = (enabled: boolean) =>
  useQuery({
    queryKey: ["bookings", "requests"],
    queryFn: async () =>
      (await api("GET /bookings", { query: { status: "requested", limit: MAX_PAGE_SIZE } })).items,
    meta: { persist: true },
    enabled,
  });

const SECOND = 1000;
/** Our reading of the server's clock can be ahead by this much. */
const CLOCK_DOUBT = 2 * SECOND;

/** Buttons come and go with time alone, which no event announces. */
function untilActionsChange({ state }: Query<BookingDetail>): number | false {
  const booking = state.data;
  if (!booking) return false;
  if (booking.processing) return 2 * SECOND;
  const now = serverNow();
  const askedAt = now - (Date.now() - Math.max(state.dataUpdatedAt, state.errorUpdatedAt));
  const start = Date.parse(booking.startAt);
  const stated = [booking.endAt, booking.deadline?.at, booking.proposal?.startAt];
  const next = Math.min(
    ...[start - START_LEEWAY, start, start + START_LEEWAY]
      .concat(stated.flatMap((moment) => (moment ? Date.parse(moment) : [])))
      .filter((moment) => moment + CLOCK_DOUBT > askedAt),
  );
  return Math.min(HOUR, Math.max(SECOND, next - now));
}

const detailKey = (id: string) => ["bookings", "detail", id];

const bookingQuery = (id: string) => ({
  queryKey: detailKey(id),
  queryFn: () => api("GET /bookings/:id", { params: { id } }),
  meta: { persist: true },
});

export const useBooking = (id: string) =>
  useQuery<BookingDetail>({ ...bookingQuery(id), refetchInterval: untilActionsChange });

const SESSIONS_SAVED = 3;

/** Saves the next few bookings whole, so that a meeting point can be read with no signal. */
export function useSavedForTheBeach(active: Booking[]) {
  const soonest = active.filter(({ status }) => status !== "requested").slice(0, SESSIONS_SAVED);
  useQueries({ queries: soonest.map(({ id }) => bookingQuery(id)) });
}

/** A write whose reply is the booking as it now stands. */
export const useBookingWrite = <Input = void>(
  write: (input: Input) => Promise<BookingDetail>,
  { inlineError = false } = {},
) =>
  useWrite(write, {
    topics: ["bookings", "slots", "vendors"],
    inlineError,
    onSuccess: (booking) => queryClient.setQueryData(detailKey(booking.id), booking),
  });

export type EarningsSegment = NonNullable<
  NonNullable<RouteInput<"GET /vendors/me/earnings">["query"]>["segment"]
>;

export const useEarnings = (segment: EarningsSegment) =>
  usePagedQuery({
    queryKey: ["bookings", "earnings", segment],
    fetchPage: (cursor) => api("GET /vendors/me/earnings", { query: { segment, cursor } }),
    persist: true,
  });
