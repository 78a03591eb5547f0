import { useQuery } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { REMIND_BEFORE } from "@/domain/lifecycle/deadlines";
import { MINUTE } from "@/domain/time";
import type { Booking } from "@/domain/wire/bookings";
import { durationLabel, timeLabel } from "@/domain/wording";
import { api } from "@/services/api";
import { deviceAlerts } from "@/services/deviceAlerts";
import { serverNow } from "@/services/serverClock";
import type { Reminder } from "@/types/alerts";
import { useAlertPermission } from "./alerts";
import { useMe } from "./session";

/** iOS keeps at most 64 scheduled notifications. */
const MAX_REMINDERS = 60;

function reminderFor(booking: Booking, userId: string): Reminder {
  const other = booking.surferId === userId ? booking.vendor : booking.surfer;
  return {
    title: `Session in ${durationLabel(REMIND_BEFORE / MINUTE)}`,
    body: `${timeLabel(booking.startAt)} at ${booking.beachName} with ${other.displayName}`,
    subject: { kind: "session_reminder", refId: booking.id },
    at: Date.parse(booking.startAt) - REMIND_BEFORE - serverNow() + Date.now(),
  };
}

/** Keeps one reminder set on the phone for each confirmed booking, and none for any other. */
export function useReminders() {
  const { id: userId, role, notify } = useMe();
  const { status, ask } = useAlertPermission();
  const { data: bookings } = useQuery({
    queryKey: ["bookings", "reminders"],
    queryFn: async () =>
      (await api("GET /bookings", { query: { segment: "active", limit: MAX_REMINDERS } })).items,
    enabled: deviceAlerts.schedules && role !== "admin",
  });

  // The phone's prompt waits until there is a booking, when its reason is plain.
  const asked = useRef(false);
  const worthAsking = status === "undetermined" && notify.reminders && Boolean(bookings?.length);
  useEffect(() => {
    if (!worthAsking || asked.current) return;
    asked.current = true;
    void ask();
  }, [worthAsking, ask]);

  // Offline, the bookings are unknown, and the reminders that are already set must stand.
  useEffect(() => {
    if (status !== "granted" || (notify.reminders && !bookings)) return;
    const reminders = (notify.reminders && bookings ? bookings : [])
      .filter((booking) => booking.status === "confirmed")
      .map((booking) => reminderFor(booking, userId))
      .filter((reminder) => reminder.at > Date.now());
    void deviceAlerts.setReminders(reminders);
  }, [bookings, notify.reminders, status, userId]);
}
