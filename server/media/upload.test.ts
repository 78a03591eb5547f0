import { request } from "node:http";
import sharp from "sharp";
import { beforeAll, expect, test, vi } from "vitest";
import { mediaLimits } from "@/domain/media";
import { sharedTestServer, startTestServer } from "@/server/testing/server";
import { download, onDisk } from "./testing/harness";
import {
  describeClip,
  LOCATION_MARK,
  sampleClip,
  sampleHeic,
  samplePhoto,
} from "./testing/samples";
import { upload, uploadForm } from "./testing/upload";

const server = sharedTestServer();
let user;
beforeAll(async () => {
  user = await server.newSurfer();
});

const padded = (bytes: Buffer, length: number) => Buffer.concat([bytes], length);

/** Starts an upload by hand, so that a test decides how much of it is ever sent. */
function beginUpload(headers = {}) {
  const sending = request(`${server.url}/media`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${user.token}`,
      "content-type": "multipart/form-data; boundary=edge",
      ...headers,
    },
  });
  const status = new Promise((resolve) => {
    sending.on("response", (response) => resolve(response.resume().statusCode));
    sending.on("error", () => resolve("no reply"));
  });
  sending.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a.mp4"\r\n\r\n');
  return { sending, status };
}

test("HEIC bytes named wave.jpg are converted, and served as JPEG without a location", async () => {
  const view = await user.post("/media", uploadForm(await sampleHeic(), "wave.jpg", "image/jpeg"));
  expect(view).toMatchObject({ kind: "photo", width: 96, height: 64 });
  for (const link of [view.url, view.thumbUrl, view.fullUrl]) {
    const { headers, bytes } = await download(server, link);
    expect(headers.get("content-type")).toBe("image/jpeg");
    const { format, exif } = await sharp(bytes).metadata();
    expect({ format, exif }).toEqual({ format: "jpeg", exif: undefined });
  }
});

test("a sideways photo downloads upright, without its location, under a name of ours", async () => {
  const photo = await samplePhoto({ orientation: 6 });
  const view = await user.post("/media", uploadForm(photo, '../"home".html', "text/html"));
  const { headers, bytes } = await download(server, view.fullUrl);
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 400, height: 600 });
  expect(bytes.includes(LOCATION_MARK)).toBe(false);
  expect(headers.get("content-disposition")).toBe(
    `attachment; filename="lineup-${view.mediaId.slice(0, 8)}.jpg"`,
  );
});

test("a clip of 180 s is accepted, and one of 181 s is refused", async () => {
  const view = await upload(user, await sampleClip({ seconds: 180 }));
  expect(view.kind).toBe("video");
  expect(await describeClip((await download(server, view.url)).bytes)).toMatchObject({
    seconds: 180,
    indexFirst: true,
  });

  const reply = await user.request(
    "POST",
    "/media",
    uploadForm(await sampleClip({ seconds: 181 })),
  );
  expect(reply).toMatchObject({ status: 413, body: { error: { code: "video_too_long" } } });
  expect(reply.body.error.message).toContain("3 minutes");
});

test("a photo of exactly 15 MiB is accepted", async () => {
  const view = await upload(user, padded(await samplePhoto(), mediaLimits.photoBytes));
  expect(view.width).toBe(600);
});

function formWith(...fields: string[]) {
  const form = new FormData();
  for (const field of fields) form.append(field, new Blob(["x"]), "a.jpg");
  return form;
}

test.each([
  ["an empty file", 415, "empty", () => uploadForm(Buffer.alloc(0))],
  ["text named .jpg", 415, "JPEG, PNG", () => uploadForm(Buffer.from("<script></script>"))],
  [
    "a broken photo",
    415,
    "damaged",
    async () => uploadForm((await samplePhoto()).subarray(0, -900)),
  ],
  ["a broken clip", 415, "damaged", async () => uploadForm((await sampleClip()).subarray(0, 400))],
  [
    "a photo one byte too large",
    413,
    "15 MB",
    async () => uploadForm(padded(await samplePhoto(), mediaLimits.photoBytes + 1)),
  ],
  ["a file in another field", 400, '"file"', () => formWith("picture")],
  ["two files", 400, "one file", () => formWith("file", "file")],
  ["a form with no file", 400, '"file"', () => formWith()],
  ["JSON", 400, '"file"', () => ({ file: "wave.jpg" })],
])("%s gets a clear %i and leaves nothing", async (_, status, words, makeBody) => {
  const before = await onDisk(server);
  const reply = await user.request("POST", "/media", await makeBody());
  expect(reply.status).toBe(status);
  expect(reply.body.error.message).toContain(words);
  expect(await onDisk(server)).toEqual(before);
});

test("an upload that declares too many bytes is refused before they are sent", async () => {
  const { sending, status } = beginUpload({ "content-length": 2 * mediaLimits.videoBytes });
  expect(await status).toBe(413);
  sending.destroy();
});

test("an upload of undeclared length is stopped at the limit", async () => {
  const before = await onDisk(server);
  const { sending, status } = beginUpload();
  const mebibyte = Buffer.alloc(2 ** 20);
  for (let sent = 0; sent <= mediaLimits.videoBytes; sent += mebibyte.length) {
    await new Promise((resolve) => sending.write(mebibyte, resolve));
  }
  sending.end("\r\n--edge--\r\n");
  expect(await status).toBe(413);
  expect(await onDisk(server)).toEqual(before);
});

test("a form that ends early is refused", async () => {
  const before = await onDisk(server);
  const { sending, status } = beginUpload();
  sending.end(await samplePhoto());
  expect(await status).toBe(400);
  expect(await onDisk(server)).toEqual(before);
});

test("an interrupted upload leaves nothing", async () => {
  const before = await onDisk(server);
  const patiently = { timeout: 30_000 };
  const { sending } = beginUpload();
  sending.write(Buffer.alloc(100_000));
  await vi.waitFor(
    async () => expect(await onDisk(server)).toHaveLength(before.length + 2),
    patiently,
  );
  sending.destroy();
  await vi.waitFor(async () => expect(await onDisk(server)).toEqual(before), patiently);
});

test("uploading needs a sign-in", async () => {
  const reply = await server.anonymous.request("POST", "/media", uploadForm(await samplePhoto()));
  expect(reply.status).toBe(401);
});

test("uploads are limited for each person", async ({ onTestFinished }) => {
  const limited = await startTestServer({ rateLimits: true });
  onTestFinished(() => limited.close());
  const [busy, other] = [await limited.newSurfer(), await limited.newSurfer()];
  for (let count = 0; count < 600; count++) await limited.ctx.limit("uploads", busy.id);

  expect((await busy.request("POST", "/media", uploadForm(await samplePhoto()))).status).toBe(429);
  expect((await upload(other)).kind).toBe("photo");
});
