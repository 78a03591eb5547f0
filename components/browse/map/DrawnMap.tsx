import { useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { Icon, Tap, Text } from "@/components/ui";
import { radius, space } from "@/constants/theme";
import { useColumnWidth } from "@/hooks/layout";
import { makeStyles, usePalette } from "@/hooks/theme";
import { coastCredit, LABEL_HEIGHT, LABEL_WIDTH, layOutCoast, TURN_DEGREES } from "./coastLayout";
import { pinLabel, type MapProps } from "./pins";

const DOT_TARGET = 28;

/** The coast as a chart that scrolls from north to south. It needs no tile service. */
export function DrawnMap({ beaches, selectedId, onSelect }: MapProps) {
  const styles = useStyles();
  const palette = usePalette();
  const width = useColumnWidth();
  const { land, pins, height, labelLeft } = layOutCoast(beaches, width);
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const [viewHeight, setViewHeight] = useState(0);

  // Keeps the chosen beach in sight. With none chosen, the chart opens on the middle one.
  const middleY = pins[Math.floor(pins.length / 2)]?.labelY;
  const chosenY = pins.find((pin) => pin.beach.id === selectedId)?.labelY;
  const opened = useRef(false);
  useEffect(() => {
    const y = chosenY ?? (opened.current ? undefined : middleY);
    if (y === undefined || viewHeight === 0) return;
    const inSight = Math.abs(y - offset.current - viewHeight / 2) < viewHeight / 2 - LABEL_HEIGHT;
    if (!inSight) scroller.current?.scrollTo({ y: y - viewHeight / 2, animated: opened.current });
    opened.current = true;
  }, [chosenY, middleY, viewHeight]);

  return (
    <View style={styles.sea}>
      <ScrollView
        ref={scroller}
        bounces={false}
        onLayout={(event) => setViewHeight(event.nativeEvent.layout.height)}
        onScroll={(event) => (offset.current = event.nativeEvent.contentOffset.y)}
        scrollEventThrottle={100}
        contentContainerStyle={{ height }}
      >
        <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
          {[44, 20].map((band) => (
            <Path
              key={band}
              d={land}
              fill="none"
              stroke={palette.shore}
              strokeOpacity={0.25}
              strokeWidth={band}
              strokeLinejoin="round"
            />
          ))}
          <Path
            d={land}
            fill={palette.land}
            stroke={palette.shore}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
          {pins.map(({ beach, x, y, labelY }) => {
            const chosen = beach.id === selectedId;
            const bend = (x + labelLeft) / 2;
            return (
              <G key={beach.id}>
                <Path
                  d={`M${x} ${y}C${bend} ${y} ${bend} ${labelY} ${labelLeft} ${labelY}`}
                  fill="none"
                  stroke={chosen ? palette.goldText : palette.muted}
                  strokeOpacity={chosen ? 1 : 0.4}
                  strokeWidth={chosen ? 2 : 1}
                />
                <Circle
                  cx={x}
                  cy={y}
                  r={chosen ? 10 : 6}
                  fill={palette.gold}
                  stroke={chosen ? palette.text : palette.card}
                  strokeWidth={2}
                />
              </G>
            );
          })}
        </Svg>
        {/* Dots can lie closer together than a finger is wide, so each label is the sure target. */}
        {pins.map(({ beach, x, y }) => (
          <Tap
            key={beach.id}
            aria-hidden
            tabIndex={-1}
            onPress={() => onSelect(beach.id)}
            style={[styles.dot, { left: x - DOT_TARGET / 2, top: y - DOT_TARGET / 2 }]}
          />
        ))}
        {pins.map(({ beach, labelY }) => {
          const chosen = beach.id === selectedId;
          return (
            <Tap
              key={beach.id}
              role="radio"
              aria-checked={chosen}
              aria-label={pinLabel(beach)}
              onPress={() => onSelect(beach.id)}
              style={[
                styles.label,
                chosen && styles.chosen,
                { left: labelLeft, top: labelY - LABEL_HEIGHT / 2 },
              ]}
            >
              <Text
                variant="smallStrong"
                color={chosen ? "onGold" : "text"}
                numberOfLines={2}
                maxFontSizeMultiplier={1.15}
                style={styles.name}
              >
                {beach.name}
              </Text>
              <Icon name="users" size={12} color={chosen ? "onGold" : "muted"} />
              <Text
                variant="small"
                color={chosen ? "onGold" : "muted"}
                maxFontSizeMultiplier={1.15}
              >
                {beach.vendorCount}
              </Text>
            </Tap>
          );
        })}
      </ScrollView>
      <View aria-hidden style={styles.compass}>
        <Text variant="smallStrong" color="muted">
          N
        </Text>
        <Icon name="navigation-2" size={14} color="muted" />
      </View>
      <Text color="muted" maxFontSizeMultiplier={1} style={styles.credit}>
        {coastCredit}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  sea: { flex: 1, backgroundColor: palette.sea },
  dot: { position: "absolute", width: DOT_TARGET, height: DOT_TARGET },
  label: {
    position: "absolute",
    width: LABEL_WIDTH,
    height: LABEL_HEIGHT,
    paddingHorizontal: 10,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.gold, backgroundColor: palette.gold },
  name: { flex: 1, lineHeight: 16 },
  compass: {
    position: "absolute",
    top: space.sm,
    left: space.sm,
    width: 40,
    height: 40,
    alignItems: "center",
    borderRadius: radius.full,
    backgroundColor: palette.card,
    transform: [{ rotate: `${TURN_DEGREES}deg` }],
    pointerEvents: "none",
  },
  credit: {
    position: "absolute",
    left: 0,
    bottom: 0,
    paddingHorizontal: 6,
    fontSize: 10,
    lineHeight: 16,
    borderTopRightRadius: radius.xs,
    backgroundColor: palette.card,
  },
}));
