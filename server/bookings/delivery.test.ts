import { beforeEach, describe, expect, test } from "vitest";
import { HOUR, MINUTE } from "@/domain/time";
import { download } from "@/server/media/testing/harness";
import { upload } from "@/server/media/testing/upload";
import { bookConfirmed, newVendor } from "@/server/testing/market";
import { sharedTestServer, TEST_START } from "@/server/testing/server";
import { at } from "@/server/testing/time";

const server = sharedTestServer();
const DONE = at("2027-03-05 10:30");
let surfer, vendor, id;

async function startSession(client, start) {
  const booking = await bookConfirmed(client, vendor, start);
  server.clock.set(at(start));
  await vendor.post(`/bookings/${booking.id}/start`);
  return booking.id;
}

beforeEach(async () => {
  server.clock.set(TEST_START);
  [surfer, vendor] = [await server.newSurfer(), await newVendor(server, { type: "photographer" })];
  id = await startSession(surfer, "2027-03-05 09:00");
});

function complete() {
  server.clock.set(DONE);
  return vendor.post(`/bookings/${id}/complete`);
}

/** Gives the delivered item. */
async function deliver(file = undefined, bookingId = id) {
  const { mediaId } = file ?? (await upload(vendor));
  const { deliveredMedia } = await vendor.post(`/bookings/${bookingId}/media`, { mediaId });
  return deliveredMedia.find((item) => item.mediaId === mediaId);
}

const withdraw = (item, who = vendor) => who.request("DELETE", `/bookings/${id}/media/${item.id}`);
const seenBy = (who) => who.get(`/bookings/${id}`);
const filesOf = async (who) => (await seenBy(who)).deliveredMedia.map((item) => item.id);
const news = async (who) => (await who.get("/notifications")).items;
const statusOf = async (link) => (await download(server, link)).status;

test("with nothing delivered after 48 h, both are reminded of the dispute deadline", async () => {
  await complete();
  await server.setClock(DONE + 49 * HOUR);
  for (const who of [surfer, vendor]) expect((await news(who))[0].kind).toBe("delivery_reminder");
});

test("delivered media is shown to the pair, and to an admin only in a dispute", async () => {
  await complete();
  const ids = [(await deliver()).id, (await deliver()).id];
  const foreign = await vendor.request("POST", `/bookings/${id}/media`, await upload(surfer));
  expect(foreign.status).toBe(404);
  await server.setClock(DONE + 49 * HOUR);
  expect((await news(surfer)).slice(0, 2)).toMatchObject([
    { kind: "media_delivered" },
    { kind: "booking_completed" },
  ]);
  const admin = await server.admin();
  expect([await filesOf(surfer), await filesOf(admin)]).toEqual([ids, []]);
  await surfer.post(`/bookings/${id}/dispute`, { reason: "Blurred" });
  expect(await filesOf(admin)).toEqual(ids);
});

describe("withdrawing a file", () => {
  test("stops serving it, keeps the others in order, and is on the record", async () => {
    expect((await seenBy(vendor)).actions).not.toContain("media/withdraw");
    const [first, second, third] = [await deliver(), await deliver(), await deliver()];
    expect((await seenBy(vendor)).actions).toContain("media/withdraw");
    for (const item of [first, second]) expect((await withdraw(item)).status).toBe(200);

    expect([await statusOf(first.url), await statusOf(third.url)]).toEqual([404, 200]);
    expect((await news(surfer))[0]).toMatchObject({
      title: "Vera Vendor withdrew a delivered file",
      body: "You have 1 file from Fri, Mar 5 at 9:00 AM.",
    });
    expect((await seenBy(surfer)).timeline.slice(-2)).toMatchObject([
      { event: "started" },
      { event: "delivery_withdrawn", by: "vendor" },
    ]);
    const fourth = await deliver();
    expect(await filesOf(surfer)).toEqual([third.id, fourth.id]);
  });

  test("ends the wrong client's links, though the right client has the same file", async () => {
    const file = await upload(vendor);
    const wrong = await deliver(file);
    const rightId = await startSession(await server.newSurfer(), "2027-03-05 12:00");
    const right = await deliver(file, rightId);
    expect((await withdraw(right)).status).toBe(404);
    await withdraw(wrong);

    const unbound = wrong.url.replace(/delivery=[^&]+&/, "");
    const links = [wrong.url, wrong.fullUrl, unbound, wrong.url.replace(wrong.id, right.id)];
    expect(await Promise.all(links.map(statusOf))).toEqual([404, 404, 404, 404]);
    expect(await statusOf(right.url)).toBe(200);
  });

  test("is for the booking's vendor alone, and happens once", async () => {
    const [item, kept] = [await deliver(), await deliver()];
    const others = [surfer, await newVendor(server), await server.admin()];
    const refused = await Promise.all(others.map((who) => withdraw(item, who)));
    expect(refused.map(({ status }) => status)).toEqual([403, 404, 403]);
    const twice = await Promise.all([withdraw(item), withdraw(item)]);
    expect(twice.map(({ status }) => status).sort()).toEqual([200, 404]);
    expect(await filesOf(surfer)).toEqual([kept.id]);
  });

  test("ends 48 h after completion, a day before disputes do", async () => {
    await complete();
    const [first, second] = [await deliver(), await deliver()];
    server.clock.set(DONE + 48 * HOUR - MINUTE);
    expect((await withdraw(first)).status).toBe(200);
    server.clock.set(DONE + 48 * HOUR + MINUTE);
    expect((await seenBy(vendor)).actions).toEqual(["media"]);
    expect((await withdraw(second)).body.error.message).toMatch(/48 hours/);
    expect(await filesOf(surfer)).toEqual([second.id]);
  });

  test("that leaves nothing brings the reminder of the dispute deadline back", async () => {
    await complete();
    await withdraw(await deliver());
    await server.setClock(DONE + 49 * HOUR);
    expect((await news(surfer))[0].kind).toBe("delivery_reminder");
  });

  test("is refused during a dispute, and after one, since there can be no second", async () => {
    await complete();
    const item = await deliver();
    await surfer.post(`/bookings/${id}/dispute`, { reason: "Not me" });
    expect((await withdraw(item)).status).toBe(409);
    await (await server.admin()).post(`/admin/bookings/${id}/dismiss`);
    expect((await withdraw(item)).status).toBe(409);
    expect(await statusOf(item.url)).toBe(200);
  });
});
