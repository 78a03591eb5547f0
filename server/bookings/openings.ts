import { and, eq, inArray, lte, type Placeholder, type SQL, sql } from "drizzle-orm";
import { isOpenStart, spanOf } from "@/domain/slots";
import { dateOf, type LocalDate } from "@/domain/time";
import type { Tx } from "@/server/context";
import { type Db, NO_ID, only, prepared } from "@/server/db/database";
import { holds } from "@/server/db/schema/bookings";
import { Refusal } from "@/server/http/refusals";
import { agendaFor } from "@/server/vendors/agenda";
import { agendaAtBeach } from "@/server/vendors/slots";

const SLOT_GONE = "Slot no longer available";

export const slotGone = (paths: string[] = []) =>
  new Refusal(
    409,
    "slot_unavailable",
    SLOT_GONE,
    paths.length ? Object.fromEntries(paths.map((path) => [path, SLOT_GONE])) : undefined,
  );

/** Skips a hold that is being paid for at this very moment; it then goes on blocking. */
export function dropLapsedHolds(db: Db, now: number | Placeholder, among?: SQL) {
  const lapsed = db
    .select({ id: holds.id })
    .from(holds)
    .where(and(sql`state = 'open'`, lte(holds.expiresAt, sql.param(now, holds.expiresAt)), among))
    .for("update", { skipLocked: true });
  return db.update(holds).set({ state: "dropped" }).where(inArray(holds.id, lapsed));
}

const dropVendorsLapsedHolds = prepared((db) =>
  dropLapsedHolds(
    db,
    sql.placeholder("now"),
    eq(holds.vendorId, sql.placeholder("vendorId")),
  ).prepare("drop_lapsed_holds"),
);

interface Session {
  vendorId: string;
  beachId: string;
  durationMin: number;
  /** The booking that wants a new time, if it is one. */
  movingId?: string;
}

/** For a caller whose right to see this vendor, hidden or not, is already settled. */
export async function agendaOf(
  db: Db,
  session: Session,
  view: { from: LocalDate; to: LocalDate; now: number },
) {
  const { vendorId, beachId, movingId } = session;
  const { beach, ...agenda } = only(
    await agendaAtBeach(db).execute({
      vendorId,
      beachId,
      viewerId: NO_ID,
      viewerIsAdmin: true,
      ...agendaFor({ ...view, movingId }),
    }),
  );
  if (!beach) throw new Error("A session names a beach that does not exist");
  return { agenda, beach };
}

/** Under the vendor's lock: the indexes of the starts that can't be had. */
export async function closedStarts(
  tx: Tx,
  session: Session,
  startAts: number[],
): Promise<number[]> {
  await dropVendorsLapsedHolds(tx.db).execute({ now: tx.now, vendorId: session.vendorId });
  // Every hold that is left blocks, whatever its expiry.
  const view = { from: dateOf(Math.min(...startAts)), to: dateOf(Math.max(...startAts)), now: 0 };
  const { agenda, beach } = await agendaOf(tx.db, session, view);
  const { durationMin } = session;
  return startAts.flatMap((startAt, index) => {
    if (!isOpenStart(agenda, { beach, durationMin, now: tx.now }, startAt)) return [index];
    agenda.busy.push(spanOf(startAt, durationMin));
    return [];
  });
}
