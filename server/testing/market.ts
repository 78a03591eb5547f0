import { randomUUID } from "node:crypto";
import { transact } from "@/server/context";
import { lockVendor, saveVendor } from "@/server/vendors/store";
import { isoAt } from "./time";

export const everyDay = (startMin = 0, endMin = 1440) =>
  [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, startMin, endMin }));

export async function beachNamed(user, name = "La Jolla Shores") {
  const { items } = await user.get("/beaches");
  return items.find((beach) => beach.name === name);
}

/** Writes straight to a vendor's row, for tests that are about something else. */
export const changeVendor = (server, vendor, changes) =>
  transact(server.ctx, async (tx) => saveVendor(tx, await lockVendor(tx, vendor.id), changes));

/** A visible $80 instructor at La Jolla Shores, open all day. The portfolio is only a count. */
export async function newVendor(server, { displayName = "Vera Vendor", ...profile } = {}) {
  const vendor = await server.signIn(undefined, { role: "vendor", displayName });
  await server.anonymous.post((await vendor.post("/vendors/me/payouts")).url);
  const { beachIds } = await changeVendor(server, vendor, {
    type: "instructor",
    bio: "Twenty years in the water, and patient with first-timers.",
    hourlyRateCents: 8000,
    beachIds: [(await beachNamed(vendor)).id],
    rules: everyDay(),
    portfolioCount: 3,
    approval: "accepted",
    ...profile,
  });
  return { ...vendor, beachId: beachIds[0] };
}

/** The body of POST /bookings, for one San Diego wall-clock time or several. */
export const holdFor = (vendor, starts, terms = {}) => ({
  id: randomUUID(),
  vendorId: vendor.id,
  beachId: vendor.beachId,
  startAts: [starts].flat().map(isoAt),
  durationMin: 90,
  ...terms,
});

/** Holds and pays, and gives the first booking. */
export async function book(surfer, vendor, starts, terms = {}) {
  const hold = await surfer.post("/bookings", holdFor(vendor, starts, terms));
  const { bookings } = await surfer.post(`/bookings/${hold.id}/pay`, { cardToken: "demo-card" });
  return bookings[0];
}

export async function bookConfirmed(surfer, vendor, start, terms = {}) {
  const { id } = await book(surfer, vendor, start, terms);
  return vendor.post(`/bookings/${id}/accept`);
}
