import { expect, test } from "vitest";
import { samplePhoto } from "@/server/media/testing/samples";
import { upload } from "@/server/media/testing/upload";
import { newVendor } from "@/server/testing/market";
import { sharedTestServer } from "@/server/testing/server";

const server = sharedTestServer();

const PORTFOLIO = "/vendors/me/portfolio";
const smallUpload = async (user) => upload(user, await samplePhoto({ width: 60, height: 40 }));
const add = async (vendor, caption) =>
  vendor.post(PORTFOLIO, { mediaId: (await smallUpload(vendor)).mediaId, caption });
const captions = async (vendor) =>
  (await vendor.get("/vendors/me")).portfolio.map(({ order, caption }) => `${order}${caption}`);
const served = async (url) => (await server.anonymous.request("GET", url)).status === 200;

async function vendorWith(...names) {
  const vendor = await newVendor(server, { portfolioCount: 0 });
  const items = [];
  for (const name of names) items.push(await add(vendor, name));
  return { vendor, items };
}

test("the third item makes a vendor visible, and deleting it hides them and the file", async () => {
  const { vendor } = await vendorWith("a", "b");
  const surfer = await server.newSurfer();
  const listed = async () =>
    (await surfer.get("/vendors?limit=100")).items.some(({ id }) => id === vendor.id);
  expect(await listed()).toBe(false);

  const third = await add(vendor, "c");
  expect([await listed(), await served(third.url)]).toEqual([true, true]);

  await vendor.delete(`${PORTFOLIO}/${third.id}`);
  expect([await listed(), await served(third.url)]).toEqual([false, false]);
  expect((await vendor.request("DELETE", `${PORTFOLIO}/${third.id}`)).status).toBe(404);
});

test("items move, and keep their captions until those are changed or cleared", async () => {
  const { vendor, items } = await vendorWith("a", "b", "c", "d");
  const change = (index, body) => vendor.patch(`${PORTFOLIO}/${items[index].id}`, body);

  expect(await change(2, { order: 0 })).toMatchObject({ order: 0, caption: "c" });
  await change(0, { order: 29, caption: " z " });
  expect(await captions(vendor)).toEqual(["0c", "1b", "2d", "3z"]);

  await vendor.delete(`${PORTFOLIO}/${items[1].id}`);
  await add(vendor, "e");
  expect(await captions(vendor)).toEqual(["0c", "1d", "2z", "3e"]);
  expect((await change(3, { caption: " " })).caption).toBeNull();
  await expect(change(3, { caption: "x".repeat(201) })).rejects.toThrow(/400.*200 characters/);
});

test("the cover is the first item until one is chosen, and passes on when deleted", async () => {
  const { vendor, items } = await vendorWith("a", "b");
  expect((await vendor.get("/vendors/me")).coverId).toBe(items[0].id);
  expect(await vendor.patch("/vendors/me", { coverId: items[1].id })).toMatchObject({
    coverId: items[1].id,
    photoUrl: items[1].thumbUrl,
  });

  await vendor.delete(`${PORTFOLIO}/${items[1].id}`);
  expect((await vendor.get("/vendors/me")).coverId).toBe(items[0].id);
  await vendor.delete(`${PORTFOLIO}/${items[0].id}`);
  expect(await vendor.get("/vendors/me")).toMatchObject({ coverId: null, photoUrl: null });
});

test("adding one upload twice gives one item", async () => {
  const { vendor } = await vendorWith();
  const { mediaId } = await smallUpload(vendor);
  const send = () => vendor.post(PORTFOLIO, { mediaId, caption: "a" });
  const [first, second] = await Promise.all([send(), send()]);
  expect(second).toEqual(first);
  expect(await captions(vendor)).toEqual(["0a"]);
});

test("a vendor reaches neither another's uploads nor their items", async () => {
  const { vendor: owner, items } = await vendorWith("a");
  const { vendor } = await vendorWith();
  const [{ id, mediaId }] = items;
  const replies = await Promise.all([
    vendor.request("POST", PORTFOLIO, { mediaId }),
    vendor.request("PATCH", `${PORTFOLIO}/${id}`, { caption: "mine" }),
    vendor.request("DELETE", `${PORTFOLIO}/${id}`),
    vendor.request("PATCH", "/vendors/me", { coverId: id }),
  ]);
  expect(replies.map((reply) => reply.status)).toEqual([404, 404, 404, 404]);
  expect(await captions(owner)).toEqual(["0a"]);
});

test("of 34 items added at once, 30 are kept and the rest stay private", async () => {
  const { vendor } = await vendorWith();
  const files = [];
  while (files.length < 34) files.push(await smallUpload(vendor));
  const replies = await Promise.all(
    files.map(({ mediaId }) => vendor.request("POST", PORTFOLIO, { mediaId })),
  );

  const refused = files.filter((_, index) => replies[index].status === 409);
  expect(refused).toHaveLength(4);
  expect(replies.find(({ status }) => status === 409).body.error.message).toMatch(/30 items/);
  expect(await served(`/media/${refused[0].mediaId}/thumb.jpg`)).toBe(false);
  const { portfolio } = await vendor.get("/vendors/me");
  expect(portfolio.map((item) => item.order)).toEqual([...Array(30).keys()]);
});
