import { useState } from "react";
import { Card, Chip, ChipRow, MonthCalendar, Section, Text } from "@/components/ui";
import { BLACKOUT_DAYS_AHEAD } from "@/domain/schedule";
import { addDays, type LocalDate } from "@/domain/time";
import type { OwnProfile } from "@/domain/wire/vendors";
import { dayLabel } from "@/domain/wording";
import { useToday } from "@/hooks/clock";
import { useOnline } from "@/hooks/connection";
import { useSetBlackout } from "@/hooks/ownProfile";
import { toast } from "@/stores/toast";

/** A calendar on which a tap takes a date off, or opens it again. */
export function Blackouts({ profile }: { profile: OwnProfile }) {
  const today = useToday();
  const online = useOnline();
  const setBlackout = useSetBlackout();
  // A tap shows at once, and gives way to the server's answer.
  const [saving, setSaving] = useState<{ date: LocalDate; off: boolean }[]>([]);
  const isSaving = (date: LocalDate) => saving.some((change) => change.date === date);
  const dates = [
    ...profile.blackouts.filter((date) => !isSaving(date)),
    ...saving.filter(({ off }) => off).map(({ date }) => date),
  ].sort();

  function toggle(date: LocalDate) {
    if (isSaving(date)) return;
    const change = { date, off: !dates.includes(date) };
    const settle = () => setSaving((changes) => changes.filter((each) => each !== change));
    setSaving((changes) => [...changes, change]);
    setBlackout.mutateAsync(change).then(settle, settle);
    // The list of conflicts is under the calendar, out of sight on a small phone.
    if (change.off && profile.bookedDates.includes(date)) {
      toast(`What's booked on ${dayLabel(date)} still stands.`, "info");
    }
  }

  return (
    <Section title="Days off" hint="Tap a date to black it out, and again to open it.">
      <Card>
        <MonthCalendar
          min={today}
          max={addDays(today, BLACKOUT_DAYS_AHEAD)}
          selected={dates}
          onSelect={toggle}
          isDisabled={() => !online}
          isMarked={(date) => profile.bookedDates.includes(date)}
          markLabel="has a booking"
          crossOut
        />
        {profile.bookedDates.length > 0 && (
          <Text variant="small" color="muted" align="center">
            Crossed-out dates are off. Gold dates have a booking.
          </Text>
        )}
      </Card>
      {dates.length > 0 && (
        <ChipRow wrap label="Days off">
          {dates.map((date) => (
            <Chip
              key={date}
              role="button"
              label={dayLabel(date)}
              aria-label={`Open ${dayLabel(date)} again`}
              trailingIcon="x"
              disabled={!online}
              onPress={() => toggle(date)}
            />
          ))}
        </ChipRow>
      )}
    </Section>
  );
}
