import { createTidePredictor } from "@neaps/tide-predictor";
import { STEP_MIN } from "@/domain/limits";
import { addDays, type CalendarDay, dateOf, dayOn, HOUR, iso, MINUTE } from "@/domain/time";
import type { Conditions } from "@/domain/wire/beaches";
import station from "./la-jolla.json";

const predictor = createTidePredictor(station.constituents, {
  offset: station.mslAboveMllw,
  // The default drops a faint high but keeps its low, which leaves two lows in a row.
  prominenceThreshold: 0,
});
const toFeet = (metres: number) => Math.round(metres / 0.03048) / 10 + 0;

type Tides = Pick<Conditions, "tides" | "curve">;

function predict(day: CalendarDay): Tides {
  const start = new Date(day.origin - 12 * HOUR);
  const end = new Date(dayOn(addDays(day.date, 1)).origin + 12 * HOUR);
  const extremes = predictor.getExtremesPrediction({ start, end });
  const levels = predictor.getTimelinePrediction({
    // From before the earliest sunrise of the year to after the latest sunset.
    start: new Date(day.origin + 5 * HOUR),
    end: new Date(day.origin + 20.5 * HOUR),
    timeFidelity: (STEP_MIN * MINUTE) / 1000,
  });
  return {
    tides: extremes
      .filter(({ time }) => dateOf(time.getTime()) === day.date)
      .map(({ time, high, level }) => ({
        at: iso(time.getTime()),
        kind: high ? "high" : "low",
        heightFt: toFeet(level),
      })),
    curve: levels.map(({ time, level }) => ({
      at: iso(time.getTime()),
      heightFt: toFeet(level),
      rising: extremes.find((next) => next.time > time)?.high ?? false,
    })),
  };
}

// A prediction never changes, and takes milliseconds to make.
const predicted = new Map<number, Tides>();
const DAYS_KEPT = 512;

export function tidesOn(day: CalendarDay): Tides {
  if (predicted.size >= DAYS_KEPT) predicted.clear();
  const tides = predicted.get(day.number) ?? predict(day);
  predicted.set(day.number, tides);
  return tides;
}
