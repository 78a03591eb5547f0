import { useState } from "react";
import { View, type GestureResponderEvent } from "react-native";
import { radius, size } from "@/constants/theme";
import { makeStyles } from "@/hooks/theme";
import { clipTime } from "@/utils/clipTime";

export interface SeekBarProps {
  position: number;
  duration: number;
  onSeek: (seconds: number) => void;
}

const KNOB = 14;

export function SeekBar({ position, duration, onSeek }: SeekBarProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const seekWithin = (seconds: number) => onSeek(Math.min(duration, Math.max(0, seconds)));
  const follow = ({ nativeEvent }: GestureResponderEvent) =>
    seekWithin((nativeEvent.locationX / width) * duration);

  return (
    <View
      accessible
      role="slider"
      aria-label="Position"
      aria-valuetext={`${clipTime(position)} of ${clipTime(duration)}`}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={({ nativeEvent }) =>
        seekWithin(position + (nativeEvent.actionName === "increment" ? 1 : -1) * (duration / 10))
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={follow}
      onResponderMove={follow}
      style={styles.target}
    >
      <View style={styles.track}>
        <View style={[styles.played, { width: `${Math.min(1, position / duration) * 100}%` }]} />
        <View style={styles.knob} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  target: { flex: 1, height: size.target, justifyContent: "center", pointerEvents: "box-only" },
  track: {
    height: 4,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.full,
    backgroundColor: palette.muted,
  },
  played: { height: 4, borderRadius: radius.full, backgroundColor: palette.goldOnPhoto },
  knob: {
    width: KNOB,
    height: KNOB,
    marginLeft: -KNOB / 2,
    borderRadius: radius.full,
    backgroundColor: palette.goldOnPhoto,
  },
}));
