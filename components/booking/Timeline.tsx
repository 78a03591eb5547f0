import { View } from "react-native";
import { Card, Text } from "@/components/ui";
import { radius, space } from "@/constants/theme";
import { TIMELINE_LABELS } from "@/domain/lifecycle/timeline";
import type { Role } from "@/domain/people";
import type { BookingDetail } from "@/domain/wire/bookings";
import { whenLabel } from "@/domain/wording";
import { makeStyles } from "@/hooks/theme";

export function Timeline({ booking, viewer }: { booking: BookingDetail; viewer: Role | null }) {
  const styles = useStyles();
  const { timeline, surfer, vendor } = booking;
  const names = { surfer: surfer.displayName, vendor: vendor.displayName, admin: "Lineup" };

  return (
    <Card role="list" style={styles.card}>
      {timeline.map(({ event, at, by }, index) => {
        const latest = index === timeline.length - 1;
        const own = by === viewer && by !== "admin";
        const actor = by === "system" ? "" : ` · ${own ? "You" : names[by]}`;
        return (
          <View key={index} accessible role="listitem" style={styles.entry}>
            <View style={styles.rail}>
              <View style={[styles.dot, latest && styles.latest]} />
              {!latest && <View style={styles.thread} />}
            </View>
            <View style={[styles.words, !latest && styles.spaced]}>
              <Text variant={latest ? "captionStrong" : "caption"}>{TIMELINE_LABELS[event]}</Text>
              <Text variant="small" color="muted">
                {whenLabel(at) + actor}
              </Text>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = makeStyles((palette) => ({
  card: { gap: 0 },
  entry: { flexDirection: "row", gap: 12 },
  rail: { alignItems: "center", paddingTop: 5, gap: 5 },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: palette.gold,
  },
  latest: { backgroundColor: palette.gold },
  thread: { flex: 1, width: 2, borderRadius: radius.full, backgroundColor: palette.border },
  words: { flex: 1 },
  spaced: { paddingBottom: space.md },
}));
