import { useState, type ReactNode } from "react";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { itemLabel, type MediaItem } from "@/components/media/item";
import { IconButton, Text } from "@/components/ui";
import { radius, size, space } from "@/constants/theme";
import { makeStyles } from "@/hooks/theme";
import { Bar } from "./Bar";
import { ClipControls } from "./ClipControls";
import { fitted, type Size } from "./geometry";
import { Slide } from "./Slide";
import { useClip } from "./useClip";
import { useStageGestures } from "./useStageGestures";
import { useViewerKeys } from "./useViewerKeys";

interface Props {
  items: MediaItem[];
  item: MediaItem;
  onIndex: (index: number) => void;
  onClose: () => void;
  /** Buttons for the current item. */
  actions: ReactNode;
}

export function Stage({ items, item, onIndex, onClose, actions }: Props) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState<Size>();
  const stage = measured ?? window;
  const [barsShown, setBarsShown] = useState(true);
  const index = items.indexOf(item);
  const count = items.length;
  const player = useClip(item);

  const turn = (by: number) => onIndex(Math.min(count - 1, Math.max(0, index + by)));
  useViewerKeys(turn);
  const { gesture, stripStyle, zoom, backdropStyle } = useStageGestures({
    index,
    count,
    stage: { width: stage.width, height: stage.height },
    content: fitted(item, stage),
    onIndex,
    onClose,
    onTap: () => setBarsShown((shown) => !shown),
  });
  const withArrows = Platform.OS === "web" && stage.width > size.column && count > 1 && barsShown;

  return (
    <GestureHandlerRootView
      style={styles.root}
      onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout)}
      onAccessibilityEscape={onClose}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[StyleSheet.absoluteFill, stripStyle]}>
            {items.map(
              (each, at) =>
                Math.abs(at - index) <= 1 && (
                  <View
                    key={each.mediaId}
                    aria-hidden={at !== index}
                    style={[styles.page, { left: at * stage.width, width: stage.width }]}
                  >
                    <Slide
                      item={each}
                      label={itemLabel(each, at, count)}
                      size={fitted(each, stage)}
                      zoom={at === index ? zoom : undefined}
                      player={at === index && each.kind === "video" ? player : undefined}
                    />
                  </View>
                ),
            )}
          </Animated.View>
        </View>
      </GestureDetector>

      <Bar edge="top" shown={barsShown}>
        <View style={styles.row}>
          <View style={styles.side}>
            <IconButton variant="overlay" icon="x" label="Close" onPress={onClose} />
          </View>
          {count > 1 && (
            <Text
              variant="captionStrong"
              style={styles.counter}
              color="onPhoto"
              aria-live="polite"
              // A screen reader takes over swipes, so the counter turns the pages for it.
              role={Platform.OS === "web" ? undefined : "slider"}
              accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
              onAccessibilityAction={({ nativeEvent }) =>
                turn(nativeEvent.actionName === "increment" ? 1 : -1)
              }
            >
              {index + 1} of {count}
            </Text>
          )}
          <View style={[styles.side, styles.end]}>{actions}</View>
        </View>
      </Bar>
      {withArrows && (
        <View style={styles.arrows}>
          <IconButton
            variant="overlay"
            icon="chevron-left"
            label="Previous"
            disabled={index === 0}
            onPress={() => turn(-1)}
          />
          <IconButton
            variant="overlay"
            icon="chevron-right"
            label="Next"
            disabled={index === count - 1}
            onPress={() => turn(1)}
          />
        </View>
      )}
      {item.caption || item.kind === "video" ? (
        <Bar edge="bottom" shown={barsShown}>
          <View style={styles.column}>
            {item.caption ? (
              <Text color="onPhoto" align="center">
                {item.caption}
              </Text>
            ) : null}
            {item.kind === "video" && (
              <ClipControls key={item.mediaId} item={item} player={player} />
            )}
          </View>
        </Bar>
      ) : null}
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles((palette) => ({
  root: { flex: 1, overflow: "hidden", justifyContent: "center" },
  backdrop: { backgroundColor: palette.black },
  page: {
    position: "absolute",
    top: 0,
    bottom: 0,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm, pointerEvents: "box-none" },
  side: { flex: 1, flexDirection: "row", gap: space.sm, pointerEvents: "box-none" },
  counter: {
    paddingHorizontal: 12,
    paddingVertical: space.xs,
    overflow: "hidden",
    borderRadius: radius.panel,
    backgroundColor: palette.scrim,
  },
  end: { justifyContent: "flex-end" },
  arrows: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingHorizontal: space.md,
    pointerEvents: "box-none",
  },
  column: { width: "100%", maxWidth: size.column, alignSelf: "center", gap: space.xs },
}));
