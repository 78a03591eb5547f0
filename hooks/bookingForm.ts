import { type NavigationProp, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { DURATIONS_MIN, MAX_LENGTH, MAX_LESSONS, SHORTEST_SESSION_MIN } from "@/domain/limits";
import { offersSeries } from "@/domain/people";
import { type Cadence, checkSeries, proposeSeries } from "@/domain/series";
import { textProblem } from "@/domain/text";
import { DAY, dateOf, iso, type LocalDate } from "@/domain/time";
import type { VendorProfile } from "@/domain/wire/vendors";
import { useFilters } from "@/stores/filters";
import type { StackRoutes } from "@/types/routes";
import type { Order } from "./checkout";
import { shownDay, useVendorOpenings } from "./slots";

interface Draft {
  beachId: string;
  durationMin: number;
  date: LocalDate | null;
  /** One a lesson, in time order. Empty until a start is chosen. */
  starts: number[];
  lessonCount: number;
  cadence: Cadence;
  note: string;
}

/** A link can carry anything, so each of its values counts only if this vendor can offer it. */
function firstDraft(vendor: VendorProfile, link: StackRoutes["Book"]): Draft {
  const filters = useFilters.getState();
  const beaches = [link.beachId, filters.beachId, vendor.nextOpening?.beachId, ...vendor.beachIds];
  const starts = (link.startAt?.split(",") ?? [])
    .map((start) => Date.parse(start))
    .filter((start) => start > 0 && start < Date.UTC(2999, 0))
    .sort((a, b) => a - b)
    .slice(0, vendor.type && offersSeries(vendor.type) ? MAX_LESSONS : 1);
  const [first, second = Infinity] = starts;
  return {
    beachId: beaches.find((id) => id && vendor.beachIds.includes(id)) ?? "",
    durationMin: DURATIONS_MIN.find((min) => min === link.durationMin) ?? SHORTEST_SESSION_MIN,
    date: first ? dateOf(first) : (link.date ?? filters.date),
    starts,
    lessonCount: Math.max(1, starts.length),
    cadence: first && second - first < 4 * DAY ? "daily" : "weekly",
    note: link.note ?? "",
  };
}

/** Keeps the lessons already planned, and carries on from the last of them. */
function resized({ starts, cadence }: Draft, count: number): number[] {
  const last = starts.at(-1);
  if (last === undefined || count <= starts.length) return starts.slice(0, count);
  return [...starts, ...proposeSeries(last, count - starts.length + 1, cadence).slice(1)];
}

/** Keeps the choices in the address, from which a reload makes the same draft. */
function useAddress({ beachId, durationMin, date, starts }: Draft) {
  const navigation = useNavigation<NavigationProp<StackRoutes, "Book">>();
  const startAt = starts.map(iso).join() || undefined;
  useEffect(() => {
    navigation.setParams({ beachId, durationMin, date: date ?? undefined, startAt });
  }, [navigation, beachId, durationMin, date, startAt]);
}

export function useBookingForm(vendor: VendorProfile, link: StackRoutes["Book"]) {
  const [draft, setDraft] = useState(() => firstDraft(vendor, link));
  useAddress(draft);
  const { beachId, durationMin, starts, lessonCount, cadence, note } = draft;
  const change = (changes: Partial<Draft>) => setDraft((old) => ({ ...old, ...changes }));
  const plan = (planned: number[], changes?: Partial<Draft>) => {
    const [first] = planned;
    change({ ...changes, starts: planned, ...(first !== undefined && { date: dateOf(first) }) });
  };

  const openings = useVendorOpenings(vendor.id, beachId, durationMin);
  const { days, bufferMin } = openings;
  const lessons = days ? checkSeries(starts, days, { durationMin, bufferMin }) : [];
  const timesFit = lessons.length > 0 && lessons.every(({ problem }) => !problem);
  const noteProblem = textProblem(note, MAX_LENGTH.note);
  const order: Order = {
    vendorId: vendor.id,
    beachId,
    durationMin,
    startAts: starts.map(iso),
    note,
  };

  return {
    ...draft,
    openings,
    day: shownDay(days, draft.date),
    lessons,
    timesFit,
    noteProblem,
    order,
    setBeach: (id: string) => change({ beachId: id }),
    setDuration: (minutes: number) => change({ durationMin: minutes }),
    setNote: (text: string) => change({ note: text }),
    setDate: (date: LocalDate) => date !== draft.date && change({ date, starts: [] }),
    setStart: (startAt: number) => plan(proposeSeries(startAt, lessonCount, cadence)),
    setLessonCount: (count: number) => plan(resized(draft, count), { lessonCount: count }),
    setCadence: (next: Cadence) =>
      plan(
        starts.slice(0, 1).flatMap((first) => proposeSeries(first, lessonCount, next)),
        { cadence: next },
      ),
    /** Gives some lessons new starts, by their place in the list. */
    moveLessons: (moves: Record<number, number | undefined>) =>
      plan(starts.map((startAt, index) => moves[index] ?? startAt).sort((a, b) => a - b)),
  };
}

export type BookingForm = ReturnType<typeof useBookingForm>;
