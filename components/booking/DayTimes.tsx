import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button, IconButton, Notice, Section } from "@/components/ui";
import { space } from "@/constants/theme";
import { type OpenDay, spanOf } from "@/domain/slots";
import type { LocalDate } from "@/domain/time";
import { dayLabel, durationLabel, longDayLabel } from "@/domain/wording";
import { useConditions } from "@/hooks/conditions";
import { useShort } from "@/hooks/layout";
import { StartChips } from "./StartChips";
import { TideChart } from "./TideChart";
import { ZoneNote } from "./ZoneNote";

interface Props {
  days: OpenDay[];
  day: OpenDay;
  beachId: string;
  durationMin: number;
  markGolden: boolean;
  startAt: number | undefined;
  onStart: (startAt: number) => void;
  onDate: (date: LocalDate) => void;
  /** Sits just above the starts. */
  children?: ReactNode;
}

/** One day's tide, light and starts, with arrows to compare it with the open days around it. */
export function DayTimes(props: Props) {
  const { days, day, beachId, durationMin, markGolden, startAt, onStart, onDate, children } = props;
  const { data: conditions, isError } = useConditions(beachId, day.date);
  // A short screen has no room for both, and the starts are what was asked for.
  const startsFirst = useShort();
  const open = days.filter(({ starts }) => starts.length > 0).map(({ date }) => date);
  const previous = open.filter((date) => date < day.date).at(-1);
  const next = open.find((date) => date > day.date);
  const nearest = next ?? previous;
  const chosen = day.starts.find((start) => start === startAt);

  const arrow = (side: "left" | "right", label: string, date: LocalDate | undefined) => (
    <IconButton
      variant="inset"
      icon={`chevron-${side}`}
      label={label}
      disabled={!date}
      onPress={() => date && onDate(date)}
    />
  );

  const chart = (
    <TideChart
      daylight={day}
      conditions={conditions}
      failed={isError}
      session={chosen === undefined ? undefined : spanOf(chosen, durationMin)}
    />
  );

  return (
    <Section
      title="Start time"
      hint={longDayLabel(day.date)}
      accessory={
        <View style={styles.arrows}>
          {arrow("left", "Previous open day", previous)}
          {arrow("right", "Next open day", next)}
        </View>
      }
    >
      <ZoneNote at={day.sunriseAt} />
      {!startsFirst && chart}
      {children}
      {day.starts.length === 0 && (
        <Notice icon="calendar" message={`No ${durationLabel(durationMin)} openings on this day.`}>
          {nearest && (
            <Button
              compact
              variant="secondary"
              label={`See ${dayLabel(nearest)}`}
              onPress={() => onDate(nearest)}
            />
          )}
        </Notice>
      )}
      <StartChips
        day={day}
        conditions={conditions}
        selected={chosen}
        onSelect={onStart}
        markGolden={markGolden}
      />
      {startsFirst && chart}
    </Section>
  );
}

const styles = StyleSheet.create({ arrows: { flexDirection: "row", gap: space.sm } });
