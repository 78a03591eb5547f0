import { useId, useState } from "react";
import { View } from "react-native";
import Svg, { Circle, Defs, Path, RadialGradient, Rect, Stop } from "react-native-svg";
import { Card, Icon, Skeleton, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import type { Span } from "@/domain/slots";
import { dateOf, instantAt } from "@/domain/time";
import type { Conditions } from "@/domain/wire/beaches";
import { timeLabel } from "@/domain/wording";
import { useColumnWidth } from "@/hooks/layout";
import { makeStyles, usePalette } from "@/hooks/theme";
import { chartInWords, daylightTides, feetLabel, TIDE_SOURCE } from "@/utils/tides";
import { CHART_HEIGHT, tideShape } from "./tideShape";

const LABEL_WIDTH = 96;
const LABEL_RISE = 42;
/** The radius of the low sun at each end. */
const GLOW = 84;
const HOURS_MARKED = [
  [9, "9 AM"],
  [12, "Noon"],
  [15, "3 PM"],
] as const;

interface PlotProps {
  conditions: Conditions;
  session?: Span;
  width: number;
}

function Plot({ conditions, session, width }: PlotProps) {
  const styles = useStyles();
  const palette = usePalette();
  // A browser shares these ids between every chart that is mounted, on hidden screens too.
  const light = `light${useId().replace(/\W/g, "")}`;
  const { xOf, yOf, line, water } = tideShape(conditions, width);
  const turns = daylightTides(conditions).map((tide) => ({
    ...tide,
    x: xOf(Date.parse(tide.at)),
    y: yOf(tide.heightFt),
  }));
  const date = dateOf(Date.parse(conditions.sunriseAt));
  const band = session && { x: xOf(session[0]), width: xOf(session[1]) - xOf(session[0]) };

  return (
    <>
      <Svg width={width} height={CHART_HEIGHT}>
        <Defs>
          <RadialGradient id={light}>
            <Stop offset="0" stopColor={palette.gold} stopOpacity={0.45} />
            <Stop offset="1" stopColor={palette.gold} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {[0, width].map((edge) => (
          <Circle key={edge} cx={edge} cy={GLOW / 3} r={GLOW} fill={`url(#${light})`} />
        ))}
        <Path d={water} fill={palette.shore} fillOpacity={0.55} />
        {band && <Rect {...band} height={CHART_HEIGHT} fill={palette.gold} fillOpacity={0.3} />}
        {band && <Rect {...band} y={CHART_HEIGHT - 4} height={4} fill={palette.gold} />}
        <Path d={line} fill="none" stroke={palette.muted} strokeWidth={2} />
        {turns.map(({ at, x, y }) => (
          <Circle
            key={at}
            cx={x}
            cy={y}
            r={4}
            fill={palette.card}
            stroke={palette.muted}
            strokeWidth={2}
          />
        ))}
      </Svg>
      {HOURS_MARKED.map(([hour, label]) => (
        <Text
          key={hour}
          variant="small"
          allowFontScaling={false}
          style={[styles.hour, { left: xOf(instantAt(date, hour * 60)) - LABEL_WIDTH / 2 }]}
        >
          {label}
        </Text>
      ))}
      {turns.map(({ at, kind, heightFt, x, y }) => {
        const left = Math.max(0, Math.min(width - LABEL_WIDTH, x - LABEL_WIDTH / 2));
        return (
          <View key={at} style={[styles.turn, { left, top: y - LABEL_RISE }]}>
            <Text variant="smallStrong" allowFontScaling={false} style={styles.tight}>
              {kind === "high" ? "High" : "Low"} {feetLabel(heightFt)}
            </Text>
            <Text variant="small" allowFontScaling={false} style={styles.tight}>
              {timeLabel(at)}
            </Text>
          </View>
        );
      })}
    </>
  );
}

interface Props {
  /** Known before the tides are, so the card keeps its size while they load. */
  daylight: { sunriseAt: number | string; sunsetAt: number | string };
  conditions: Conditions | undefined;
  failed?: boolean;
  /** Shaded on the chart. */
  session?: Span;
}

/** The day's tide between sunrise and sunset. */
export function TideChart({ daylight, conditions, failed, session }: Props) {
  const styles = useStyles();
  const likelyWidth = useColumnWidth() - 2 * space.md;
  const [measuredWidth, setMeasuredWidth] = useState(0);

  return (
    <View style={styles.figure}>
      <Card style={styles.card}>
        <View
          accessible
          role="img"
          aria-label={conditions ? chartInWords(conditions) : "The tides have not loaded"}
          onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}
          style={styles.plot}
        >
          {conditions ? (
            <Plot conditions={conditions} session={session} width={measuredWidth || likelyWidth} />
          ) : failed ? (
            <Text variant="caption" color="muted" style={styles.missing}>
              {"The tides didn't load. You can still choose a time."}
            </Text>
          ) : (
            <Skeleton height={CHART_HEIGHT} style={styles.square} />
          )}
        </View>
        <View style={styles.light}>
          {(["sunrise", "sunset"] as const).map((moment) => (
            <View key={moment} style={styles.moment}>
              <Icon name={moment} size={16} color="goldText" />
              <Text variant="small">
                {moment === "sunrise" ? "Sunrise" : "Sunset"} {timeLabel(daylight[`${moment}At`])}
              </Text>
            </View>
          ))}
        </View>
      </Card>
      <Text variant="small" color="muted">
        {TIDE_SOURCE}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  figure: { gap: 6 },
  card: { padding: 0, gap: 0, overflow: "hidden" },
  plot: { height: CHART_HEIGHT },
  missing: { margin: "auto", padding: space.md, textAlign: "center" },
  square: { borderRadius: 0 },
  turn: { position: "absolute", width: LABEL_WIDTH, alignItems: "center" },
  hour: {
    position: "absolute",
    bottom: space.xs,
    width: LABEL_WIDTH,
    textAlign: "center",
    fontSize: 11,
    opacity: 0.75,
  },
  tight: { lineHeight: 16 },
  light: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  moment: { flexDirection: "row", alignItems: "center", gap: 6 },
}));
