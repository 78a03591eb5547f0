import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button, Chip, ChipRow, Notice, Segments, Sheet, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import type { OwnProfile } from "@/domain/wire/vendors";
import { useToday } from "@/hooks/clock";
import { useSaveHours } from "@/hooks/ownProfile";
import { confirmDiscard } from "@/hooks/unsaved";
import { errorMessage } from "@/utils/errors";
import {
  ALL_DAYLIGHT,
  daylightHours,
  daylightSteps,
  type Hours,
  hoursOn,
  nextWindow,
  sameWeek,
  WEEK,
  type Weekday,
  withHours,
} from "@/utils/hours";
import { DayBar, HourTicks } from "./WeekGrid";
import { WindowEditor } from "./WindowEditor";

const MODES = [
  { value: "off", label: "Off" },
  { value: "daylight", label: "All day" },
  { value: "custom", label: "Set hours" },
] as const;
type Mode = (typeof MODES)[number]["value"];

const MORNING: Hours = { startMin: 8 * 60, endMin: 12 * 60 };

const isAllDay = ({ startMin, endMin }: Hours) =>
  startMin === ALL_DAYLIGHT.startMin && endMin === ALL_DAYLIGHT.endMin;

const modeOf = (windows: Hours[]): Mode =>
  windows.length === 0 ? "off" : windows.some(isAllDay) ? "daylight" : "custom";

interface Props {
  profile: OwnProfile;
  day: Weekday;
  onClose: () => void;
}

/** Edits one weekday's hours, and can give the same hours to other days. */
export function DaySheet({ profile, day, onClose }: Props) {
  const today = useToday();
  const light = daylightHours(today);
  const steps = useMemo(() => daylightSteps(today), [today]);
  const save = useSaveHours({ inlineError: true });
  const saved = hoursOn(profile.rules, day.weekday);
  const [mode, setMode] = useState(modeOf(saved));
  const [custom, setCustom] = useState(modeOf(saved) === "custom" ? saved : [MORNING]);
  const [copies, setCopies] = useState<number[]>([]);

  const windows = { off: [], daylight: [ALL_DAYLIGHT], custom }[mode];
  const rules = withHours(profile.rules, [day.weekday, ...copies], windows);
  const another = nextWindow(custom, light);
  const others = WEEK.filter((each) => each !== day);
  const copiesAll = copies.length === others.length;
  const toggle = (weekday: number) =>
    setCopies(
      copies.includes(weekday) ? copies.filter((each) => each !== weekday) : [...copies, weekday],
    );

  async function leave() {
    if (sameWeek(rules, profile.rules) || (await confirmDiscard())) onClose();
  }

  const footer = (
    <>
      {save.error && <Notice tone="error" message={errorMessage(save.error)} />}
      {profile.visible && rules.length === 0 && (
        <Notice icon="eye-off" message="With no hours all week, your profile will be hidden." />
      )}
      <Button
        needsNetwork
        label="Save hours"
        loading={save.isPending}
        onPress={() => save.mutate(rules, { onSuccess: onClose })}
      />
    </>
  );

  return (
    <Sheet visible title={`${day.name}s`} onClose={leave} footer={footer}>
      <Segments options={MODES} value={mode} onChange={setMode} />
      <View style={styles.group}>
        <DayBar windows={windows} light={light} />
        <HourTicks />
      </View>
      {mode === "off" && <Text color="muted">No one can book you on {day.name}s.</Text>}
      {mode === "daylight" && (
        <Text color="muted">Sunrise to sunset. Your hours follow the sun through the seasons.</Text>
      )}
      {mode === "custom" &&
        custom.map((window, index) => (
          <WindowEditor
            key={index}
            window={window}
            light={light}
            steps={steps}
            onChange={(changed) =>
              setCustom(custom.map((each) => (each === window ? changed : each)))
            }
            onRemove={
              custom.length > 1
                ? () => setCustom(custom.filter((each) => each !== window))
                : undefined
            }
          />
        ))}
      {mode === "custom" && another && (
        <Button
          compact
          variant="secondary"
          icon="plus"
          label="Add more hours"
          onPress={() => setCustom([...custom, another])}
        />
      )}
      <View style={styles.group}>
        <Text variant="captionStrong">Copy to</Text>
        <ChipRow wrap label="Copy to">
          {others.map(({ weekday, name }) => (
            <Chip
              key={weekday}
              role="checkbox"
              label={name.slice(0, 3)}
              aria-label={name}
              selected={copies.includes(weekday)}
              onPress={() => toggle(weekday)}
            />
          ))}
          <Chip
            role="checkbox"
            label="Every day"
            selected={copiesAll}
            onPress={() => setCopies(copiesAll ? [] : others.map(({ weekday }) => weekday))}
          />
        </ChipRow>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ group: { gap: space.xs } });
