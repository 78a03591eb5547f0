import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { EmptyState, ErrorState, Page, SkeletonRows } from "@/components/ui";
import type { BookingDetail } from "@/domain/wire/bookings";
import { useBooking } from "@/hooks/bookings";
import { isNotFound } from "@/utils/errors";

interface Props {
  id: string;
  children: (booking: BookingDetail, refresh: () => Promise<unknown>) => ReactNode;
}

/** Draws a booking's screen once it is known, and the loading and failed states until then. */
export function WithBooking({ id, children }: Props) {
  const navigation = useNavigation();
  const { data, error, refetch } = useBooking(id);
  if (data) return children(data, refetch);

  return (
    <Page>
      {isNotFound(error) ? (
        <EmptyState
          icon="search"
          title="Booking not found"
          message="It may belong to another account."
          action={{ label: "Go back", onPress: navigation.goBack }}
        />
      ) : error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <SkeletonRows />
      )}
    </Page>
  );
}
