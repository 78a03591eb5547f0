import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Tap, Text } from "@/components/ui";
import { radius, space } from "@/constants/theme";
import { makeStyles } from "@/hooks/theme";
import { clipTime } from "@/utils/clipTime";
import { itemLabel, type MediaItem } from "./item";
import { Picture } from "./Picture";

const GAP = 2;

interface Props<Item> {
  items: Item[];
  onOpen: (index: number) => void;
  /** Drawn over a tile, beside its button and not inside it, so it may hold buttons of its own. */
  overlay?: (item: Item, index: number) => ReactNode;
  /** One more square after the last item, such as an Add button. */
  lastTile?: ReactNode;
  /** How many items there are in all, when `items` holds only the first of them. */
  total?: number;
  /** For a grid that sits inside a page's margins, among cards. */
  rounded?: boolean;
}

export function MediaGrid<Item extends MediaItem>(props: Props<Item>) {
  const { items, onOpen, overlay, lastTile, rounded, total = items.length } = props;
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.grid}>
        {items.map((item, index) => (
          <View key={item.mediaId} style={styles.cell}>
            <Tap
              aria-label={itemLabel(item, index, total)}
              onPress={() => onOpen(index)}
              style={[styles.tile, rounded && styles.rounded]}
            >
              <Picture media={item} style={StyleSheet.absoluteFill} />
              {item.kind === "video" && (
                <View style={styles.badge}>
                  <Icon name="play" size={11} color="onPhoto" />
                  <Text variant="small" color="onPhoto">
                    {clipTime((item.durationMs ?? 0) / 1000)}
                  </Text>
                </View>
              )}
            </Tap>
            {overlay && <View style={[styles.tile, styles.overlay]}>{overlay(item, index)}</View>}
          </View>
        ))}
        {lastTile ? (
          <View style={styles.cell}>
            <View style={styles.tile}>{lastTile}</View>
          </View>
        ) : null}
      </View>
    </View>
  );
}

const half = GAP / 2;

const useStyles = makeStyles((palette) => ({
  frame: { overflow: "hidden" },
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -half },
  // Just under a third, so that rounding never pushes a tile onto the next row.
  cell: { width: "33.33%", aspectRatio: 1 },
  tile: { position: "absolute", top: half, right: half, bottom: half, left: half },
  rounded: { borderRadius: radius.sm, overflow: "hidden" },
  overlay: { pointerEvents: "box-none" },
  badge: {
    position: "absolute",
    right: 6,
    bottom: 6,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.full,
    backgroundColor: palette.scrim,
  },
}));
