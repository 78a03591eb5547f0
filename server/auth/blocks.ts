import { type SQLWrapper, sql } from "drizzle-orm";

export const hasBlocked = (blocker: SQLWrapper, blocked: SQLWrapper) =>
  sql<boolean>`exists (select from blocks where blocker_id = ${blocker} and blocked_id = ${blocked})`;

/** A block stops new messages and new bookings in both directions. */
export const blockBetween = (one: SQLWrapper, other: SQLWrapper) =>
  sql<boolean>`(${hasBlocked(one, other)} or ${hasBlocked(other, one)})`;
