import { StyleSheet, View } from "react-native";
import { Chip, ChipRow, IconButton, Section, Text } from "@/components/ui";
import { MAX_LESSONS } from "@/domain/limits";
import { counted } from "@/domain/wording";
import type { BookingForm } from "@/hooks/bookingForm";

const cadences = [
  { cadence: "weekly", label: "Weekly" },
  { cadence: "daily", label: "Daily" },
] as const;

export function LessonCount({ form }: { form: BookingForm }) {
  const count = form.lessonCount;
  return (
    <Section
      title="Lessons"
      hint={
        count === 1 ? `One, or a series of up to ${MAX_LESSONS}` : "You can change each one below"
      }
      accessory={
        <View style={styles.stepper}>
          <IconButton
            variant="inset"
            icon="minus"
            label="Fewer lessons"
            disabled={count <= 1}
            onPress={() => form.setLessonCount(count - 1)}
          />
          <View accessible role="status" aria-label={counted(count, "lesson")} style={styles.count}>
            <Text variant="subheading">{count}</Text>
          </View>
          <IconButton
            variant="inset"
            icon="plus"
            label="More lessons"
            disabled={count >= MAX_LESSONS}
            onPress={() => form.setLessonCount(count + 1)}
          />
        </View>
      }
    >
      {count > 1 && (
        <ChipRow wrap label="Repeat">
          {cadences.map(({ cadence, label }) => (
            <Chip
              key={cadence}
              icon="repeat"
              label={label}
              selected={cadence === form.cadence}
              onPress={() => form.setCadence(cadence)}
            />
          ))}
        </ChipRow>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center" },
  count: { minWidth: 40, alignItems: "center" },
});
