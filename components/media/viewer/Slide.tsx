import { VideoView, type VideoPlayer } from "expo-video";
import { useState } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import type { MediaItem } from "@/components/media/item";
import { Picture } from "@/components/media/Picture";
import { Text } from "@/components/ui";
import { radius, space } from "@/constants/theme";
import { makeStyles } from "@/hooks/theme";
import type { Size } from "./geometry";
import type { Zoom } from "./useStageGestures";

interface Props {
  item: MediaItem;
  label: string;
  size: Size;
  /** Given while this slide is the current one. */
  zoom?: Zoom;
  /** Given while this slide is the clip that is playing. */
  player?: VideoPlayer;
}

/** The grid's thumbnail shows at once, and the large picture and then the clip cover it. */
export function Slide({ item, label, size, zoom, player }: Props) {
  const styles = useStyles();
  const [failed, setFailed] = useState(false);
  const zoomed = useAnimatedStyle(() => ({
    transform: [
      { translateX: zoom?.shiftX.get() ?? 0 },
      { translateY: zoom?.shiftY.get() ?? 0 },
      { scale: zoom?.scale.get() ?? 1 },
    ],
  }));
  return (
    <Animated.View style={[size, styles.slide, zoomed]}>
      <Picture media={item} style={StyleSheet.absoluteFill} />
      <Picture
        media={{ ...item, placeholder: undefined }}
        size="display"
        label={label}
        priority="high"
        onError={() => setFailed(true)}
        style={[StyleSheet.absoluteFill, styles.clear]}
      />
      {player && (
        <VideoView
          player={player}
          nativeControls={false}
          playsInline
          contentFit="contain"
          // Android's default surface can't be zoomed or drawn over a poster.
          surfaceType="textureView"
          useExoShutter={false}
          style={[StyleSheet.absoluteFill, size]}
        />
      )}
      {failed && item.kind === "photo" && (
        <Text variant="caption" color="onPhoto" align="center" style={styles.failure}>
          This photo couldn’t be loaded. Check your connection.
        </Text>
      )}
    </Animated.View>
  );
}

const useStyles = makeStyles((palette) => ({
  slide: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  clear: { backgroundColor: palette.clear },
  failure: {
    margin: space.md,
    padding: space.sm,
    borderRadius: radius.sm,
    backgroundColor: palette.scrimStrong,
  },
}));
