import { View } from "react-native";
import { radius } from "@/constants/theme";
import { makeStyles } from "@/hooks/theme";

/** `value` runs from 0 to 1. */
export function ProgressBar({ value, label }: { value: number; label: string }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  track: { height: 6, borderRadius: radius.full, backgroundColor: palette.border },
  fill: { height: 6, borderRadius: radius.full, backgroundColor: palette.gold },
}));
