import { DateTime } from "luxon";
import { useState } from "react";
import { View } from "react-native";
import { radius, size, space } from "@/constants/theme";
import { makeStyles } from "@/hooks/theme";
import { IconButton } from "./IconButton";
import { skippedByTab } from "./keys";
import { Tap } from "./Tap";
import { Text } from "./Text";

/** Every date is `YYYY-MM-DD`. */
interface Props {
  min: string;
  max: string;
  /** One date, or several that each toggle. */
  selected?: string | null | readonly string[];
  onSelect: (date: string) => void;
  isMarked?: (date: string) => boolean;
  isDisabled?: (date: string) => boolean;
  /** What a mark means, for screen readers. */
  markLabel?: string;
  /** Strikes selected days through, for when selecting means blocking. */
  crossOut?: boolean;
}

const weekdays = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];
const monthOf = (date: string) => date.slice(0, 7);
const firstDayOf = (month: string) => DateTime.fromISO(month, { zone: "utc", locale: "en-US" });

function weeksOf(month: string) {
  const first = firstDayOf(month);
  const sunday = first.minus({ days: first.weekday % 7 });
  const weeks = Math.ceil(((first.weekday % 7) + first.endOf("month").day) / 7);
  return Array.from({ length: weeks }, (_, week) =>
    weekdays.map((_, day) => sunday.plus({ days: week * 7 + day })),
  );
}

export function MonthCalendar({
  min,
  max,
  selected,
  onSelect,
  isMarked,
  isDisabled,
  markLabel = "has openings",
  crossOut = false,
}: Props) {
  const styles = useStyles();
  const anchor = typeof selected === "string" ? selected : min;
  // Paging holds until the selection moves, and then the calendar follows the selection.
  const [paged, setPaged] = useState<{ anchor: string; month: string }>();
  const month = paged?.anchor === anchor ? paged.month : monthOf(anchor);
  const page = (months: number) =>
    setPaged({ anchor, month: firstDayOf(month).plus({ months }).toFormat("yyyy-MM") });

  const chosenInk = crossOut ? "page" : "onGold";

  const isClosed = (date: string) => date < min || date > max || Boolean(isDisabled?.(date));
  const several = Array.isArray(selected);
  // Tab stops at the chosen day alone, and the arrow keys reach the rest.
  const hasTabStop =
    typeof selected === "string" && monthOf(selected) === month && !isClosed(selected);

  function renderDay(day: DateTime) {
    const date = day.toFormat("yyyy-MM-dd");
    if (monthOf(date) !== month) return <View key={date} style={styles.cell} />;
    const disabled = isClosed(date);
    const marked = Boolean(isMarked?.(date));
    const chosen = typeof selected === "string" ? selected === date : !!selected?.includes(date);
    return (
      <Tap
        key={date}
        testID={`day-${date}`}
        role={several ? "checkbox" : "radio"}
        aria-checked={chosen}
        aria-label={day.toFormat("cccc, LLLL d") + (marked ? `, ${markLabel}` : "")}
        disabled={disabled}
        {...(hasTabStop && !chosen && skippedByTab)}
        onPress={() => onSelect(date)}
        style={styles.cell}
      >
        <View
          style={[
            styles.disc,
            marked && styles.marked,
            chosen && (crossOut ? styles.crossed : styles.chosen),
          ]}
        >
          <Text
            variant={marked || chosen ? "bodyStrong" : "body"}
            color={chosen ? chosenInk : marked ? "goldText" : disabled ? "muted" : "text"}
            maxFontSizeMultiplier={1.3}
            style={chosen && crossOut && styles.struck}
          >
            {day.day}
          </Text>
        </View>
      </Tap>
    );
  }

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          disabled={month <= monthOf(min)}
          onPress={() => page(-1)}
        />
        <Text aria-live="polite" variant="bodyStrong" align="center" style={styles.grow}>
          {firstDayOf(month).toFormat("LLLL yyyy")}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          disabled={month >= monthOf(max)}
          onPress={() => page(1)}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {weekdays.map((name) => (
          <Text key={name} variant="small" color="muted" align="center" style={styles.grow}>
            {name}
          </Text>
        ))}
      </View>
      <View role={several ? "group" : "radiogroup"} aria-label="Days">
        {weeksOf(month).map((week, index) => (
          <View key={index} style={styles.row}>
            {week.map(renderDay)}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  row: { flexDirection: "row", alignItems: "center" },
  grow: { flex: 1 },
  weekdays: { paddingVertical: space.xs },
  cell: {
    flex: 1,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
  disc: {
    width: "92%",
    maxWidth: 38,
    aspectRatio: 1,
    borderRadius: radius.full,
    alignItems: "center",
    justifyContent: "center",
  },
  marked: { backgroundColor: palette.goldWash },
  crossed: { backgroundColor: palette.text },
  struck: { textDecorationLine: "line-through" },
  chosen: { backgroundColor: palette.gold },
}));
