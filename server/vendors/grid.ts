import { and, desc, eq, like, type SQL, sql } from "drizzle-orm";
import { VENDOR_TYPES } from "@/domain/people";
import { type Agenda, firstOpening } from "@/domain/slots";
import { searchForm } from "@/domain/text";
import { dayOn, type LocalDate } from "@/domain/time";
import type { VendorCard } from "@/domain/wire/browse";
import type { Context } from "@/server/context";
import { containing, type Db, prepared } from "@/server/db/database";
import { pageLimit, rowByRow } from "@/server/db/planning";
import { beaches } from "@/server/db/schema/beaches";
import { users } from "@/server/db/schema/users";
import { vendors } from "@/server/db/schema/vendors";
import type { Handlers } from "@/server/http/handler";
import { type Cursor, FROM_HIGHEST, readCursor, toPage } from "@/server/http/paging";
import { agendaColumns, agendaFor } from "./agenda";
import { cardColumns, toCard } from "./card";

const { placeholder } = sql;
const LARGEST_BATCH = 1000;

const matchesFilters = (byName: boolean, further?: SQL) =>
  and(
    sql`visible and (rank, ${vendors.id}) < (${placeholder("key")}::bigint, ${placeholder("id")}::uuid)`,
    rowByRow(
      and(
        sql`${vendors.beachIds} @> ${placeholder("beachIds")}::uuid[]`,
        sql`${vendors.type} = any(${placeholder("types")}::text[])`,
        further,
      ),
    ),
    byName ? like(users.searchName, placeholder("name")) : undefined,
  );

const gridColumns = { ...cardColumns, rank: vendors.rank };
const bestFirst = [desc(vendors.rank), desc(vendors.id)];

// A name search is its own statement, because it wants a different plan.
const bothWays = <Statement>(build: (db: Db, byName: boolean) => Statement) => {
  const plain = prepared((db) => build(db, false));
  const named = prepared((db) => build(db, true));
  return (db: Db, { name }: Filters) => (name ? named : plain)(db);
};

const cards = bothWays((db, byName) =>
  db
    .select(gridColumns)
    .from(vendors)
    .innerJoin(users, eq(users.id, vendors.id))
    .where(matchesFilters(byName))
    .orderBy(...bestFirst)
    .limit(byName ? placeholder("limit") : pageLimit)
    .prepare(`grid_${byName}`),
);

const cardsWorkingThatDay = bothWays((db, byName) =>
  db
    .select({ ...gridColumns, ...agendaColumns, beachIds: vendors.beachIds })
    .from(vendors)
    .innerJoin(users, eq(users.id, vendors.id))
    .where(matchesFilters(byName, sql`${vendors.rules} @> ${placeholder("weekday")}::text::jsonb`))
    .orderBy(...bestFirst)
    .limit(byName ? placeholder("limit") : pageLimit)
    .prepare(`grid_on_date_${byName}`),
);

const beachPlaces = prepared((db) =>
  db
    .select({ id: beaches.id, lat: beaches.lat, lng: beaches.lng })
    .from(beaches)
    .prepare("beach_places"),
);

interface Filters extends Cursor {
  types: readonly string[];
  beachIds: string[];
  name?: string;
  limit: number;
}

const cursorOf = (row: { rank: number; id: string }) => ({ key: row.rank, id: row.id });

/** Walks the grid in growing batches until enough vendors have an open hour on the date. */
async function openOnDate(
  { db, clock }: Context,
  filters: Filters,
  date: LocalDate,
  holderId: string,
) {
  const now = clock.now();
  const { weekday } = dayOn(date);
  const places = (await beachPlaces(db).execute()).filter(({ id }) =>
    filters.beachIds.every((wanted) => wanted === id),
  );
  const alwaysFree: Agenda = {
    rules: [{ weekday, startMin: 0, endMin: 1440 }],
    blackouts: [],
    busy: [],
    noticeMin: 0,
    bufferMin: 0,
  };
  // After dark, or outside the bookable dates, there is no need to ask about anyone.
  if (!firstOpening(alwaysFree, places, now, date)) return [];

  const found = [];
  let batch = {
    ...filters,
    ...agendaFor({ from: date, to: date, now, holderId }),
    weekday: JSON.stringify([{ weekday }]),
    limit: Math.ceil(filters.limit * 1.25),
  };
  for (;;) {
    const rows = await cardsWorkingThatDay(db, filters).execute(batch);
    for (const row of rows) {
      const served = places.filter(({ id }) => row.beachIds.includes(id));
      if (firstOpening(row, served, now, date)) found.push(row);
      if (found.length === filters.limit) return found;
    }
    const last = rows[batch.limit - 1];
    if (!last) return found;
    batch = { ...batch, ...cursorOf(last), limit: Math.min(batch.limit * 2, LARGEST_BATCH) };
  }
}

export const gridHandlers: Handlers = {
  async "GET /vendors"({ ctx, caller, query: { type, beachId, date, q, limit, cursor } }) {
    const filters: Filters = {
      ...readCursor(cursor, FROM_HIGHEST),
      types: type?.length ? type : VENDOR_TYPES,
      beachIds: beachId ? [beachId] : [],
      name: q && containing(searchForm(q)),
      limit: limit + 1,
    };
    const rows = date
      ? await openOnDate(ctx, filters, date, caller.id)
      : await cards(ctx.db, filters).execute({ ...filters });
    // The filter on type has left out any vendor without one.
    return toPage(rows, limit, cursorOf, (row) => toCard(row) as VendorCard);
  },
};
