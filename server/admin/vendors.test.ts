import { beforeEach, expect, test } from "vitest";
import { book, bookConfirmed, newVendor } from "@/server/testing/market";
import { sharedTestServer } from "@/server/testing/server";
import { allPages, recordOf } from "./testing/scenes";

const server = sharedTestServer();
let admin;
beforeEach(async () => {
  admin = await server.admin();
});

const idsOf = (items) => items.map(({ id }) => id);
const isListed = async (vendor) =>
  idsOf(await allPages(await server.newSurfer(), "/vendors", 100)).includes(vendor.id);
const noticesOf = async (user) => (await user.get("/notifications")).items;

test("the queue holds applicants oldest first, with what each lacks", async () => {
  const applicants = [];
  for (const minute of [1, 2, 3]) {
    await server.setClock(`2027-03-01 08:0${minute}`);
    applicants.push(await server.signIn(undefined, { role: "vendor", displayName: "Ana" }));
  }

  const queue = await allPages(admin, "/admin/vendors?approval=pending");
  expect(idsOf(queue)).toEqual(idsOf(applicants));
  expect(queue[0]).toMatchObject({ email: applicants[0].email, complete: false });
  expect(queue[0].missing).toContain("portfolio");
  expect(await admin.get("/admin/queues")).toMatchObject({ vendors: 3 });

  const accepted = await admin.post(`/admin/vendors/${applicants[0].id}/accept`);
  expect(accepted).toMatchObject({ approval: "accepted", visible: false });
  await applicants[1].delete("/me");
  expect(await admin.get("/admin/queues")).toMatchObject({ vendors: 1 });
  expect(idsOf(await allPages(admin, "/admin/vendors?approval=pending"))).toEqual([
    applicants[2].id,
  ]);
});

test("a rejection needs a reason, which the vendor sees until they are accepted", async () => {
  const vendor = await newVendor(server, { approval: "pending" });
  const path = `/admin/vendors/${vendor.id}`;
  for (const body of [{}, { reason: "  " }, { reason: "x".repeat(501) }]) {
    expect((await admin.request("POST", `${path}/reject`, body)).status).toBe(400);
  }

  await admin.post(`${path}/reject`, { reason: "No proof of insurance." });
  expect(await vendor.get("/vendors/me")).toMatchObject({
    approval: "rejected",
    rejectReason: "No proof of insurance.",
  });
  expect(await isListed(vendor)).toBe(false);

  await vendor.post("/vendors/me/apply");
  await admin.post(`${path}/accept`);
  expect(await vendor.get("/vendors/me")).toMatchObject({ rejectReason: null, visible: true });
  expect(await isListed(vendor)).toBe(true);
  expect(await recordOf(admin, vendor.id)).toMatchObject([
    { action: "vendor_rejected", reason: "No proof of insurance.", admin: { id: admin.id } },
    { action: "vendor_accepted", reason: null, subject: { id: vendor.id } },
  ]);
});

test("a repeated decision is told and recorded once, and an impossible one not at all", async () => {
  const vendor = await newVendor(server, { approval: "pending" });
  const path = `/admin/vendors/${vendor.id}`;
  expect((await admin.request("POST", `${path}/suspend`)).status).toBe(409);
  expect((await admin.request("POST", `${path}/reinstate`)).status).toBe(409);
  await Promise.all([admin.post(`${path}/accept`), admin.post(`${path}/accept`)]);

  expect(await noticesOf(vendor)).toMatchObject([{ kind: "approval", refId: vendor.id }]);
  expect(await recordOf(admin, vendor.id)).toHaveLength(1);
  const surfer = await server.newSurfer();
  expect((await admin.request("POST", `/admin/vendors/${surfer.id}/accept`)).status).toBe(404);
});

test("suspension releases open requests and leaves confirmed bookings standing", async () => {
  const [vendor, surfer] = [await newVendor(server), await server.newSurfer()];
  const request = await book(surfer, vendor, "2027-03-04 09:00");
  const confirmed = await bookConfirmed(surfer, vendor, "2027-03-05 09:00");

  await admin.post(`/admin/vendors/${vendor.id}/suspend`, { reason: "Unsafe lessons." });
  expect(await isListed(vendor)).toBe(false);
  expect((await surfer.get(`/bookings/${request.id}`)).status).toBe("declined");
  expect(await server.payments(request.id)).toEqual(["authorize 13200", "release 13200"]);
  expect((await surfer.get(`/bookings/${confirmed.id}`)).status).toBe("confirmed");
  expect((await noticesOf(vendor))[0].title).toBe("Your profile was suspended");
  expect((await vendor.request("POST", "/vendors/me/apply")).status).toBe(409);

  await admin.post(`/admin/vendors/${vendor.id}/reinstate`);
  expect(await isListed(vendor)).toBe(true);
});

test("search reads names and emails as literal text, in any case", async () => {
  const jose = await server.signIn("kahuna_1@example.com", {
    role: "vendor",
    displayName: "José 100% Swell",
  });
  const found = async (q) =>
    idsOf((await admin.get(`/admin/vendors?q=${encodeURIComponent(q)}`)).items);

  for (const q of ["jose", "%", "KAHUNA_1@", jose.id.toUpperCase()])
    expect(await found(q)).toEqual([jose.id]);
  expect(await found("J_s")).toEqual([]);
});
