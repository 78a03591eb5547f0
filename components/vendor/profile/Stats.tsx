import { StyleSheet, View } from "react-native";
import { Star, Text } from "@/components/ui";
import { counted } from "@/domain/wording";
import { makeStyles } from "@/hooks/theme";
import type { KnownVendor } from "./Hero";

export function Stats({ vendor }: { vendor: KnownVendor }) {
  const styles = useStyles();
  const { ratingAvg, ratingCount, sessionsCompleted, beaches } = vendor;
  const stats = [
    ratingCount > 0
      ? { value: ratingAvg.toFixed(1), label: counted(ratingCount, "review"), starred: true }
      : { value: "New", label: "No reviews yet" },
    { value: sessionsCompleted, label: sessionsCompleted === 1 ? "Session" : "Sessions" },
    { value: beaches?.length, label: beaches?.length === 1 ? "Beach" : "Beaches" },
  ];
  return (
    <View style={styles.row}>
      {stats.map(({ value, label, starred }, index) => (
        <View accessible key={index} style={[styles.stat, index > 0 && styles.ruled]}>
          <View style={styles.value}>
            {starred && <Star size={16} />}
            <Text variant="subheading">{value ?? "–"}</Text>
          </View>
          <Text variant="small" color="muted" align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  row: { flexDirection: "row", paddingTop: 14, paddingBottom: 6 },
  stat: { flex: 1, alignItems: "center" },
  ruled: { borderLeftWidth: StyleSheet.hairlineWidth, borderLeftColor: palette.border },
  value: { flexDirection: "row", alignItems: "center", gap: 5 },
}));
