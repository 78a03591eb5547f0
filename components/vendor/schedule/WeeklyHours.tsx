import { useState } from "react";
import { Chip, ChipRow } from "@/components/ui";
import type { OwnProfile } from "@/domain/wire/vendors";
import { useToday } from "@/hooks/clock";
import { useOnline } from "@/hooks/connection";
import { useSaveHours } from "@/hooks/ownProfile";
import { confirm } from "@/stores/dialog";
import { ALL_DAYLIGHT, daylightHours, WEEK, type Weekday, withHours } from "@/utils/hours";
import { DaySheet } from "./DaySheet";
import { WeekGrid } from "./WeekGrid";

const everyDay = WEEK.map(({ weekday }) => weekday);
const SHORTCUTS = [
  { label: "Sunrise to sunset", rules: withHours([], everyDay, [ALL_DAYLIGHT]) },
  { label: "Mornings", rules: withHours([], everyDay, [{ ...ALL_DAYLIGHT, endMin: 12 * 60 }]) },
  { label: "Weekends", rules: withHours([], [6, 0], [ALL_DAYLIGHT]) },
];

const fingerprint = (rules: OwnProfile["rules"]) =>
  rules.map(({ weekday, startMin, endMin }) => [weekday, startMin, endMin]).join();

/** The week's grid, with shortcuts for a whole week. Every change is saved as it is made. */
export function WeeklyHours({ profile }: { profile: OwnProfile }) {
  const light = daylightHours(useToday());
  const online = useOnline();
  const save = useSaveHours();
  const [editing, setEditing] = useState<Weekday>();
  const inUse = SHORTCUTS.find(({ rules }) => fingerprint(rules) === fingerprint(profile.rules));

  async function apply({ label, rules }: (typeof SHORTCUTS)[number]) {
    const agreed =
      inUse ||
      profile.rules.length === 0 ||
      (await confirm({
        title: "Replace your weekly hours?",
        message: `The whole week becomes “${label}”. Existing bookings stand.`,
        confirmLabel: "Replace",
      }));
    if (agreed) save.mutate(rules);
  }

  return (
    <>
      <ChipRow label="Shortcuts for the whole week">
        {SHORTCUTS.map((shortcut) => (
          <Chip
            key={shortcut.label}
            label={shortcut.label}
            selected={shortcut === inUse}
            disabled={!online || save.isPending}
            onPress={() => apply(shortcut)}
          />
        ))}
      </ChipRow>
      <WeekGrid rules={profile.rules} light={light} onEdit={setEditing} />
      {editing && (
        <DaySheet profile={profile} day={editing} onClose={() => setEditing(undefined)} />
      )}
    </>
  );
}
