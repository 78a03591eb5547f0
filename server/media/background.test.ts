import { mkdir, utimes, writeFile } from "node:fs/promises";
import path from "node:path";
import { eq } from "drizzle-orm";
import { beforeAll, describe, expect, test } from "vitest";
import { DAY, HOUR } from "@/domain/time";
import { media } from "@/server/db/schema/media";
import { sharedTestServer } from "@/server/testing/server";
import { videoConversions } from "./conversion";
import { itemFolder, scratchRoot } from "./folders";
import { download, onDisk } from "./testing/harness";
import { describeClip, sampleClip } from "./testing/samples";
import { upload } from "./testing/upload";

const server = sharedTestServer({ logLevel: "silent" });
let user;
beforeAll(async () => {
  user = await server.newSurfer();
});

const later = (by: number) => server.setClock(server.ctx.clock.now() + by);
const filesOf = async ({ mediaId }) =>
  (await onDisk(server))
    .filter((file) => file.includes(mediaId))
    .map((file) => path.basename(file));

describe("conversion", () => {
  const uploadHevc = async () => upload(user, await sampleClip({ codec: "hevc", rotation: 90 }));
  const served = async (link: string) => describeClip((await download(server, link)).bytes);

  test("HEVC plays as it came until the same link gives H.264", async () => {
    const clip = await uploadHevc();
    const first = await download(server, clip.url, { redirect: "manual" });
    expect([first.status, first.headers.get("cache-control")]).toEqual([307, "no-store"]);
    expect((await served(clip.url)).video).toBe("hevc");

    await server.runner.runDue();
    for (const link of [clip.url, clip.fullUrl]) {
      expect(await served(link)).toMatchObject({ video: "avc", width: 72, height: 128 });
    }
    expect((await served(first.headers.get("location"))).video).toBe("hevc");

    await later(2 * HOUR);
    expect(await filesOf(clip)).toEqual(["display.jpg", "thumb.jpg", "video.mp4"]);
  });

  test("of two servers that look at once, one converts", async () => {
    await uploadHevc();
    const runs = await Promise.all(
      [1, 2].map(() => videoConversions.run(server.ctx, new AbortController().signal)),
    );
    expect(runs.sort()).toEqual([0, 1]);
  });

  test("a server that is stopping hands the work back", async () => {
    const clip = await uploadHevc();
    await videoConversions.run(server.ctx, AbortSignal.abort());
    await server.runner.runDue();
    expect((await served(clip.url)).video).toBe("avc");
  });

  test("work that a crashed server held is taken over when its lease ends", async () => {
    const clip = await uploadHevc();
    await server.ctx.db
      .update(media)
      .set({ convertAt: server.ctx.clock.now() + HOUR / 2, convertAttempts: 1 })
      .where(eq(media.id, clip.mediaId));
    await server.runner.runDue();
    expect((await served(clip.url)).video).toBe("hevc");
    await later(HOUR);
    expect((await served(clip.url)).video).toBe("avc");
  });

  test("a video that keeps failing is given up on", async () => {
    const { mediaId } = await uploadHevc();
    const folder = itemFolder(server.ctx.settings.dataDir, mediaId);
    await writeFile(path.join(folder, "unconverted.mp4"), "ruined");
    for (let round = 0; round < 4; round++) await later(HOUR);
    const [row] = await server.ctx.db.select().from(media).where(eq(media.id, mediaId));
    expect(row).toMatchObject({ unconverted: true, convertAt: null });
  });
});

describe("the sweep", () => {
  test("deletes removed files at once, and abandoned ones after a week", async () => {
    const [removed, abandoned, kept] = [await upload(user), await upload(user), await upload(user)];
    await user.patch("/me", { avatarMediaId: removed.mediaId });
    await user.patch("/me", { avatarMediaId: kept.mediaId });

    await later(6 * DAY);
    expect(await filesOf(removed)).toEqual([]);
    expect(await filesOf(abandoned)).toHaveLength(3);

    await later(2 * DAY);
    expect(await filesOf(abandoned)).toEqual([]);
    expect(await filesOf(kept)).toHaveLength(3);
    const late = await user.request("PATCH", "/me", { avatarMediaId: abandoned.mediaId });
    expect(late.status).toBe(404);
  });

  test("deletes what a crash left, and spares an upload in progress", async () => {
    const root = scratchRoot(server.ctx.settings.dataDir);
    for (const name of ["crashed", "busy"]) await mkdir(path.join(root, name), { recursive: true });
    await utimes(path.join(root, "crashed"), 0, 0);

    await later(DAY);
    const scratch = (await onDisk(server)).filter((entry) => entry.startsWith("scratch"));
    expect(scratch).toEqual([path.join("scratch", "busy")]);
  });
});
