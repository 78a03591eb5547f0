import { useState } from "react";
import { View } from "react-native";
import { Button, FieldError, RowGroup, Section, Tap, Text } from "@/components/ui";
import { radius, space } from "@/constants/theme";
import type { LessonCheck } from "@/domain/series";
import { dayLabel, whenLabel } from "@/domain/wording";
import type { BookingForm } from "@/hooks/bookingForm";
import { makeStyles } from "@/hooks/theme";
import { hoursLabel, sessionLabel } from "@/utils/sessionWords";
import { LessonSheet } from "./LessonSheet";

/** Every lesson of a series, each checked, and each open to change. */
export function LessonPlan({ form, lessons }: { form: BookingForm; lessons: LessonCheck[] }) {
  const styles = useStyles();
  const [editing, setEditing] = useState<number | null>(null);
  const { durationMin } = form;
  const failing = lessons.filter(({ problem }) => problem).length;
  const suggested = lessons.filter(({ nearest }) => nearest !== undefined).length;

  function renderLesson({ startAt, problem, nearest }: LessonCheck, index: number) {
    const session = { startAt, durationMin };
    return (
      <View key={index} testID={`lesson-${index + 1}`}>
        <Tap
          aria-label={`Change lesson ${index + 1}, ${sessionLabel(session)}`}
          onPress={() => setEditing(index)}
          style={styles.lesson}
        >
          <View style={[styles.number, problem ? styles.failed : styles.open]}>
            <Text
              variant="smallStrong"
              color={problem ? "error" : "goldText"}
              allowFontScaling={false}
            >
              {index + 1}
            </Text>
          </View>
          <View style={styles.words}>
            <Text variant="captionStrong">{dayLabel(startAt)}</Text>
            <Text variant="caption" color="muted">
              {hoursLabel(session)}
            </Text>
          </View>
          <Text variant="captionStrong" color="goldText">
            Change
          </Text>
        </Tap>
        {problem && (
          <View style={styles.problem}>
            <FieldError message={problem} />
            {nearest !== undefined && (
              <Button
                compact
                variant="secondary"
                label={`Use ${whenLabel(nearest)}`}
                onPress={() => form.moveLessons({ [index]: nearest })}
              />
            )}
          </View>
        )}
      </View>
    );
  }

  return (
    <Section
      title="Your lessons"
      hint={
        failing === 0
          ? `All ${lessons.length} times are open`
          : `${failing} of ${lessons.length} ${failing === 1 ? "needs" : "need"} another time`
      }
    >
      {suggested > 1 && (
        <Button
          variant="secondary"
          icon="zap"
          label="Use the nearest open times"
          onPress={() => form.moveLessons(lessons.map(({ nearest }) => nearest))}
        />
      )}
      <RowGroup>{lessons.map(renderLesson)}</RowGroup>
      {editing !== null && (
        <LessonSheet form={form} index={editing} onClose={() => setEditing(null)} />
      )}
    </Section>
  );
}

const NUMBER = 28;

const useStyles = makeStyles((palette) => ({
  lesson: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  number: {
    width: NUMBER,
    height: NUMBER,
    borderRadius: radius.full,
    alignItems: "center",
    justifyContent: "center",
  },
  open: { backgroundColor: palette.goldWash },
  failed: { backgroundColor: palette.errorWash },
  words: { flex: 1 },
  problem: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: 12,
  },
}));
