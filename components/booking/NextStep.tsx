import { useNavigation } from "@react-navigation/native";
import { Button, OfflineNotice } from "@/components/ui";
import type { Action } from "@/domain/lifecycle/state";
import type { BookingDetail } from "@/domain/wire/bookings";
import { useSessionSteps } from "@/hooks/bookingActions";
import { AnswerButtons } from "./AnswerButtons";

const MAIN_ACTIONS: Action[] = ["accept", "start", "complete", "review"];

export const hasNextStep = ({ actions }: BookingDetail) =>
  actions.some((action) => MAIN_ACTIONS.includes(action));

/** The action that moves a booking on, pinned under its page. */
export function NextStep({ booking }: { booking: BookingDetail }) {
  const navigation = useNavigation();
  const { start, complete } = useSessionSteps(booking);
  const { id: bookingId, actions } = booking;
  return (
    <>
      <OfflineNotice to="update this booking" />
      {actions.includes("accept") && (
        <AnswerButtons booking={booking} awaiting={booking.seriesRequestedCount} />
      )}
      {actions.includes("start") && (
        <Button
          needsNetwork
          icon="play"
          label="Start"
          loading={start.isPending}
          onPress={start.mutate}
        />
      )}
      {actions.includes("complete") && (
        <Button needsNetwork icon="check" label="Complete" onPress={complete} />
      )}
      {actions.includes("review") && (
        <Button
          needsNetwork
          icon="star"
          label="Rate"
          onPress={() => navigation.navigate("Rate", { bookingId })}
        />
      )}
    </>
  );
}
