import { StyleSheet, View } from "react-native";
import { Card, Icon, Tap, Text } from "@/components/ui";
import { radius, space } from "@/constants/theme";
import type { WeeklyWindow } from "@/domain/weeklyHours";
import { makeStyles } from "@/hooks/theme";
import {
  type Hours,
  hoursOn,
  minuteLabel,
  WEEK,
  type Weekday,
  windowLabel,
  withinDaylight,
} from "@/utils/hours";

// Wide enough for midsummer, with a little night left at each end.
const SHOWN: Hours = { startMin: 4.5 * 60, endMin: 21 * 60 };
const TICKS = [6, 9, 12, 15, 18].map((hour) => hour * 60);
const NAME_WIDTH = 40;
const TICK_WIDTH = 56;

const share = (minutes: number) => `${(100 * minutes) / (SHOWN.endMin - SHOWN.startMin)}%` as const;
const placed = ({ startMin, endMin }: Hours) => ({
  left: share(startMin - SHOWN.startMin),
  width: share(Math.max(0, endMin - startMin)),
});

/** One day from before dawn to after dusk: night is shaded, and open hours are gold. */
export function DayBar({ windows, light }: { windows: readonly Hours[]; light: Hours }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.night}>
      <View style={[styles.day, placed(light)]} />
      {windows.map((window, index) => (
        <View key={index} style={[styles.open, placed(withinDaylight(window, light))]} />
      ))}
    </View>
  );
}

export function HourTicks() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.ticks}>
      {TICKS.map((minute) => (
        <Text
          key={minute}
          variant="small"
          color="muted"
          align="center"
          allowFontScaling={false}
          style={[styles.tick, { left: share(minute - SHOWN.startMin) }]}
        >
          {minuteLabel(minute).replace(" AM", "a").replace(" PM", "p")}
        </Text>
      ))}
    </View>
  );
}

interface Props {
  rules: readonly WeeklyWindow[];
  light: Hours;
  onEdit: (day: Weekday) => void;
}

export function WeekGrid({ rules, light, onEdit }: Props) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.axis}>
        <HourTicks />
      </View>
      {WEEK.map((day) => {
        const windows = hoursOn(rules, day.weekday);
        const summary = windows.map(windowLabel).join(", ") || "Off";
        return (
          <Tap
            key={day.weekday}
            aria-label={`${day.name}: ${summary}`}
            onPress={() => onEdit(day)}
            style={styles.row}
          >
            <Text variant="captionStrong" maxFontSizeMultiplier={1.2} style={styles.name}>
              {day.name.slice(0, 3)}
            </Text>
            <View style={styles.hours}>
              <DayBar windows={windows} light={light} />
              <Text variant="small" color={windows.length > 0 ? "text" : "muted"}>
                {summary}
              </Text>
            </View>
            <Icon name="chevron-right" size={18} color="muted" style={styles.chevron} />
          </Tap>
        );
      })}
      <View style={styles.sun}>
        <Icon name="sunrise" size={16} color="goldText" />
        <Text variant="small" color="muted" style={styles.grow}>
          Daylight today is {windowLabel(light)}. Sessions never run into the shaded hours.
        </Text>
      </View>
    </Card>
  );
}

const band = { position: "absolute", top: 0, bottom: 0 } as const;

const useStyles = makeStyles((palette) => ({
  card: { gap: 0, paddingVertical: 12 },
  axis: { marginLeft: NAME_WIDTH, marginRight: 18 + space.xs },
  ticks: { height: 18 },
  tick: { position: "absolute", width: TICK_WIDTH, marginLeft: -TICK_WIDTH / 2 },
  row: { flexDirection: "row", paddingVertical: 6 },
  name: { width: NAME_WIDTH },
  hours: { flex: 1, gap: 2 },
  chevron: { marginLeft: space.xs, marginTop: 1 },
  night: {
    height: 20,
    borderRadius: radius.xs,
    overflow: "hidden",
    backgroundColor: palette.night,
  },
  day: { ...band, backgroundColor: palette.daylight },
  open: { ...band, borderRadius: 2, backgroundColor: palette.gold },
  sun: {
    flexDirection: "row",
    gap: space.sm,
    marginTop: space.sm,
    paddingTop: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.border,
  },
  grow: { flex: 1 },
}));
