import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Chip, ChipRow } from "@/components/ui";
import { space } from "@/constants/theme";
import type { OwnProfile } from "@/domain/wire/vendors";
import { useToday } from "@/hooks/clock";
import { useOnline } from "@/hooks/connection";
import { useSaveHours } from "@/hooks/ownProfile";
import { confirm } from "@/stores/dialog";
import {
  ALL_DAYLIGHT,
  daylightHours,
  sameWeek,
  WEEK,
  type Weekday,
  withHours,
} from "@/utils/hours";
import { DaySheet } from "./DaySheet";
import { WeekGrid } from "./WeekGrid";

const everyDay = WEEK.map(({ weekday }) => weekday);
const SHORTCUTS = [
  { label: "All day", rules: withHours([], everyDay, [ALL_DAYLIGHT]) },
  { label: "Mornings", rules: withHours([], everyDay, [{ ...ALL_DAYLIGHT, endMin: 12 * 60 }]) },
  { label: "Weekends", rules: withHours([], [6, 0], [ALL_DAYLIGHT]) },
];

export const HOURS_HINT = "Tap a shortcut or a day. Times are San Diego's.";

/** The week's grid, with shortcuts for a whole week. Every change is saved as it is made. */
export function WeeklyHours({ profile }: { profile: OwnProfile }) {
  const light = daylightHours(useToday());
  const online = useOnline();
  const save = useSaveHours();
  const [editing, setEditing] = useState<Weekday>();
  const inUse = SHORTCUTS.find(({ rules }) => sameWeek(rules, profile.rules));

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
    <View style={styles.week}>
      <ChipRow wrap label="Shortcuts for the whole week">
        {SHORTCUTS.map((shortcut) => (
          <Chip
            fitted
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
    </View>
  );
}

const styles = StyleSheet.create({ week: { gap: space.sm } });
