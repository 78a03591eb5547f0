import { sql } from "drizzle-orm";
import type { OpenDay, Span } from "@/domain/slots";
import { DAY, dayOn, iso, type LocalDate } from "@/domain/time";
import type { Slots } from "@/domain/wire/browse";
import { NO_ID } from "@/server/db/database";
import { holdBlocks, isActive } from "@/server/db/schema/bookings";
import { vendors } from "@/server/db/schema/vendors";

const { placeholder } = sql;

const busy = sql<Span[]>`(select coalesce(json_agg(span), '[]') from (
  select array[date_part('epoch', start_at) * 1000, date_part('epoch', end_at) * 1000] as span
  from bookings
  where vendor_id = vendors.id and ${isActive} and bookings.id <> ${placeholder("movingId")}
    and start_at >= ${placeholder("busyFrom")} and start_at < ${placeholder("busyTo")}
  union all
  select array[lesson."startAt", lesson."startAt" + duration_min * 60000]
  from holds, jsonb_to_recordset(lessons) as lesson ("startAt" float8)
  where vendor_id = vendors.id and ${holdBlocks} and (state = 'paying'
    or expires_at > ${placeholder("holdsLiveAt")} and surfer_id <> ${placeholder("holderId")})
) spans)`;

/** Selects a vendor's `Agenda`. Its placeholders take `agendaFor`'s values. */
export const agendaColumns = {
  rules: vendors.rules,
  blackouts: vendors.blackouts,
  noticeMin: vendors.noticeMin,
  bufferMin: vendors.bufferMin,
  busy,
};

interface AgendaView {
  from: LocalDate;
  to: LocalDate;
  /** Holds that have lapsed by now block nothing. */
  now: number;
  /** A surfer's own hold never blocks them, since their next one replaces it. */
  holderId?: string;
  /** A booking that is being moved does not block itself. */
  movingId?: string;
}

// The night is longer than any buffer, so bookings on other dates never matter.
export const agendaFor = ({ from, to, now, holderId = NO_ID, movingId = NO_ID }: AgendaView) => ({
  busyFrom: iso(dayOn(from).origin),
  busyTo: iso(dayOn(to).origin + DAY),
  holdsLiveAt: iso(now),
  holderId,
  movingId,
});

export const toSlots = (days: OpenDay[], bufferMin: number): Slots => ({
  days: days.map(({ date, sunriseAt, sunsetAt, starts }) => ({
    date,
    sunriseAt: iso(sunriseAt),
    sunsetAt: iso(sunsetAt),
    starts: starts.map(iso),
  })),
  bufferMin,
});
