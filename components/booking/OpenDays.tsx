import { StyleSheet, View } from "react-native";
import { Button, Card, MonthCalendar, Notice, Skeleton } from "@/components/ui";
import { space } from "@/constants/theme";
import { DAYS_AHEAD } from "@/domain/limits";
import type { LocalDate } from "@/domain/time";
import type { Openings } from "@/hooks/slots";
import { errorMessage } from "@/utils/errors";

interface Props {
  openings: Openings;
  selected: LocalDate | undefined;
  onSelect: (date: LocalDate) => void;
  /** What to try when no day is open. */
  advice: string;
}

/** The calendar of bookable days, with its loading, failed and empty states. */
export function OpenDays({ openings: { days, error, retry }, selected, onSelect, advice }: Props) {
  if (!days) {
    return error ? (
      <Notice tone="error" title="Open times didn't load" message={errorMessage(error)}>
        <Button compact variant="secondary" label="Retry" onPress={retry} />
      </Notice>
    ) : (
      <View role="progressbar" aria-label="Loading open times">
        <Skeleton height={320} />
      </View>
    );
  }

  const open = days.flatMap(({ date, starts }) => (starts.length > 0 ? date : []));
  const [min, max] = [open[0], open.at(-1)];
  if (!min || !max) {
    return (
      <Notice
        icon="calendar"
        title={`No openings in the next ${DAYS_AHEAD} days`}
        message={advice}
      />
    );
  }
  return (
    <Card style={styles.card}>
      <MonthCalendar
        min={min}
        max={max}
        selected={selected}
        onSelect={onSelect}
        isMarked={(date) => open.includes(date)}
        isDisabled={(date) => !open.includes(date)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: space.sm } });
