import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { upload } from "@/server/media/testing/upload";
import { book, changeVendor, holdFor, newVendor } from "@/server/testing/market";
import { sharedTestServer } from "@/server/testing/server";
import { newChat } from "./testing/chat";
import { allMessages, next } from "./testing/talk";

const server = sharedTestServer();
const statusOf = async (user, ...request) => (await user.request(...request)).status;
const hide = (vendor) => changeVendor(server, vendor, { approval: "suspended" });

describe("opening a thread", () => {
  it("gives a pair one thread, from a profile or from either side of a booking", async () => {
    const [surfer, vendor] = [await server.newSurfer(), await newVendor(server)];
    const { id: bookingId } = await book(surfer, vendor, "2027-03-05 09:00");
    const threads = await Promise.all([
      surfer.post("/threads", { vendorId: vendor.id }),
      surfer.post("/threads", { bookingId }),
      vendor.post("/threads", { bookingId }),
    ]);
    expect(new Set(threads.map(({ id }) => id)).size).toBe(1);
    expect(threads[2].peer).toEqual({ id: surfer.id, displayName: "Sam Surfer", avatarUrl: null });
    expect(await statusOf(await server.newSurfer(), "POST", "/threads", { bookingId })).toBe(404);
  });

  it("refuses a hidden vendor, a vendor who writes first, and bad input", async () => {
    const [surfer, vendor] = [await server.newSurfer(), await newVendor(server)];
    const hidden = await newVendor(server, { approval: "pending" });
    const open = (user, body) => statusOf(user, "POST", "/threads", body);

    expect(await open(surfer, { vendorId: hidden.id })).toBe(404);
    expect(await open(hidden, { vendorId: vendor.id })).toBe(403);
    expect(await open(surfer, {})).toBe(400);
    expect(await open(surfer, { vendorId: vendor.id, bookingId: randomUUID() })).toBe(400);
    expect((await surfer.get("/threads")).items).toEqual([]);
  });

  it("keeps a hidden vendor's thread writable only for a pair with a booking", async () => {
    const [booked, unbooked] = [await newChat(server), await newChat(server)];
    await book(booked.surfer, booked.vendor, "2027-03-05 09:00");
    await Promise.all([hide(booked.vendor), hide(unbooked.vendor)]);

    expect((await booked.sam.say("Still on?")).seq).toBe(1);
    for (const { send } of [unbooked.sam, unbooked.vera]) {
      expect((await send({ body: "Hi" })).error).toMatchObject({
        status: 403,
        code: "chat_closed",
      });
    }
    expect((await unbooked.surfer.get(`/threads/${unbooked.threadId}`)).closed).toBe(
      "vendorHidden",
    );
  });
});

describe("lists", () => {
  it("pages threads by their latest message, and searches names literally", async () => {
    const jose = await newChat(server, { displayName: "José 100%" });
    const { surfer } = jose;
    const kai = await newChat(server, { surfer, displayName: "Kai" });
    await kai.vera.say("One");
    await server.setClock("2027-03-01 09:00");
    await jose.vera.say("Two");
    const last = await jose.vera.say("Three");

    const first = await surfer.get("/threads?limit=1");
    expect(first).toMatchObject({ unreadCount: 3, items: [{ unreadCount: 2, lastMessage: last }] });
    expect(await surfer.get(`/threads?limit=1&cursor=${first.nextCursor}`)).toMatchObject({
      items: [{ id: kai.threadId }],
      nextCursor: null,
    });
    for (const q of ["jose", "%25"]) {
      expect((await surfer.get(`/threads?q=${q}`)).items).toMatchObject([{ id: jose.threadId }]);
    }
  });

  it("pages messages newest first, unmoved by later arrivals", async () => {
    const { surfer, threadId, sam } = await newChat(server);
    const path = `/threads/${threadId}/messages`;
    const bodies = ({ items }) => items.map(({ body }) => body).join("");
    expect(await surfer.get(path)).toEqual({ items: [], nextCursor: null });
    for (const body of "abcd") await sam.say(body);

    const first = await surfer.get(`${path}?limit=2`);
    await sam.say("e");
    const second = await surfer.get(`${path}?limit=2&cursor=${first.nextCursor}`);

    expect([bodies(first), bodies(second), second.nextCursor]).toEqual(["dc", "ba", null]);
    expect(bodies(await surfer.get(`${path}?before=4`))).toBe("cba");
    expect(bodies(await surfer.get(`${path}?before=${Number.MAX_SAFE_INTEGER}`))).toBe("edcba");
    expect(await statusOf(surfer, "GET", `${path}?cursor=nonsense`)).toBe(400);
    expect(await statusOf(await server.newSurfer(), "GET", path)).toBe(404);
  });

  it("takes the largest cursor that can be written", async () => {
    const surfer = await server.newSurfer();
    const cursor = `99999999999999_${randomUUID()}`;
    expect(await statusOf(surfer, "GET", `/threads?cursor=${cursor}`)).toBe(200);
    expect(await statusOf(surfer, "GET", `/blocks?cursor=${cursor}`)).toBe(200);
  });
});

describe("blocks", () => {
  it("stops messages and bookings both ways, until the blocker lifts it", async () => {
    const { surfer, vendor, threadId, sam, vera } = await newChat(server);
    const earlier = await sam.say("Before");
    await vendor.put(`/blocks/${surfer.id}`);
    await vendor.put(`/blocks/${surfer.id}`);
    await surfer.delete(`/blocks/${vendor.id}`);

    for (const { send } of [sam, vera]) {
      expect((await send({ body: "Hi" })).error).toMatchObject({ status: 403, code: "blocked" });
    }
    expect(await statusOf(surfer, "POST", "/bookings", holdFor(vendor, "2027-03-05 09:00"))).toBe(
      403,
    );
    expect((await vendor.get(`/threads/${threadId}`)).closed).toBe("youBlocked");
    expect((await surfer.get(`/threads/${threadId}`)).closed).toBe("blocked");
    expect((await vendor.get("/blocks")).items).toMatchObject([{ id: surfer.id }]);
    expect((await surfer.get("/blocks")).items).toEqual([]);
    // Its ack may have been lost, and it must not now read as failed.
    expect(await sam.say("Before", { id: earlier.id })).toEqual(earlier);

    await vendor.delete(`/blocks/${surfer.id}`);
    expect((await sam.say("After")).seq).toBe(2);
  });

  it("makes no new thread between a blocked pair", async () => {
    const [surfer, vendor] = [await server.newSurfer(), await newVendor(server)];
    await vendor.put(`/blocks/${surfer.id}`);
    expect(await statusOf(surfer, "POST", "/threads", { vendorId: vendor.id })).toBe(403);
    expect((await vendor.get("/threads")).items).toEqual([]);
  });

  it("refuses oneself, an admin and nobody", async () => {
    const surfer = await server.newSurfer();
    expect(await statusOf(surfer, "PUT", `/blocks/${surfer.id}`)).toBe(400);
    expect(await statusOf(surfer, "PUT", `/blocks/${(await server.admin()).id}`)).toBe(404);
    expect(await statusOf(surfer, "PUT", `/blocks/${randomUUID()}`)).toBe(404);
  });
});

it("erases a deleted person's words and pictures, and leaves the thread to be read", async () => {
  const { surfer, vendor, threadId, sam, vera } = await newChat(server);
  await vera.say("Mine stays");
  const last = await sam.say("Look", { imageUrl: (await upload(surfer)).url });
  const closed = next(sam.socket, "disconnect");

  await surfer.delete("/me");

  await closed;
  expect(await allMessages(vendor, threadId)).toMatchObject([
    { body: "Mine stays", erased: false },
    { body: "", imageUrl: null, erased: true },
  ]);
  expect((await fetch(server.url + last.imageUrl)).status).toBe(404);
  expect((await vera.send({ body: "Hello?" })).error.status).toBe(403);
  await vera.read(last);
  expect(await vendor.get(`/threads/${threadId}`)).toMatchObject({
    peer: { displayName: "Former user" },
    closed: "deleted",
    unreadCount: 0,
  });
});
