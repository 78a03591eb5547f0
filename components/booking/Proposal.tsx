import { View } from "react-native";
import { Button, Card, Icon, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { dollars } from "@/domain/money";
import { dateOf } from "@/domain/time";
import type { BookingDetail } from "@/domain/wire/bookings";
import { whenLabel } from "@/domain/wording";
import { useProposalAnswers } from "@/hooks/bookingActions";
import { useConditions } from "@/hooks/conditions";
import { useMe } from "@/hooks/session";
import { makeStyles } from "@/hooks/theme";
import { sessionLabel } from "@/utils/sessionWords";
import { tideLabel } from "@/utils/tides";

interface Props {
  booking: BookingDetail;
  proposal: NonNullable<BookingDetail["proposal"]>;
}

/** An open proposal to move the session, with the answers that this viewer can give. */
export function Proposal({ booking, proposal: { startAt, by } }: Props) {
  const styles = useStyles();
  const { role } = useMe();
  const { accept, decline, withdraw } = useProposalAnswers(booking.id);
  const conditions = useConditions(booking.beachId, dateOf(Date.parse(startAt))).data;
  const tide = conditions && tideLabel(conditions, Date.parse(startAt));
  const { actions, durationMin, totalCents } = booking;

  return (
    <Card testID="proposal" style={styles.card}>
      <View style={styles.title}>
        <Icon name="repeat" size={16} color="goldText" />
        <Text variant="captionStrong" color="goldText" style={styles.grow}>
          {by === role ? "You" : booking[by].displayName} proposed a new time
        </Text>
      </View>
      <View>
        <Text variant="bodyStrong">{sessionLabel({ startAt, durationMin })}</Text>
        <Text variant="caption" color="muted">
          Instead of {whenLabel(booking.startAt)}
        </Text>
        <Text variant="caption" color="muted">
          {tide ? `Tide ${tide}. ` : ""}Same beach and price.
        </Text>
      </View>
      <Text variant="caption" style={styles.terms}>
        The original time stands until this is accepted.
        {by === "vendor" &&
          ` Meanwhile ${role === "surfer" ? "you" : "the surfer"} can cancel and get the full ${dollars(totalCents)} back.`}
      </Text>
      {actions.includes("reschedule/accept") && (
        <Button
          needsNetwork
          label="Accept new time"
          loading={accept.isPending}
          disabled={decline.isPending}
          onPress={() => accept.mutate(startAt)}
        />
      )}
      {actions.includes("reschedule/decline") && (
        <Button
          needsNetwork
          variant="secondary"
          label="Keep original time"
          loading={decline.isPending}
          disabled={accept.isPending}
          onPress={decline.mutate}
        />
      )}
      {actions.includes("reschedule/withdraw") && (
        <Button
          needsNetwork
          variant="secondary"
          label="Withdraw proposal"
          loading={withdraw.isPending}
          onPress={withdraw.mutate}
        />
      )}
    </Card>
  );
}

const useStyles = makeStyles((palette) => ({
  card: { borderWidth: 1.5, borderColor: palette.gold },
  title: { flexDirection: "row", alignItems: "center", gap: space.sm },
  terms: { marginBottom: space.xs },
  grow: { flex: 1 },
}));
