import { sql } from "drizzle-orm";
import type { Caller } from "@/server/auth/tokens";

const viewerId = sql.placeholder("viewerId");

/** A hidden vendor opens only for the vendor, admins, and surfers who have a booking with them. */
export const opensForViewer = sql<boolean>`(
  vendors.visible or vendors.id = ${viewerId} or ${sql.placeholder("viewerIsAdmin")}::boolean
  or exists (select from bookings where surfer_id = ${viewerId} and vendor_id = vendors.id))`;

/** The values of `opensForViewer`'s placeholders. */
export const viewer = (caller: Caller) => ({
  viewerId: caller.id,
  viewerIsAdmin: caller.role === "admin",
});
