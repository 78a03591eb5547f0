import { and, eq, inArray, like, or, type SQL, sql } from "drizzle-orm";
import { normalEmail, searchForm } from "@/domain/text";
import { Id } from "@/domain/wire/common";
import { containing, type Db } from "@/server/db/database";
import { bookings } from "@/server/db/schema/bookings";
import { users } from "@/server/db/schema/users";

/** Matches an id, or part of a name or an email, as literal text in any letter case. */
export const isPerson = (text: string) =>
  Id.safeParse(text).success
    ? eq(users.id, text)
    : or(
        like(users.searchName, containing(searchForm(text))),
        like(users.email, containing(normalEmail(text))),
      );

/** Each of this many people's bookings are looked up. With more, reading them in order soon fills a page. */
const FEW_PEOPLE = 50;

/** A filter that keeps, of the `wanted` bookings, at least the latest `count` that match this text. */
export async function bookingsMatching(
  db: Db,
  text: string,
  wanted: SQL | undefined,
  count: number,
) {
  if (Id.safeParse(text).success) return and(wanted, eq(bookings.id, text));
  const people = () => db.select({ id: users.id }).from(users).where(isPerson(text));
  const found = await people().limit(FEW_PEOPLE + 1);
  if (found.length > FEW_PEOPLE) {
    return and(
      wanted,
      or(inArray(bookings.surferId, people()), inArray(bookings.vendorId, people())),
    );
  }
  const latest = sql`order by start_at desc, id desc limit ${count}`;
  const theirs = (side: SQL) =>
    sql`(select id, start_at from bookings where ${and(wanted, sql`${side} = person`)} ${latest})`;
  return sql`${bookings.id} = any(array(
    select id from unnest(${sql.param(found.map(({ id }) => id))}::uuid[]) person,
      lateral (${theirs(sql`surfer_id`)} union all ${theirs(sql`vendor_id`)}) theirs
    group by id, start_at ${latest}))`;
}
