import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Icon, Tap, Text } from "@/components/ui";
import { radius, space } from "@/constants/theme";
import type { Booking } from "@/domain/wire/bookings";
import { timeLabel, whenLabel } from "@/domain/wording";
import { useServerNow } from "@/hooks/clock";
import { useMe } from "@/hooks/session";
import { makeStyles, usePalette } from "@/hooks/theme";
import { peerOf, timeLeftLabel } from "@/utils/sessionWords";

const SWELLS = [
  "M0 120C70 120 96 34 150 30s60 22 90 14V120H0Z",
  "M0 120C90 120 120 72 168 68s48 16 72 12V120Z",
];

/** The gold card for the next confirmed session. Draws nothing if there is none. */
export function Countdown({ bookings }: { bookings: Booking[] }) {
  const styles = useStyles();
  const palette = usePalette();
  const navigation = useNavigation();
  const { role } = useMe();
  const now = useServerNow();
  const next = bookings.find(
    ({ status, endAt }) => status !== "requested" && Date.parse(endAt) > now,
  );
  if (!next) return null;
  const left = Date.parse(next.startAt) - now;
  const begun = left <= 0 || next.status === "in_progress";

  return (
    <Tap
      testID="countdown"
      onPress={() => navigation.navigate("BookingDetail", { bookingId: next.id })}
      style={styles.card}
    >
      <Svg aria-hidden width={240} height={120} style={styles.swell}>
        {SWELLS.map((shape) => (
          <Path key={shape} d={shape} fill={palette.onPhoto} fillOpacity={0.18} />
        ))}
      </Svg>
      <View style={styles.line}>
        <Text variant="captionStrong" color="onGold" style={styles.grow}>
          {begun ? "Your session is on" : "Next session in"}
        </Text>
        <Icon name="chevron-right" color="onGold" />
      </View>
      <Text variant="display" color="onGold" style={styles.figure}>
        {begun ? `Until ${timeLabel(next.endAt)}` : timeLeftLabel(left)}
      </Text>
      <Text variant="bodyStrong" color="onGold" numberOfLines={1}>
        {peerOf(next, role).displayName}
      </Text>
      <Text variant="caption" color="onGold">
        {whenLabel(next.startAt)} · {next.beachName}
      </Text>
    </Tap>
  );
}

const useStyles = makeStyles((palette) => ({
  card: {
    padding: space.lg,
    borderRadius: radius.panel,
    backgroundColor: palette.gold,
    overflow: "hidden",
  },
  swell: { position: "absolute", right: 0, bottom: 0 },
  line: { flexDirection: "row", alignItems: "center" },
  grow: { flex: 1 },
  figure: { marginBottom: space.sm },
}));
