import ical, { ICalEventStatus } from "ical-generator";
import type { Status } from "@/domain/lifecycle/state";
import { TYPE_LABELS } from "@/domain/people";
import type { BookingDetail } from "@/domain/wire/bookings";

const EVENT_STATUS: Partial<Record<Status, ICalEventStatus>> = {
  requested: ICalEventStatus.TENTATIVE,
  declined: ICalEventStatus.CANCELLED,
  cancelled: ICalEventStatus.CANCELLED,
};

// The library escapes line feeds but lets a lone carriage return, which also ends a line, through.
const plain = (text: string) => text.replace(/\r\n?/g, "\n").replace(/[^\P{Cc}\n]/gu, " ");

/** Its UID is stable and its sequence only grows, so adding it again updates the same event. */
export function calendarFile(booking: BookingDetail, readerId: string, now: number): string {
  const { surfer, vendor, meetingPoint, note } = booking;
  const summary =
    readerId === surfer.id
      ? `Surf session with ${vendor.displayName} (${TYPE_LABELS[vendor.type]})`
      : `Surf session with ${surfer.displayName}`;
  const details = [meetingPoint && `Meeting point: ${meetingPoint}`, note && `Note: ${note}`];
  const calendar = ical({ prodId: { company: "Lineup", product: "Bookings" } });
  calendar.createEvent({
    id: `${booking.id}@lineup`,
    sequence: booking.timeline.length,
    stamp: new Date(now),
    start: new Date(booking.startAt),
    end: new Date(booking.endAt),
    status: EVENT_STATUS[booking.status] ?? ICalEventStatus.CONFIRMED,
    summary: plain(summary),
    location: plain(booking.beachName),
    description: plain(details.filter(Boolean).join("\n")) || undefined,
  });
  return `${calendar.toString()}\r\n`;
}
