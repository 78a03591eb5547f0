import { beforeAll, expect, test } from "vitest";
import { HOUR, MINUTE } from "@/domain/time";
import { sharedTestServer } from "@/server/testing/server";
import { mediaIdIn } from "./links";
import { download } from "./testing/harness";
import { sampleClip } from "./testing/samples";
import { upload } from "./testing/upload";

const server = sharedTestServer();
let user;
beforeAll(async () => {
  user = await server.newSurfer();
});

const statusOf = async (link: string) => (await download(server, link)).status;
const unsigned = (link: string) => link.replace(/\?.*/, "");

test("an upload opens only by its own signed link", async () => {
  const [mine, other] = [await upload(user), await upload(user)];
  const { status, headers } = await download(server, mine.url);
  expect(status).toBe(200);
  expect(headers.get("cache-control")).toMatch(/^private, max-age=8\d{4}$/);

  expect(await statusOf(unsigned(mine.url))).toBe(404);
  expect(await statusOf(mine.url.replace(mine.mediaId, other.mediaId))).toBe(404);
  expect(await statusOf(mine.url.replace("expires=1", "expires=2"))).toBe(404);
  expect(await statusOf(mine.url.slice(0, -1))).toBe(404);
});

test("a private link lasts 24 hours, and still names its upload after that", async () => {
  const { url, mediaId } = await upload(user);
  const start = server.ctx.clock.now();
  await server.setClock(start + 24 * HOUR - 5 * MINUTE);
  expect(await statusOf(url)).toBe(200);
  await server.setClock(start + 24 * HOUR);
  expect(await statusOf(url)).toBe(404);
  expect([mediaIdIn(url), mediaIdIn(server.url + url)]).toEqual([mediaId, mediaId]);
});

test("an avatar is public, and stops being served the moment it is replaced", async () => {
  const photo = await upload(user);
  const { avatarUrl } = await user.patch("/me", { avatarMediaId: photo.mediaId });
  const { status, headers } = await download(server, avatarUrl);
  expect([status, headers.get("cache-control")]).toEqual([200, "public, max-age=86400"]);

  await user.patch("/me", { avatarMediaId: null });
  expect(await statusOf(avatarUrl)).toBe(404);
  expect(await statusOf(photo.fullUrl)).toBe(404);
});

test("only its uploader can attach a file", async () => {
  const { mediaId, url } = await upload(user);
  const stranger = await server.newSurfer();
  expect((await stranger.request("PATCH", "/me", { avatarMediaId: mediaId })).status).toBe(404);
  expect(await statusOf(unsigned(url))).toBe(404);
});

test("a video is served in ranges, with a poster and a download", async () => {
  const { url, posterUrl, fullUrl } = await upload(user, await sampleClip());
  const whole = await download(server, url);
  expect(whole.headers.get("content-type")).toBe("video/mp4");

  const part = await download(server, url, { headers: { range: "bytes=10-19" } });
  expect(part.status).toBe(206);
  expect(part.headers.get("content-range")).toBe(`bytes 10-19/${whole.bytes.length}`);
  expect(part.bytes).toEqual(whole.bytes.subarray(10, 20));

  const past = await download(server, url, { headers: { range: "bytes=99999999-" } });
  expect([past.status, past.headers.get("cache-control")]).toEqual([416, "no-store"]);

  expect((await download(server, posterUrl)).headers.get("content-type")).toBe("image/jpeg");
  const saved = await download(server, fullUrl);
  expect(saved.headers.get("content-disposition")).toMatch(/^attachment; .*\.mp4"$/);
  expect(saved.bytes).toEqual(whole.bytes);
});

test.each(["video.mp4", "notes.txt", "..%2F..%2Fdatabase", "%00"])(
  "a photo has no file called %s",
  async (name) => {
    const { url } = await upload(user);
    expect(await statusOf(url.replace("display.jpg", name))).toBe(404);
  },
);
