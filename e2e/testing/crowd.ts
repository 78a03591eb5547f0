import { randomInt, randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { holdFor } from "@/server/testing/market";
import { next, say, socketTo } from "./system";

const MAX_TRIES = 1200;
const PAUSE_MS = 100;

const anyOf = (items) => items[randomInt(items.length)];
const twoDigits = (number) => String(number).padStart(2, "0");
const anyStart = () => `2027-04-${twoDigits(randomInt(1, 29))} ${twoDigits(randomInt(8, 17))}:00`;

/** People who use whichever server answers, repeat as the app does, and note what they are told. */
export function crowd(servers) {
  const told = { bookings: new Map(), messages: [], faults: [], interruptions: 0 };

  /** Repeats an attempt until it gives something. */
  async function insist(attempt) {
    for (let tries = 0; tries < MAX_TRIES; tries++) {
      const result = await attempt(anyOf(servers));
      if (result) return result;
      await sleep(PAUSE_MS);
    }
    throw new Error("No server gave an answer");
  }

  const post = (user, path, body) =>
    insist(async (server) => {
      const reply = await server
        .as(user.token)
        .request("POST", path, body)
        .catch((error) => {
          if (error.cause?.code !== "ECONNREFUSED") told.interruptions++;
        });
      if (!reply || reply.status === 503 || reply.body.error?.code === "payment_pending") return;
      if (![200, 402, 409].includes(reply.status)) told.faults.push({ path, ...reply.body });
      return reply;
    });

  async function book(surfer, vendor) {
    const hold = holdFor(vendor, anyStart(), { durationMin: 60 });
    if ((await post(surfer, "/bookings", hold)).status !== 200) return;
    const cardToken = randomInt(8) === 0 ? "fail" : "demo-card";
    if ((await post(surfer, `/bookings/${hold.id}/pay`, { cardToken })).status !== 200) return;

    const seen = { surfer, status: "requested" };
    told.bookings.set(hold.id, seen);
    const [accept, decline, cancel] = [
      [vendor, "accept"],
      [vendor, "decline"],
      [surfer, "cancel"],
    ];
    for (const [user, action] of anyOf([[accept], [accept, cancel], [decline], [cancel], []])) {
      const reply = await post(user, `/bookings/${hold.id}/${action}`, {});
      // A repeat of an action that did go through is refused, and then says nothing of the status.
      seen.status = reply.status === 200 ? reply.body.status : undefined;
    }
  }

  async function chat(surfer, vendor) {
    const threadId = (await post(surfer, "/threads", { vendorId: vendor.id })).body.id;
    const id = randomUUID();
    const { error } = await insist(async (server) => {
      const socket = socketTo(server, surfer, { reconnection: false });
      const lost = ["disconnect", "connect_error"].map((event) =>
        next(socket, event).then(() => null),
      );
      const ack = await Promise.race([say(socket, threadId, "See you there", id), ...lost]);
      socket.close();
      return ack?.error?.status === 503 ? null : ack;
    });
    if (error) told.faults.push(error);
    else told.messages.push(id);
  }

  return {
    told,
    async keepBusy(surfer, vendors, signal) {
      while (!signal.aborted) await anyOf([book, book, chat])(surfer, anyOf(vendors));
    },
  };
}
