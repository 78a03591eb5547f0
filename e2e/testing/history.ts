import { createHash, randomUUID } from "node:crypto";
import { once } from "node:events";
import { io } from "socket.io-client";
import { book, bookConfirmed } from "@/server/testing/market";
import { uploadPicture, visibleVendor } from "./vendors";

/** Where `makeHistory` leaves the clock, in San Diego. */
export const HISTORY_ENDS = "2027-03-03 08:00";

async function sendPicture(server, surfer, vendor) {
  const { id: threadId } = await surfer.post("/threads", { vendorId: vendor.id });
  const { url: imageUrl } = await uploadPicture(surfer);
  const socket = io(server.url, { auth: { token: surfer.token }, transports: ["websocket"] });
  socket.emit("message:send", { id: randomUUID(), threadId, body: "This board? 🏄", imageUrl });
  await once(socket, "message:ack");
  socket.close();
}

/** Gives a new demo a little of everything, with money still in play. Returns two sign-ins. */
export async function makeHistory(server) {
  const vendor = await visibleVendor(server, { type: "photographer" });
  const surfer = await server.newSurfer();
  const past = await bookConfirmed(surfer, vendor, "2027-03-02 09:00");
  const cancelled = await bookConfirmed(surfer, vendor, "2027-03-09 09:00");
  await surfer.post(`/bookings/${cancelled.id}/cancel`);
  await bookConfirmed(surfer, vendor, "2027-03-10 09:00");

  await server.setClock(HISTORY_ENDS);
  await vendor.post(`/bookings/${past.id}/media`, await uploadPicture(vendor));
  await surfer.post(`/bookings/${past.id}/review`, { stars: 5, comment: "Caught every wave." });
  await book(surfer, vendor, "2027-03-11 09:00", { note: "Goofy-footed" });
  await sendPicture(server, surfer, vendor);
  return { surfer: surfer.token, vendor: vendor.token };
}

/** What those two people can see, in terms that no later release may change. */
export async function readHistory(server, tokens) {
  const [surfer, vendor] = [server.as(tokens.surfer), server.as(tokens.vendor)];
  const items = async (path) => (await surfer.get(path)).items;
  const pick = (row, ...names) => Object.fromEntries(names.map((name) => [name, row[name]]));
  const hashOf = async (url) => {
    const bytes = await (await fetch(new URL(url, server.url))).arrayBuffer();
    return createHash("sha256").update(Buffer.from(bytes)).digest("hex");
  };

  const profile = await surfer.get(`/vendors/${(await vendor.get("/me")).id}`);
  const bookings = [
    ...(await items("/bookings?segment=active")),
    ...(await items("/bookings?segment=history")),
  ];
  const past = bookings.find(({ status }) => status === "completed");
  const { deliveredMedia } = await surfer.get(`/bookings/${past.id}`);
  const [thread] = await items("/threads");
  const [message] = await items(`/threads/${thread.id}/messages`);
  const files = [...profile.portfolio, ...deliveredMedia, { url: message.imageUrl }];

  return {
    profile: pick(profile, "displayName", "type", "hourlyRateCents", "ratingAvg", "visible"),
    reviews: (await items(`/vendors/${profile.id}/reviews`)).map((row) =>
      pick(row, "stars", "comment"),
    ),
    bookings: bookings.map((row) => pick(row, "id", "status", "startAt", "totalCents")),
    message: pick(message, "id", "body"),
    files: await Promise.all(files.map(({ url }) => hashOf(url))),
    payments: (await server.anonymous.get("/demo/payments")).items,
  };
}
