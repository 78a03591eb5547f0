import { beforeEach, expect, test } from "vitest";
import { visibleVendor } from "@/e2e/testing/vendors";
import { upload } from "@/server/media/testing/upload";
import { newVendor } from "@/server/testing/market";
import { sharedTestServer } from "@/server/testing/server";
import { allPages, completedSession, recordOf, say } from "./testing/scenes";

const RUDE_BIO = "Rude words, and enough of them to make a whole bio.";

const server = sharedTestServer();
let admin, surfer;
beforeEach(async () => {
  [admin, surfer] = [await server.admin(), await server.newSurfer()];
});

const report = async (user, kind, refId, reason = "This is abusive.") =>
  (await user.post("/reports", { kind, refId, reason })).id;
const inQueue = async (id) =>
  (await allPages(admin, "/admin/reports")).find((each) => each.id === id);
const remove = (id) => admin.post(`/admin/reports/${id}/remove`, { reason: "Against the terms." });
const statusOf = async (url) => (await server.anonymous.request("GET", url)).status;
const bodiesIn = async (thread) =>
  (await surfer.get(`/threads/${thread.id}/messages`)).items.map(({ body }) => body).reverse();

test("a removed review leaves the vendor's rating as if it had never been given", async () => {
  const [vendor, troll] = [await newVendor(server), await server.newSurfer()];
  const good = await completedSession(server, surfer, vendor);
  await surfer.post(`/bookings/${good.id}/review`, { stars: 4 });
  const bad = await completedSession(server, troll, vendor, "2027-03-04");
  const { review } = await troll.post(`/bookings/${bad.id}/review`, { stars: 1, comment: "Slur" });
  const [first, second] = [
    await report(vendor, "review", review.id),
    await report(surfer, "review", review.id),
  ];
  expect(await inQueue(first)).toMatchObject({
    reporter: { id: vendor.id },
    subject: { id: troll.id },
    texts: ["1 of 5 stars", "Slur"],
  });

  await remove(first);
  expect(await surfer.get(`/vendors/${vendor.id}`)).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  expect(await surfer.get(`/vendors/${vendor.id}/reviews`)).toMatchObject({
    items: [{ stars: 4 }],
    starCounts: [0, 0, 0, 1, 0],
  });
  expect(await inQueue(second)).toBeUndefined();
  expect((await admin.request("POST", `/admin/reports/${second}/remove`)).status).toBe(409);
  const again = await troll.request("POST", `/bookings/${bad.id}/review`, { stars: 1 });
  expect(again.status).toBe(409);
  expect(await recordOf(admin, first)).toMatchObject([
    { action: "content_removed", reason: "Against the terms.", subject: { id: troll.id } },
  ]);
});

test("a removed portfolio item stops being served, and can hide its vendor", async () => {
  const vendor = await visibleVendor(server);
  const [item] = (await surfer.get(`/vendors/${vendor.id}`)).portfolio;
  const id = await report(surfer, "portfolio_item", item.id);
  expect(await statusOf((await inQueue(id)).media[0].url)).toBe(200);

  await remove(id);
  expect(await statusOf(item.url)).toBe(404);
  expect(await vendor.get("/vendors/me")).toMatchObject({ visible: false, missing: ["portfolio"] });
  expect((await vendor.get("/notifications")).items[0].title).toBe("A portfolio item was removed");
});

test("a removed profile loses its name, picture and words", async () => {
  const vendor = await newVendor(server, { displayName: "Rude Name", bio: RUDE_BIO });
  await vendor.patch("/vendors/me", { meetingPoints: { [vendor.beachId]: "Rude place" } });
  const { avatarUrl } = await vendor.patch("/me", {
    avatarMediaId: (await upload(vendor)).mediaId,
  });

  const id = await report(surfer, "profile", vendor.id);
  expect(await inQueue(id)).toMatchObject({
    texts: [RUDE_BIO, "Rude place"],
    media: [{ kind: "photo", thumbUrl: expect.stringContaining(avatarUrl) }],
  });

  await remove(id);
  expect(await statusOf(avatarUrl)).toBe(404);
  expect(await vendor.get("/vendors/me")).toMatchObject({
    displayName: "Lineup member",
    avatarUrl: null,
    bio: "",
    visible: false,
  });
});

test.each([
  ["message", ["Hello", "Are you free?", ""]],
  ["thread", ["", "Are you free?", ""]],
  ["user", ["", "Are you free?", ""]],
])("a reported %s shows and erases only the other person's words", async (kind, left) => {
  const vendor = await newVendor(server);
  const thread = await surfer.post("/threads", { vendorId: vendor.id });
  const bystander = await server.newSurfer();
  const elsewhere = await bystander.post("/threads", { vendorId: vendor.id });
  await say(server, vendor, elsewhere, "Private");
  await say(server, vendor, thread, "Hello");
  await say(server, surfer, thread, "Are you free?");
  const messageId = await say(server, vendor, thread, "Threat", (await upload(vendor)).mediaId);

  const id = await report(
    surfer,
    kind,
    { message: messageId, thread: thread.id }[kind] ?? vendor.id,
  );
  const { texts, media } = await inQueue(id);
  expect(texts).toEqual(kind === "message" ? ["Threat"] : ["Hello", "Threat"]);

  await remove(id);
  expect(await bodiesIn(thread)).toEqual(left);
  expect(await statusOf(media[0].url)).toBe(404);
  const { items } = await bystander.get(`/threads/${elsewhere.id}/messages`);
  expect(items).toMatchObject([{ body: "Private" }]);
});

test("no one can report a chat that is not theirs, or themselves", async () => {
  const [vendor, stranger] = [await newVendor(server), await server.newSurfer()];
  const thread = await surfer.post("/threads", { vendorId: vendor.id });
  const messageId = await say(server, surfer, thread, "Hello");
  const attempt = async (user, kind, refId) =>
    (await user.request("POST", "/reports", { kind, refId, reason: "Why not" })).status;

  expect(await attempt(stranger, "thread", thread.id)).toBe(404);
  expect(await attempt(stranger, "message", messageId)).toBe(404);
  expect(await attempt(surfer, "profile", stranger.id)).toBe(404);
  expect(await attempt(surfer, "message", messageId)).toBe(400);
});

test("reporting twice makes one report, and dismissing it keeps the content", async () => {
  const vendor = await newVendor(server);
  const id = await report(surfer, "profile", vendor.id, "First thought");
  expect(await report(surfer, "profile", vendor.id, "Second thought")).toBe(id);
  expect(await inQueue(id)).toMatchObject({ reason: "Second thought" });

  await admin.post(`/admin/reports/${id}/dismiss`);
  expect(await inQueue(id)).toBeUndefined();
  expect(await vendor.get("/vendors/me")).toMatchObject({ visible: true });
});

test("a report of something since deleted can still be closed", async () => {
  const vendor = await visibleVendor(server);
  const [item] = (await surfer.get(`/vendors/${vendor.id}`)).portfolio;
  const id = await report(surfer, "portfolio_item", item.id);
  await vendor.delete(`/vendors/me/portfolio/${item.id}`);

  expect(await inQueue(id)).toMatchObject({ texts: [], media: [] });
  await remove(id);
  expect(await inQueue(id)).toBeUndefined();
});
