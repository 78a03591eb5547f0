import { beforeAll, expect, test } from "vitest";
import { bookConfirmed, newVendor } from "@/server/testing/market";
import { sharedTestServer } from "@/server/testing/server";

const server = sharedTestServer();

let vendor, ana, ben;
beforeAll(async () => {
  vendor = await newVendor(server);
  ana = await server.newSurfer({ displayName: "Ana" });
  ben = await server.newSurfer({ displayName: "Ben" });
  const sessions = [
    { surfer: ana, day: "02", stars: 5, comment: "Stood up first try." },
    { surfer: ben, day: "03", stars: 2, comment: "Late." },
    { surfer: ana, day: "04", stars: 5 },
  ];
  for (const { surfer, day, ...review } of sessions) {
    const { id } = await bookConfirmed(surfer, vendor, `2027-03-${day} 09:00`);
    await server.setClock(`2027-03-${day} 11:00`);
    await vendor.post(`/bookings/${id}/complete`);
    await surfer.post(`/bookings/${id}/review`, review);
  }
});

const reviews = (viewer, query = "") => viewer.get(`/vendors/${vendor.id}/reviews${query}`);

test("reviews come newest first, in pages, with a breakdown that agrees with the profile", async () => {
  const first = await reviews(ana, "?limit=2");
  expect(first.starCounts).toEqual([0, 1, 0, 0, 2]);
  expect(first.items).toMatchObject([
    { stars: 5, comment: null, authorName: "Ana", mine: true },
    { stars: 2, authorName: "Ben", mine: false },
  ]);
  expect(await reviews(ana, `?limit=2&cursor=${first.nextCursor}`)).toMatchObject({
    items: [{ comment: "Stood up first try." }],
    nextCursor: null,
  });
  await expect(reviews(ana, "?cursor=nonsense")).rejects.toThrow(/400/);
  expect(await ana.get(`/vendors/${vendor.id}`)).toMatchObject({
    ratingAvg: 4,
    ratingCount: 3,
    sessionsCompleted: 3,
  });
});

test("only its author can erase a review's text, and its stars stay", async () => {
  const { id } = (await reviews(ben)).items.find((review) => review.mine);
  const erase = async (user) => (await user.request("DELETE", `/reviews/${id}/comment`)).status;
  expect([await erase(ana), await erase(vendor)]).toEqual([404, 403]);
  expect((await reviews(ben)).items[1].comment).toBe("Late.");

  expect(await erase(ben)).toBe(200);
  expect((await reviews(ben)).items[1]).toMatchObject({ stars: 2, comment: null });
});

test("a vendor with no reviews has an empty breakdown", async () => {
  const { id } = await newVendor(server);
  expect(await ana.get(`/vendors/${id}/reviews`)).toEqual({
    items: [],
    nextCursor: null,
    starCounts: [0, 0, 0, 0, 0],
  });
});
