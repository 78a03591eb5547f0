import { beforeEach, expect, test } from "vitest";
import { beachNamed, bookConfirmed, newVendor } from "@/server/testing/market";
import { sharedTestServer } from "@/server/testing/server";
import { recordOf } from "./testing/scenes";

const server = sharedTestServer();
let admin;
beforeEach(async () => {
  admin = await server.admin();
});

const reef = (name) => ({ name, area: "La Jolla", lat: 32.84, lng: -117.28 });

test("a beach is added and edited, and everyone sees it", async () => {
  const { id } = await admin.post("/admin/beaches", reef("Horseshoe"));
  await admin.patch(`/admin/beaches/${id}`, { name: "Horseshoe Reef", reason: "Local name." });

  expect(await beachNamed(await server.newSurfer(), "Horseshoe Reef")).toEqual({
    ...reef("Horseshoe Reef"),
    id,
    vendorCount: 0,
  });
  expect(await recordOf(admin, id)).toMatchObject([
    { action: "beach_added", detail: "Horseshoe" },
    { action: "beach_edited", detail: "Horseshoe Reef", reason: "Local name." },
  ]);
});

test.each([
  ["Santa Cruz", { lat: 36.95 }, "lat"],
  ["Rosarito", { lat: 32.34 }, "lat"],
  ["a longitude without its minus", { lng: 117.28 }, "lng"],
])("%s is not in the county", async (_, place, field) => {
  const { id } = await beachNamed(admin);
  for (const reply of [
    await admin.request("POST", "/admin/beaches", { ...reef("Elsewhere"), ...place }),
    await admin.request("PATCH", `/admin/beaches/${id}`, place),
  ]) {
    expect(reply.status).toBe(400);
    expect(reply.body.error.fields[field]).toContain("San Diego County");
  }
});

test("two beaches can't share a name", async () => {
  expect((await admin.request("POST", "/admin/beaches", reef("windansea"))).status).toBe(409);
  expect(await beachNamed(admin, "windansea")).toBeUndefined();
});

test("retiring a beach takes it from vendors, hides one left with none, and keeps bookings", async () => {
  const { id } = await admin.post("/admin/beaches", reef("Little Point"));
  const shores = await beachNamed(admin);
  const local = await newVendor(server, { beachIds: [id], meetingPoints: { [id]: "The stairs" } });
  const roamer = await newVendor(server, { beachIds: [id, shores.id] });
  const surfer = await server.newSurfer();
  const booking = await bookConfirmed(surfer, local, "2027-03-04 09:00");
  expect((await admin.get("/admin/beaches")).items).toContainEqual(
    expect.objectContaining({ id, vendorCount: 2, retired: false }),
  );

  expect(await admin.post(`/admin/beaches/${id}/retire`)).toMatchObject({
    retired: true,
    vendorCount: 0,
  });
  expect(await beachNamed(surfer, "Little Point")).toBeUndefined();
  expect(await local.get("/vendors/me")).toMatchObject({ visible: false, missing: ["beaches"] });
  expect(await roamer.get("/vendors/me")).toMatchObject({ visible: true, beachIds: [shores.id] });
  expect((await local.get("/notifications")).items[0].body).toContain("Add another beach");
  expect(await surfer.get(`/bookings/${booking.id}`)).toMatchObject({
    status: "confirmed",
    beachName: "Little Point",
    meetingPoint: "The stairs",
  });
  expect((await local.request("PATCH", "/vendors/me", { beachIds: [id] })).status).toBe(400);

  await admin.post(`/admin/beaches/${id}/restore`);
  expect(await local.patch("/vendors/me", { beachIds: [id] })).toMatchObject({ visible: true });
});
