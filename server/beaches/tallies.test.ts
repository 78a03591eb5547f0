import { expect, test } from "vitest";
import { vendors } from "@/server/db/schema/vendors";
import { newVendor } from "@/server/testing/market";
import { sharedTestServer } from "@/server/testing/server";

const server = sharedTestServer({ seed: "sample" });

/** Holds both lists' counts against a fresh count of the vendors. */
async function expectTrueCounts(admin) {
  const rows = await server.ctx.db.select().from(vendors);
  const shown = rows.filter(({ visible }) => visible);
  for (const [path, among] of [
    ["/beaches", shown],
    ["/admin/beaches", rows],
  ]) {
    const { items } = await admin.get(path);
    const counted = items.map(({ id }) => among.filter((row) => row.beachIds.includes(id)).length);
    expect(Math.max(...counted)).toBeGreaterThan(1);
    expect(items.map(({ vendorCount }) => vendorCount)).toEqual(counted);
  }
}

test("a seeded database starts with true counts", async () => {
  await expectTrueCounts(await server.admin());
});

test("counts stay true while vendors move, are suspended and leave, and beaches retire", async () => {
  const admin = await server.admin();
  const beachIds = (await admin.get("/beaches")).items.map(({ id }) => id);
  const crowd = await Promise.all(
    Array.from({ length: 12 }, (_, at) =>
      newVendor(server, { beachIds: beachIds.slice(at % 3, 6) }),
    ),
  );
  const deeds = [
    (vendor) => vendor.patch("/vendors/me", { beachIds: beachIds.slice(3, 9).reverse() }),
    (vendor) => admin.post(`/admin/vendors/${vendor.id}/suspend`),
    (vendor) => vendor.patch("/vendors/me", { hourlyRateCents: 0 }),
    (vendor) => vendor.delete("/me"),
  ];

  await Promise.all([
    admin.post(`/admin/beaches/${beachIds[2]}/retire`),
    ...crowd.map((vendor, at) => deeds[at % deeds.length](vendor)),
    admin.post(`/admin/beaches/${beachIds[1]}/retire`),
  ]);
  await expectTrueCounts(admin);
});

test("a vendor who chooses a beach as it is retired is refused, or loses it", async () => {
  const admin = await server.admin();
  const place = { name: "Vanishing Reef", area: "La Jolla", lat: 32.84, lng: -117.28 };
  const { id } = await admin.post("/admin/beaches", place);
  const crowd = await Promise.all(Array.from({ length: 10 }, () => newVendor(server)));
  const choose = (vendor) => vendor.request("PATCH", "/vendors/me", { beachIds: [id] });

  const replies = await Promise.all([
    ...crowd.slice(0, 5).map(choose),
    admin.request("POST", `/admin/beaches/${id}/retire`),
    ...crowd.slice(5).map(choose),
  ]);
  expect(replies.filter(({ status }) => status !== 200 && status !== 400)).toEqual([]);
  for (const vendor of crowd) expect((await vendor.get("/vendors/me")).beachIds).not.toContain(id);
  await expectTrueCounts(admin);
});
