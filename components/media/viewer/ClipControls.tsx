import type { VideoPlayer } from "expo-video";
import { View } from "react-native";
import type { MediaItem } from "@/components/media/item";
import { Button, IconButton, Spinner, Tap, Text } from "@/components/ui";
import { radius, size, space } from "@/constants/theme";
import { makeStyles } from "@/hooks/theme";
import { clipTime } from "@/utils/clipTime";
import { SeekBar } from "./SeekBar";
import { usePlayback } from "./useClip";

const speeds = [
  { rate: 0.25, text: "¼×", label: "Quarter speed" },
  { rate: 0.5, text: "½×", label: "Half speed" },
  { rate: 1, text: "1×", label: "Normal speed" },
];

export function ClipControls({ item, player }: { item: MediaItem; player: VideoPlayer }) {
  const styles = useStyles();
  const clip = usePlayback(player);
  const duration = (item.durationMs || 1) / 1000;

  if (clip.status === "error") {
    return (
      <View role="alert" style={styles.row}>
        <Text variant="caption" color="onPhoto" style={styles.grow}>
          This clip won’t play right now. A new upload can take a few minutes to be ready.
        </Text>
        <Button compact label="Try again" onPress={() => clip.reload(item.url)} />
      </View>
    );
  }

  return (
    <View>
      <View style={styles.row}>
        <Text variant="small" color="onPhoto" style={styles.time}>
          {clipTime(clip.position)}
        </Text>
        <SeekBar position={clip.position} duration={duration} onSeek={clip.seek} />
        <Text variant="small" color="onPhoto" align="right" style={styles.time}>
          {clipTime(duration)}
        </Text>
      </View>
      <View style={styles.row}>
        <IconButton
          variant="gold"
          icon={clip.playing ? "pause" : "play"}
          label={clip.playing ? "Pause" : "Play"}
          onPress={clip.togglePlaying}
        />
        <IconButton
          variant="overlay"
          icon={clip.muted ? "volume-x" : "volume-2"}
          label={clip.muted ? "Unmute" : "Mute"}
          onPress={clip.toggleMuted}
        />
        <View style={styles.grow}>
          {clip.status !== "readyToPlay" && <Spinner color="onPhoto" />}
        </View>
        <View role="radiogroup" aria-label="Speed" style={styles.speeds}>
          {speeds.map(({ rate, text, label }) => (
            <Tap
              key={rate}
              role="radio"
              aria-label={label}
              aria-checked={rate === clip.speed}
              onPress={() => clip.changeSpeed(rate)}
              style={[styles.speed, rate === clip.speed && styles.chosen]}
            >
              <Text variant="bodyStrong" color={rate === clip.speed ? "onGold" : "onPhoto"}>
                {text}
              </Text>
            </Tap>
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  grow: { flex: 1 },
  time: { minWidth: 32, fontVariant: ["tabular-nums"] },
  speeds: { flexDirection: "row", borderRadius: radius.full, backgroundColor: palette.scrim },
  speed: {
    minWidth: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
  chosen: { backgroundColor: palette.onPhoto },
}));
