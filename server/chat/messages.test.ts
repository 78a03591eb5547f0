import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { DAY } from "@/domain/time";
import { upload } from "@/server/media/testing/upload";
import { sharedTestServer, startTestServer, TEST_START } from "@/server/testing/server";
import { newChat } from "./testing/chat";
import { allMessages, device, next } from "./testing/talk";

const server = sharedTestServer();
const noticesOf = async (user) =>
  (await user.get("/notifications")).items.filter(({ kind }) => kind === "message");

describe("sending", () => {
  it("stores a message before its ack, and tells the other side and the sender's other devices", async () => {
    const { surfer, vendor, threadId, sam, vera } = await newChat(server);
    const tablet = await device(server, surfer, threadId);
    const stranger = await device(server, await server.newSurfer(), threadId);

    const message = await sam.say("  <b>Hi</b> 🏄  ");

    expect(message).toMatchObject({ threadId, seq: 1, senderId: surfer.id, body: "<b>Hi</b> 🏄" });
    expect(await allMessages(vendor, threadId)).toEqual([message]);
    expect(await vera.heard("message:new")).toEqual([message]);
    expect(await tablet.heard("message:new")).toEqual([message]);
    expect(await sam.heard("message:new")).toEqual([]);
    expect(await stranger.heard("message:new")).toEqual([]);
  });

  it("gives one row, one bubble, one notification and four acks for one id sent four times", async () => {
    const { vendor, threadId, sam, vera } = await newChat(server);
    const id = randomUUID();
    for (let copy = 0; copy < 3; copy += 1)
      sam.socket.emit("message:send", { id, threadId, body: "Hi" });
    sam.socket.emit("message:send", { id, threadId, body: "Changed" });
    await sam.say("Last");

    const acks = (await sam.heard("message:ack")).filter((ack) => ack.id === id);
    expect(acks.map(({ message }) => message.body)).toEqual(["Hi", "Hi", "Hi", "Hi"]);
    const bubbles = (await vera.heard("message:new")).sort((one, other) => one.seq - other.seq);
    expect(bubbles.map(({ body }) => body)).toEqual(["Hi", "Last"]);
    expect(await allMessages(vendor, threadId)).toHaveLength(2);
    expect(await noticesOf(vendor)).toHaveLength(1);
  });

  it("stores a burst on one socket in the order sent", async () => {
    const { vendor, threadId, sam } = await newChat(server);
    const bodies = Array.from({ length: 40 }, (_, index) => `#${index}`);
    await Promise.all(bodies.map((body) => sam.say(body)));
    expect((await allMessages(vendor, threadId)).map(({ body }) => body)).toEqual(bodies);
  });

  it("refuses another message's id without showing that message", async () => {
    const { sam, vera } = await newChat(server);
    const { id } = await sam.say("Private");
    const other = await newChat(server);
    for (const thief of [vera, other.sam]) {
      const ack = await thief.send({ id, body: "Mine" });
      expect(ack).toEqual({ id, error: expect.objectContaining({ status: 409 }) });
    }
  });

  it("counts the limit in code points", async () => {
    const { sam } = await newChat(server);
    expect((await sam.say("🏄".repeat(2000))).seq).toBe(1);
    expect((await sam.send({ body: "a".repeat(2001) })).error.message).toContain("2,000");
  });

  it("answers malformed events with an error and carries on", async () => {
    const { vendor, threadId, sam } = await newChat(server);
    const id = randomUUID();
    const shapes = [undefined, null, 7, "text", [], {}, { id: 7 }, { threadId: "x", messageId: 1 }];
    const fields = [
      { body: " " },
      { body: 7 },
      { body: "\0" },
      { imageUrl: "https://example.com/a.jpg" },
    ];

    for (const payload of [...shapes, ...fields.map((bad) => ({ id, threadId, ...bad }))]) {
      sam.socket.emit("message:send", payload);
      expect((await next(sam.socket, "message:ack")).error).toMatchObject({ status: 400 });
    }
    for (const event of ["message:read", "typing"]) {
      for (const payload of shapes) {
        sam.socket.emit(event, payload);
        expect(await next(sam.socket, "refused")).toMatchObject({ event, error: { status: 400 } });
      }
    }
    await sam.say("Still here");
    expect(await allMessages(vendor, threadId)).toHaveLength(1);
  });

  it("keeps strangers and admins out of a thread", async () => {
    const { threadId, sam } = await newChat(server);
    const message = await sam.say("Private");
    for (const outsider of [await server.newSurfer(), await server.admin()]) {
      const { send, socket } = await device(server, outsider, threadId);
      expect((await send({ body: "Hi" })).error.status).toBe(404);
      for (const event of ["message:read", "typing"]) {
        socket.emit(event, { threadId, messageId: message.id });
        expect((await next(socket, "refused")).error.status).toBe(404);
      }
    }
  });

  it("passes typing to the other side only", async () => {
    const { threadId, sam, vera } = await newChat(server);
    sam.socket.emit("typing", { threadId });
    expect(await next(vera.socket, "typing")).toEqual({ threadId });
    expect(await sam.heard("typing")).toEqual([]);
  });
});

describe("pictures", () => {
  it("sends the sender's own upload, by a link that has expired too", async () => {
    const { surfer, sam, vera } = await newChat(server);
    const { url, mediaId } = await upload(surfer);
    await server.setClock(TEST_START + 2 * DAY);

    expect((await vera.send({ imageUrl: url })).error.status).toBe(404);
    const message = await sam.say("", { imageUrl: url });

    expect(message.image.mediaId).toBe(mediaId);
    expect((await fetch(server.url + url)).ok).toBe(false);
    expect((await fetch(server.url + message.imageUrl)).ok).toBe(true);
  });
});

describe("reading", () => {
  it("reads up to a message, never back, and tells both sides' devices", async () => {
    const { surfer, vendor, threadId, sam, vera } = await newChat(server);
    const tablet = await device(server, vendor, threadId);
    const [first, reply, second] = [await sam.say("1"), await vera.say("2"), await sam.say("3")];
    await sam.say("4");

    const mark = await vera.read(second);
    await vera.read(first);

    expect(mark).toEqual({ threadId, messageId: second.id, readerId: vendor.id, seq: 3 });
    expect(await sam.heard("message:read")).toEqual([mark]);
    expect(await tablet.heard("message:read")).toEqual([mark]);
    const read = (await allMessages(surfer, threadId)).filter(({ readAt }) => readAt);
    expect(read.map(({ id }) => id)).toEqual([first.id, second.id]);
    expect(await vendor.get(`/threads/${threadId}`)).toMatchObject({ unreadCount: 1, readSeq: 3 });
    expect(await surfer.get(`/threads/${threadId}`)).toMatchObject({
      unreadCount: 1,
      peerReadSeq: 3,
    });
    await sam.read(reply);
    expect((await surfer.get("/threads")).unreadCount).toBe(0);
  });

  it("raises one notification a thread, without the text, until all is read", async () => {
    const { vendor, threadId, sam, vera } = await newChat(server);
    const [first, second] = [await sam.say("Secret one"), await sam.say("Secret two")];
    const unread = async () => (await noticesOf(vendor)).filter(({ read }) => !read);

    await vera.read(first);
    expect(await unread()).toMatchObject([{ refId: threadId, title: "Message from Sam Surfer" }]);
    expect(JSON.stringify(await unread())).not.toContain("Secret");
    await vera.read(second);
    expect(await unread()).toEqual([]);
    await sam.say("Three");
    expect(await unread()).toHaveLength(1);
  });
});

describe("signing out", () => {
  it("closes that sign-in's sockets", async () => {
    const { surfer, sam } = await newChat(server);
    const closed = next(sam.socket, "disconnect");
    await surfer.post("/auth/logout");
    expect(await closed).toBe("io server disconnect");
  });

  it("stops a socket whose token has lapsed", async ({ onTestFinished }) => {
    const own = await startTestServer();
    onTestFinished(() => own.close());
    const { sam } = await newChat(own);
    const closed = next(sam.socket, "disconnect");
    await own.setClock(TEST_START + 91 * DAY);

    expect((await sam.send({ body: "Late" })).error.status).toBe(401);
    expect(await closed).toBe("io server disconnect");
  });
});
