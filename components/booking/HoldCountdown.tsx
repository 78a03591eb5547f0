import { StyleSheet, View } from "react-native";
import { Icon, Notice, ProgressBar, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { HOLD_MIN } from "@/domain/limits";
import { MINUTE } from "@/domain/time";
import { useServerNow } from "@/hooks/clock";
import { stopwatchLabel } from "@/utils/sessionWords";

const HOLD_MS = HOLD_MIN * MINUTE;

export function HoldCountdown({ expiresAt }: { expiresAt: string }) {
  const left = Math.min(HOLD_MS, Date.parse(expiresAt) - useServerNow());
  if (left <= 0) {
    return (
      <Notice
        icon="clock"
        title="Your hold has run out"
        message="You can still pay, if no one else has taken the time."
      />
    );
  }
  return (
    <View style={styles.countdown}>
      <View accessible role="timer" style={styles.line}>
        <Icon name="lock" size={14} color="goldText" />
        <Text variant="caption" color="muted" style={styles.words}>
          Your time and price are held
        </Text>
        <Text
          variant="captionStrong"
          color={left < MINUTE ? "error" : "text"}
          style={styles.digits}
        >
          {stopwatchLabel(left)}
        </Text>
      </View>
      <ProgressBar value={left / HOLD_MS} label="Time left on your hold" />
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { gap: space.sm },
  line: { flexDirection: "row", alignItems: "center", gap: 6 },
  words: { flex: 1 },
  digits: { fontVariant: ["tabular-nums"] },
});
