import { eq } from "drizzle-orm";
import { beforeEach, expect, test, vi } from "vitest";
import { DAY } from "@/domain/time";
import { completedSession } from "@/server/admin/testing/scenes";
import { media } from "@/server/db/schema/media";
import { newVendor } from "@/server/testing/market";
import { sharedTestServer, TEST_START } from "@/server/testing/server";
import { inUploadTurn } from "./allowance";
import { download, onDisk } from "./testing/harness";
import { samplePhoto } from "./testing/samples";
import { upload, uploadForm } from "./testing/upload";

const GIB = 2 ** 30;
const server = sharedTestServer();
beforeEach(() => server.clock.set(TEST_START));

const tryUpload = async (user) => user.request("POST", "/media", uploadForm(await samplePhoto()));

/** Puts on record that a person has just uploaded this many bytes, and gives the files' ids. */
async function charge(user, bytes) {
  const file = { ownerId: user.id, kind: "photo", width: 1, height: 1, placeholder: "" };
  const rows = Array.from({ length: Math.ceil(bytes / GIB) }, (_, index) => ({
    ...file,
    bytes: Math.min(GIB, bytes - index * GIB),
    createdAt: server.clock.now(),
  }));
  return (await server.ctx.db.insert(media).values(rows).returning()).map(({ id }) => id);
}

test("an upload counts for what it takes on disk", async () => {
  const { mediaId, url, thumbUrl, fullUrl } = await upload(await server.newSurfer());
  const files = await Promise.all([url, thumbUrl, fullUrl].map((link) => download(server, link)));
  const [row] = await server.ctx.db.select().from(media).where(eq(media.id, mediaId));
  expect(row.bytes).toBe(files.reduce((sum, { bytes }) => sum + bytes.length, 0));
});

test("of uploads sent together for the last of the allowance, one is kept", async () => {
  const [user, other] = [await server.newSurfer(), await server.newSurfer()];
  await charge(user, 10 * GIB - 1);
  const before = await onDisk(server);
  const replies = await Promise.all([1, 2, 3].map(() => tryUpload(user)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  expect(await onDisk(server)).toHaveLength(before.length + 3);
  expect((await tryUpload(user)).body.error.message).toMatch(/10 GB .* 30 days/);
  expect((await tryUpload(other)).status).toBe(200);
});

test("a file stops counting after 30 days", async () => {
  const user = await server.newSurfer();
  await charge(user, 10 * GIB);
  server.clock.set(TEST_START + 29 * DAY);
  expect((await tryUpload(user)).status).toBe(409);
  server.clock.set(TEST_START + 31 * DAY);
  expect((await tryUpload(user)).status).toBe(200);
});

test("a file stops counting once it is deleted from the disk", async () => {
  const user = await server.newSurfer();
  const [avatarMediaId] = await charge(user, 10 * GIB);
  await user.patch("/me", { avatarMediaId });
  await user.patch("/me", { avatarMediaId: null });
  expect((await tryUpload(user)).status).toBe(409);
  await server.runner.runDue();
  expect((await tryUpload(user)).status).toBe(200);
});

test("a file stops counting once it is delivered", async () => {
  const vendor = await newVendor(server, { type: "photographer" });
  const { id } = await completedSession(server, await server.newSurfer(), vendor);
  const [mediaId] = await charge(vendor, 10 * GIB);
  expect((await tryUpload(vendor)).status).toBe(409);
  await vendor.post(`/bookings/${id}/media`, { mediaId });
  expect((await tryUpload(vendor)).status).toBe(200);
});

test("an upload that ends after its account was deleted is not kept", async () => {
  const user = await server.newSurfer();
  const before = await onDisk(server);
  const limit = vi.spyOn(server.ctx, "limit").mockImplementationOnce(() => user.delete("/me"));
  expect((await tryUpload(user)).status).toBe(401);
  limit.mockRestore();
  expect(await onDisk(server)).toEqual(before);
});

test("a person's 52nd simultaneous upload waits for a turn, and no one else's does", async () => {
  const endings = [];
  const begin = () => new Promise((resolve) => endings.push(resolve));
  const uploads = Array.from({ length: 52 }, () => inUploadTurn("busy", begin));
  expect(await inUploadTurn("other", async () => endings.length)).toBe(51);
  endings[0]();
  await vi.waitFor(() => expect(endings).toHaveLength(52));
  for (const end of endings) end();
  await Promise.all(uploads);
});
