import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui";
import { space } from "@/constants/theme";
import type { Booking } from "@/domain/wire/bookings";
import { useAnswers } from "@/hooks/bookingActions";
import { isStrayTap } from "@/utils/doubleTap";

interface Props {
  booking: Booking;
  /** Lessons of its series that await an answer. Above one, they can be accepted together. */
  awaiting: number;
  compact?: boolean;
}

export function AnswerButtons({ booking, awaiting, compact }: Props) {
  const { accept, acceptSeries, decline } = useAnswers(booking);
  const together = awaiting > 1;
  // An accepted card leaves the list, and the next request slides under the finger.
  const unlessStray = (answer: () => void) => () => isStrayTap(booking.id) || answer();
  return (
    <>
      <View style={styles.pair}>
        <Button
          needsNetwork
          compact={compact}
          variant="secondary"
          label="Decline"
          disabled={accept.isPending || acceptSeries.isPending}
          onPress={decline}
          style={styles.half}
        />
        <Button
          needsNetwork
          compact={compact}
          variant={together ? "secondary" : "primary"}
          label="Accept"
          loading={accept.isPending}
          disabled={acceptSeries.isPending}
          onPress={unlessStray(accept.mutate)}
          style={styles.half}
        />
      </View>
      {together && (
        <Button
          needsNetwork
          compact={compact}
          label={`Accept all ${awaiting} lessons`}
          loading={acceptSeries.isPending}
          disabled={accept.isPending}
          onPress={unlessStray(acceptSeries.mutate)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: space.sm },
  half: { flex: 1 },
});
