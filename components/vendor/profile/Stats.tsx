import { StyleSheet, View } from "react-native";
import { Star, Tap, Text } from "@/components/ui";
import { size } from "@/constants/theme";
import { counted } from "@/domain/wording";
import { makeStyles } from "@/hooks/theme";
import type { KnownVendor } from "./Hero";
import type { ProfileTab } from "./ProfileTabs";

interface StatProps {
  value: string | number | undefined;
  label: string;
  starred?: boolean;
  onPress?: () => void;
}

function Stat({ value = "–", label, starred, onPress }: StatProps) {
  const styles = useStyles();
  const Frame = onPress ? Tap : View;
  return (
    <Frame accessible {...(onPress && { onPress })} style={styles.stat}>
      <View style={styles.value}>
        {starred && <Star size={16} />}
        <Text variant="subheading">{value}</Text>
      </View>
      <Text variant="small" color="muted" align="center">
        {label}
      </Text>
    </Frame>
  );
}

interface Props {
  vendor: KnownVendor;
  /** Opens the tab that has a figure's details. */
  onOpen: (tab: ProfileTab) => void;
}

export function Stats({ vendor, onOpen }: Props) {
  const styles = useStyles();
  const { ratingAvg, ratingCount, sessionsCompleted, beaches } = vendor;
  const rated = ratingCount > 0;
  return (
    <View style={styles.row}>
      <Stat
        starred={rated}
        value={rated ? ratingAvg.toFixed(1) : "New"}
        label={rated ? counted(ratingCount, "review") : "No reviews"}
        onPress={() => onOpen("Reviews")}
      />
      <View style={styles.rule} />
      <Stat value={sessionsCompleted} label={sessionsCompleted === 1 ? "session" : "sessions"} />
      <View style={styles.rule} />
      <Stat
        value={beaches?.length}
        label={beaches?.length === 1 ? "beach" : "beaches"}
        onPress={() => onOpen("About")}
      />
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  row: { flexDirection: "row", paddingTop: 14, paddingBottom: 6 },
  stat: { flex: 1, minHeight: size.target, alignItems: "center" },
  rule: { width: StyleSheet.hairlineWidth, backgroundColor: palette.border },
  value: { flexDirection: "row", alignItems: "center", gap: 5 },
}));
