import { randomUUID } from "node:crypto";
import { storeMessage } from "@/server/chat/messages";
import { transact } from "@/server/context";
import { bookConfirmed } from "@/server/testing/market";

/** Books 09:00 on a date, and leaves the clock at 11:00 with the session completed. */
export async function completedSession(server, surfer, vendor, date = "2027-03-03", terms = {}) {
  await server.setClock("2027-03-01 08:00");
  const { id } = await bookConfirmed(surfer, vendor, `${date} 09:00`, terms);
  await server.setClock(`${date} 09:00`);
  await vendor.post(`/bookings/${id}/start`);
  await server.setClock(`${date} 11:00`);
  return vendor.post(`/bookings/${id}/complete`);
}

export async function disputedSession(
  server,
  surfer,
  vendor,
  reason = "He left after ten minutes.",
) {
  const { id } = await completedSession(server, surfer, vendor);
  return surfer.post(`/bookings/${id}/dispute`, { reason });
}

/** Stores a chat message without a socket, and gives its id. */
export async function say(server, sender, thread, body, mediaId = undefined) {
  const message = { id: randomUUID(), threadId: thread.id, senderId: sender.id, body, mediaId };
  await transact(server.ctx, (tx) => storeMessage(tx, message));
  return message.id;
}

/** Every item of a list, fetched in small pages. */
export async function allPages(user, path, limit = 2) {
  const items = [];
  let cursor = "";
  do {
    const joiner = path.includes("?") ? "&" : "?";
    const page = await user.get(`${path}${joiner}limit=${limit}&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** What the admins' record holds about a vendor, booking, report or beach, oldest first. */
export const recordOf = async (admin, refId) =>
  (await allPages(admin, "/admin/actions", 100)).filter((entry) => entry.refId === refId).reverse();
