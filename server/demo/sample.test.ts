import { readdir } from "node:fs/promises";
import { describe, expect, it } from "vitest";
import { MAX_LENGTH } from "@/domain/limits";
import { ratingAverage, VENDOR_TYPES } from "@/domain/people";
import { DAY } from "@/domain/time";
import { paymentOperations } from "@/server/db/schema/payments";
import { MAX_THUMB_BYTES } from "@/server/media/previews";
import { sharedTestServer, TEST_START } from "@/server/testing/server";
import { deliveredClips, sampleSurfers, sampleVendors } from "./cast";
import { readManifest, SAMPLES_FOLDER } from "./seeding/files";

const server = sharedTestServer({ seed: "sample" });
const account = (handle) => server.signIn(`${handle}@example.com`);
const list = async (user, path) => (await user.get(path)).items;

async function download(url) {
  const response = await fetch(new URL(url, server.url));
  expect(response.status, url).toBe(200);
  return (await response.arrayBuffer()).byteLength;
}

describe("the sample marketplace", () => {
  it("has a committed file for every picture that it names, and no others", async () => {
    const names = [
      ...[...sampleSurfers, ...sampleVendors].map(({ handle }) => handle),
      ...sampleVendors.flatMap(({ portfolio }) => Object.keys(portfolio)),
      ...deliveredClips,
    ].sort();
    expect(Object.keys(await readManifest()).sort()).toEqual(names);
    expect((await readdir(SAMPLES_FOLDER)).sort()).toEqual([...names, "manifest.json"].sort());
  });

  it("shows at least 16 vendors of all four types, no two alike", async () => {
    const cards = await list(await account("surfer"), "/vendors?limit=100");
    expect(cards.length).toBeGreaterThanOrEqual(16);
    expect(new Set(cards.map(({ type }) => type))).toEqual(new Set(VENDOR_TYPES));
    expect(new Set(cards.map(({ displayName }) => displayName)).size).toBe(cards.length);
    expect(new Set(cards.map(({ photoUrl }) => photoUrl)).size).toBe(cards.length);
    expect(cards.filter(({ ratingCount }) => ratingCount === 0)).toHaveLength(2);
  });

  it("serves every portfolio, and rates each vendor as their reviews do", async () => {
    const surfer = await account("surfer");
    for (const { id } of await list(surfer, "/vendors?limit=100")) {
      const vendor = await surfer.get(`/vendors/${id}`);
      const stars = (await list(surfer, `/vendors/${id}/reviews?limit=100`)).map(
        (review) => review.stars,
      );
      expect(vendor.ratingCount).toBe(stars.length);
      expect(vendor.ratingAvg).toBe(
        ratingAverage(
          stars.reduce((a, b) => a + b, 0),
          stars.length,
        ),
      );
      expect(vendor.sessionsCompleted).toBeGreaterThanOrEqual(stars.length);
      expect(vendor.nextOpening).not.toBeNull();
      expect(vendor.portfolio.length).toBeGreaterThanOrEqual(4);
      expect(vendor.portfolio.some(({ kind }) => kind === "video")).toBe(
        ["videographer", "coach"].includes(vendor.type),
      );
      await download(vendor.avatarUrl);
      for (const { thumbUrl, url, fullUrl, caption } of vendor.portfolio) {
        const [thumbBytes] = await Promise.all([thumbUrl, url, fullUrl].map(download));
        expect(thumbBytes).toBeLessThanOrEqual(MAX_THUMB_BYTES);
        expect(caption.length).toBeLessThanOrEqual(MAX_LENGTH.caption);
      }
    }
  });

  it("keeps instructor@ at $80, open every day at La Jolla Shores, with no pace settings", async () => {
    const profile = await (await account("instructor")).get("/vendors/me");
    expect(profile).toMatchObject({
      hourlyRateCents: 8000,
      noticeMin: 0,
      bufferMin: 0,
      autoAccept: false,
      visible: true,
    });
    expect(profile.beaches.map(({ name }) => name)).toContain("La Jolla Shores");
    expect(profile.rules.map(({ weekday }) => weekday)).toEqual([0, 1, 2, 3, 4, 5, 6]);
  });

  it("hides one vendor who is pending and one who is incomplete", async () => {
    const profile = async (handle) => (await account(handle)).get("/vendors/me");
    expect(await profile("pending")).toMatchObject({
      approval: "pending",
      missing: [],
      visible: false,
    });
    expect(await profile("incomplete")).toMatchObject({
      approval: "accepted",
      missing: ["portfolio"],
      visible: false,
    });
  });

  it("gives the admin an application, a dispute and a report", async () => {
    const admin = await account("admin");
    for (const queue of ["vendors?approval=pending", "disputes", "reports"]) {
      expect(await list(admin, `/admin/${queue}`), queue).toHaveLength(1);
    }
  });

  it("leaves the surfer and the instructor an unread message each", async () => {
    for (const handle of ["surfer", "instructor"]) {
      const threads = await list(await account(handle), "/threads");
      expect(threads.filter(({ unreadCount }) => unreadCount > 0)).toHaveLength(1);
    }
  });

  it("has delivered clips, and one session still to rate", async () => {
    const surfer = await account("surfer");
    const past = await list(surfer, "/bookings?segment=past");
    const [unrated, filmed] = [true, false].map((wanted) =>
      past.find(({ actions }) => actions.includes("review") === wanted),
    );
    const { deliveredMedia } = await surfer.get(`/bookings/${filmed.id}`);
    expect(deliveredMedia.map(({ kind }) => kind)).toEqual(["video", "video"]);
    await download(deliveredMedia[0].url);
    expect(
      (await surfer.post(`/bookings/${unrated.id}/review`, { stars: 4 })).actions,
    ).not.toContain("review");
  });

  it("lets its request be accepted, its session be cancelled and its dispute be refunded", async () => {
    const [surfer, instructor, admin] = await Promise.all(
      ["surfer", "instructor", "admin"].map(account),
    );
    const active = await list(surfer, "/bookings?segment=active");
    const [request, session] = ["requested", "confirmed"].map((wanted) =>
      active.find(({ status }) => status === wanted),
    );
    const [dispute] = await list(admin, "/admin/disputes");

    await instructor.post(`/bookings/${request.id}/accept`, {});
    await surfer.post(`/bookings/${session.id}/cancel`, {});
    await admin.post(`/admin/bookings/${dispute.id}/refund`, {});
    expect(await server.payments(request.id)).toEqual(["authorize 13200", "capture 13200"]);
    expect(await server.payments(session.id)).toEqual([
      "authorize 15400",
      "capture 15400",
      "refund 15400",
    ]);
    expect(await server.payments(dispute.id)).toEqual([
      "authorize 16500",
      "capture 16500",
      "refund 16500",
    ]);
  });

  it("settles every payment when left alone for a month", async () => {
    await server.setClock(TEST_START + 30 * DAY);
    const operations = await server.ctx.db.select().from(paymentOperations);
    const { items } = await server.anonymous.get("/demo/payments");
    expect(operations.filter(({ state }) => state !== "succeeded")).toEqual([]);
    expect(items).toHaveLength(operations.length);
    expect(await list(await account("instructor"), "/bookings?segment=active")).toEqual([]);
  });
});
