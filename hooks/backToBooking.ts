import { StackActions, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/** Returns to a booking's page, or opens it in this screen's place if a link skipped it. */
export function useBackToBooking(bookingId: string) {
  const navigation = useNavigation();
  return useCallback(
    () => navigation.dispatch(StackActions.popTo("BookingDetail", { bookingId })),
    [navigation, bookingId],
  );
}
