import { View } from "react-native";
import { Icon, Tap, Text } from "@/components/ui";
import { radius, space } from "@/constants/theme";
import { isGoldenHour } from "@/domain/daylight";
import type { OpenDay } from "@/domain/slots";
import { minuteOf } from "@/domain/time";
import type { Conditions } from "@/domain/wire/beaches";
import { timeLabel } from "@/domain/wording";
import { useNarrow } from "@/hooks/layout";
import { makeStyles } from "@/hooks/theme";
import { tideLabel } from "@/utils/tides";

const NOON_MIN = 12 * 60;

interface Props {
  day: OpenDay;
  conditions: Conditions | undefined;
  selected: number | undefined;
  onSelect: (startAt: number) => void;
  /** Marks the starts whose light suits a camera. */
  markGolden: boolean;
}

export function StartChips({ day, conditions, selected, onSelect, markGolden }: Props) {
  const styles = useStyles();
  const cellWidth = useNarrow() ? "50%" : "33.33%";
  const isGolden = (startAt: number) => markGolden && isGoldenHour(startAt, day);
  const parts = [
    { name: "Morning", starts: day.starts.filter((start) => minuteOf(start) < NOON_MIN) },
    { name: "Afternoon", starts: day.starts.filter((start) => minuteOf(start) >= NOON_MIN) },
  ].filter(({ starts }) => starts.length > 0);

  function renderChip(startAt: number) {
    const chosen = startAt === selected;
    const time = timeLabel(startAt);
    const tide = conditions && tideLabel(conditions, startAt);
    const golden = isGolden(startAt);
    return (
      <View key={startAt} style={[styles.cell, { width: cellWidth }]}>
        <Tap
          role="radio"
          aria-checked={chosen}
          aria-label={[time, tide && `tide ${tide}`, golden && "golden hour"]
            .filter(Boolean)
            .join(", ")}
          onPress={() => onSelect(startAt)}
          style={[styles.chip, golden && styles.golden, chosen && styles.chosen]}
        >
          <View style={styles.line}>
            {golden && <Icon name="sun" size={14} color={chosen ? "onGold" : "goldText"} />}
            <Text variant="captionStrong" color={chosen ? "onGold" : "text"}>
              {time}
            </Text>
          </View>
          {tide && (
            <Text variant="small" color={chosen ? "onGold" : "muted"} align="center">
              {tide}
            </Text>
          )}
        </Tap>
      </View>
    );
  }

  return parts.map(({ name, starts }) => (
    <View key={name} style={styles.part}>
      <View style={styles.line}>
        <Text variant="captionStrong" style={styles.name}>
          {name}
        </Text>
        {starts.some(isGolden) && (
          <>
            <Icon name="sun" size={14} color="goldText" />
            <Text variant="small" color="goldText">
              Golden hour
            </Text>
          </>
        )}
      </View>
      <View role="radiogroup" aria-label={`${name} starts`} style={styles.grid}>
        {starts.map(renderChip)}
      </View>
    </View>
  ));
}

const useStyles = makeStyles((palette) => ({
  part: { gap: space.xs, marginTop: space.xs },
  name: { flex: 1 },
  line: { flexDirection: "row", alignItems: "center", gap: space.xs },
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -space.xs },
  cell: { padding: space.xs },
  chip: {
    flexGrow: 1,
    minHeight: 52,
    paddingVertical: 6,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  golden: { backgroundColor: palette.goldWash },
  chosen: { backgroundColor: palette.gold, borderColor: palette.gold },
}));
