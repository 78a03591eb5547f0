import { useEffect, useState } from "react";
import { Button, Chip, MonthCalendar, Sheet, Text } from "@/components/ui";
import { DAYS_AHEAD } from "@/domain/limits";
import { addDays, type LocalDate } from "@/domain/time";
import { dayLabel } from "@/domain/wording";
import { useToday } from "@/hooks/clock";
import { useNarrow } from "@/hooks/layout";
import { setFilters, useFilters } from "@/stores/filters";

export function DateFilter() {
  const date = useFilters((filters) => filters.date);
  const today = useToday();
  const narrow = useNarrow();
  const [open, setOpen] = useState(false);

  // The app can stay open overnight.
  const passed = date !== null && date < today;
  useEffect(() => {
    if (passed) setFilters({ date: null });
  }, [passed]);

  function choose(next: LocalDate | null) {
    setFilters({ date: next });
    setOpen(false);
  }

  const label = date ? dayLabel(date) : "Any date";
  return (
    <>
      <Chip
        role="button"
        icon={narrow ? undefined : "calendar"}
        label={label}
        aria-label={`Date: ${label}`}
        selected={date !== null}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title="When?"
        onClose={() => setOpen(false)}
        footer={
          date && <Button variant="secondary" label="Any date" onPress={() => choose(null)} />
        }
      >
        <Text variant="caption" color="muted">
          See who has an open hour that day, San Diego time.
        </Text>
        <MonthCalendar
          min={today}
          max={addDays(today, DAYS_AHEAD)}
          selected={date}
          onSelect={choose}
        />
      </Sheet>
    </>
  );
}
