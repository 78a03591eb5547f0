import { once } from "node:events";
import { request } from "node:http";
import { expect, test, vi } from "vitest";
import { holdFor } from "@/server/testing/market";
import { connect, demoOn, next, say, sharedPostgres } from "../testing/system";
import { uploadPicture, visibleVendor } from "../testing/vendors";

const postgres = sharedPostgres();
const eventually = (check) => vi.waitFor(check, { timeout: 30_000, interval: 100 });

/** They start together on an empty database, so they also race to migrate and fill it. */
async function twoServers(settings = {}) {
  const shared = { ...(await postgres.newStorage()), ...settings };
  return Promise.all([demoOn(shared), demoOn(shared)]);
}

async function chatAcross(one, other) {
  const [surfer, vendor] = [await one.newSurfer(), await visibleVendor(one)];
  const { id: threadId } = await surfer.post("/threads", { vendorId: vendor.id });
  const [sender, hearer] = [await connect(one, surfer), await connect(other, vendor)];
  return { surfer, vendor, threadId, sender, hearer };
}

test("200 surfers race for one slot through two servers, 20 times over", async () => {
  const servers = await twoServers();
  const vendor = await visibleVendor(servers[0]);
  const surfers = await Promise.all(
    Array.from({ length: 200 }, (_, index) => servers[index % 2].newSurfer()),
  );

  const winners = [];
  for (let day = 10; day < 30; day++) {
    const replies = await Promise.all(
      surfers.map(async (surfer) => {
        const hold = holdFor(vendor, `2027-03-${day} 09:00`);
        const held = await surfer.request("POST", "/bookings", hold);
        if (held.status !== 200) return held;
        return surfer.request("POST", `/bookings/${hold.id}/pay`, { cardToken: "demo-card" });
      }),
    );
    const won = replies.filter(({ status }) => status === 200);
    const lost = replies.filter(({ status }) => status !== 200);
    expect(won).toHaveLength(1);
    expect(new Set(lost.map(({ status, body }) => `${status} ${body.error.message}`))).toEqual(
      new Set(["409 Slot no longer available"]),
    );
    winners.push(won[0].body.bookings[0].id);
  }

  expect((await servers[1].anonymous.get("/demo/payments")).items).toEqual(
    winners.map((bookingId) => ({ op: "authorize", bookingId, amountCents: 13_200 })),
  );
}, 300_000);

test("messages, signed links, sign-outs and rate limits carry across servers", async () => {
  const [one, other] = await twoServers({ RATE_LIMITS: "on" });
  const { surfer, vendor, threadId, sender, hearer } = await chatAcross(one, other);

  // The second is too large for NOTIFY, so it goes through the attachments table.
  for (const body of ["Surf's up", "🌊".repeat(2000)]) {
    const [heard] = await Promise.all([next(hearer, "message:new"), say(sender, threadId, body)]);
    expect(heard.body).toBe(body);
  }

  const { url } = await uploadPicture(surfer);
  expect((await other.anonymous.request("GET", url)).status).toBe(200);

  await Promise.all([next(hearer, "disconnect"), vendor.post("/auth/logout")]);
  expect((await other.as(vendor.token).request("GET", "/me")).status).toBe(401);

  const askForCode = (server) =>
    server.anonymous.request("POST", "/auth/request", { email: "sam@example.com" });
  for (let asked = 0; asked < 10; asked++) expect((await askForCode(one)).status).toBe(200);
  expect((await askForCode(other)).status).toBe(429);
}, 120_000);

test("a lost database gives 503s, then everything comes back by itself", async () => {
  const [one, other] = await twoServers();
  const { surfer, threadId, sender, hearer } = await chatAcross(one, other);
  const reconnected = Promise.all([sender, hearer].map((socket) => next(socket, "connect")));

  await postgres.crash();
  try {
    expect((await one.anonymous.request("GET", "/health")).status).toBe(200);
    expect((await one.anonymous.request("GET", "/ready")).status).toBe(503);
    expect((await surfer.request("GET", "/vendors")).body.error.code).toBe("unavailable");
    expect((await say(sender, threadId, "Anyone there?")).error.status).toBe(503);
  } finally {
    await postgres.start();
  }

  await eventually(() => surfer.get("/vendors"));
  // Apps may have missed events, so they are made to reconnect, which is when they catch up.
  await reconnected;
  const [heard] = await Promise.all([next(hearer, "message:new"), say(sender, threadId, "Back")]);
  expect(heard.body).toBe("Back");
  expect(await Promise.all([one.stop(), other.stop()])).toEqual([0, 0]);
}, 120_000);

test("a stopping server finishes the request that it has begun", async () => {
  const server = await demoOn(await postgres.newStorage());
  const socket = await connect(server, await server.newSurfer());
  const slow = request(`${server.url}/auth/verify`, {
    method: "POST",
    headers: { "content-type": "application/json", expect: "100-continue" },
  });
  await once(slow, "continue");

  const stopped = server.stop();
  await next(socket, "disconnect");
  slow.end(JSON.stringify({ email: "late@example.com", code: "000000" }));

  const [reply] = await once(slow, "response");
  expect(reply.resume().statusCode).toBe(200);
  expect(await stopped).toBe(0);
});
