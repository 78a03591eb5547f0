import { useState } from "react";
import { Sheet } from "@/components/ui";
import { checkSeries } from "@/domain/series";
import { dateOf } from "@/domain/time";
import type { BookingForm } from "@/hooks/bookingForm";
import { shownDay } from "@/hooks/slots";
import { DayTimes } from "./DayTimes";
import { OpenDays } from "./OpenDays";

interface Props {
  form: BookingForm;
  index: number;
  onClose: () => void;
}

/** Picks another start for one lesson, from those that the other lessons leave free. */
export function LessonSheet({ form, index, onClose }: Props) {
  const { starts, lessons, openings, beachId, durationMin } = form;
  const lesson = lessons[index];
  const [date, setDate] = useState(lesson && dateOf(lesson.nearest ?? lesson.startAt));
  const others = starts.filter((_, other) => other !== index);
  const terms = { durationMin, bufferMin: openings.bufferMin };
  const days = openings.days?.map((row) => {
    const taken = others.filter((other) => dateOf(other) === row.date);
    const fits = (start: number) => !checkSeries([...taken, start], [row], terms).at(-1)?.problem;
    return taken.length === 0 ? row : { ...row, starts: row.starts.filter(fits) };
  });
  const day = shownDay(days, date);

  return (
    <Sheet visible title={`Lesson ${index + 1}`} onClose={onClose}>
      <OpenDays
        openings={{ ...openings, days }}
        selected={day?.date}
        onSelect={setDate}
        advice="Try fewer or shorter lessons."
      />
      {days && day && (
        <DayTimes
          days={days}
          day={day}
          beachId={beachId}
          durationMin={durationMin}
          markGolden={false}
          startAt={lesson?.startAt}
          onDate={setDate}
          onStart={(startAt) => {
            form.moveLessons({ [index]: startAt });
            onClose();
          }}
        />
      )}
    </Sheet>
  );
}
