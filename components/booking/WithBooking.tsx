import type { ReactNode } from "react";
import { NotLoaded } from "@/components/ui";
import type { BookingDetail } from "@/domain/wire/bookings";
import { useBooking } from "@/hooks/bookings";

interface Props {
  id: string;
  children: (booking: BookingDetail, refresh: () => Promise<unknown>) => ReactNode;
}

/** Draws a booking's screen once it is known, and the loading and failed states until then. */
export function WithBooking({ id, children }: Props) {
  const { data, error, refetch } = useBooking(id);
  return data ? (
    children(data, refetch)
  ) : (
    <NotLoaded subject="Booking" error={error} onRetry={refetch} />
  );
}
