import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { OwnProfile } from "@/domain/wire/vendors";
import { upload } from "@/server/media/testing/upload";
import {
  beachNamed,
  bookConfirmed,
  changeVendor,
  everyDay,
  newVendor,
} from "@/server/testing/market";
import { sharedTestServer } from "@/server/testing/server";

const server = sharedTestServer();

const applicant = () => server.signIn(undefined, { role: "vendor", displayName: "Noa" });

test("the checklist shrinks with each part, and the vendor shows once accepted", async () => {
  const vendor = await applicant();
  const blank = await vendor.get("/vendors/me");
  expect(OwnProfile.parse(blank)).toEqual(blank);
  expect(blank).toMatchObject({
    type: null,
    currency: "USD",
    approval: "pending",
    complete: false,
    missing: ["type", "bio", "rate", "beaches", "portfolio", "availability", "payouts"],
    noticeMin: 0,
    bufferMin: 0,
    autoAccept: false,
  });

  const beachIds = [(await beachNamed(vendor)).id];
  const almost = { type: "coach", bio: ` ${"🏄".repeat(39)} `, hourlyRateCents: 7999, beachIds };
  expect((await vendor.patch("/vendors/me", almost)).missing).toEqual([
    "bio",
    "portfolio",
    "availability",
    "payouts",
  ]);
  await vendor.patch("/vendors/me", { bio: "🏄".repeat(40) });
  await vendor.put("/vendors/me/availability", { rules: everyDay() });
  for (let count = 0; count < 3; count++) {
    await vendor.post("/vendors/me/portfolio", { mediaId: (await upload(vendor)).mediaId });
  }
  const { url } = await vendor.post("/vendors/me/payouts");
  expect(await vendor.get("/vendors/me")).toMatchObject({
    missing: ["payouts"],
    payoutsStarted: true,
  });

  await server.anonymous.post(url);
  expect(await vendor.get("/vendors/me")).toMatchObject({ complete: true, visible: false });
  await (await server.admin()).post(`/admin/vendors/${vendor.id}/accept`);
  expect(await vendor.get("/vendors/me")).toMatchObject({ type: "coach", visible: true });
});

test("reading the profile notices payouts that were finished without coming back", async () => {
  const vendor = await newVendor(server);
  await changeVendor(server, vendor, { payoutsEnabled: false });
  expect(await vendor.get("/vendors/me")).toMatchObject({ payoutsEnabled: true, visible: true });
});

test("a vendor can't write their own approval, payouts or rating", async () => {
  const vendor = await applicant();
  const wish = { approval: "accepted", payoutsEnabled: true, ratingCount: 9, visible: true };
  expect(await vendor.patch("/vendors/me", wish)).toMatchObject({
    approval: "pending",
    payoutsEnabled: false,
    ratingCount: 0,
    visible: false,
  });
});

test.each([
  ["hourlyRateCents", { hourlyRateCents: 200_001 }, /\$2,000/],
  ["hourlyRateCents", { hourlyRateCents: -1 }, /amount/],
  ["hourlyRateCents", { hourlyRateCents: 79.99 }, /whole cents/],
  ["bio", { bio: "a".repeat(2001) }, /2,000/],
  ["type", { type: "shaper" }, /instructor/],
  ["beachIds.0", { beachIds: [randomUUID()] }, /our beaches/],
  ["noticeMin", { noticeMin: -30 }, /Notice/],
  ["bufferMin", { bufferMin: 241 }, /240/],
])("a bad %s is named, and changes nothing", async (field, changes, message) => {
  const vendor = await applicant();
  const reply = await vendor.request("PATCH", "/vendors/me", { included: "Wax", ...changes });
  expect(reply.status).toBe(400);
  expect(reply.body.error.fields[field]).toMatch(message);
  expect((await vendor.get("/vendors/me")).included).toBe("");
});

test("a meeting point reaches the booking, even after its beach is dropped", async () => {
  const vendor = await newVendor(server);
  const other = (await beachNamed(vendor, "Oceanside Pier")).id;
  const stray = await vendor.request("PATCH", "/vendors/me", {
    meetingPoints: { [other]: "Pier" },
  });
  expect(stray.status).toBe(400);

  await vendor.patch("/vendors/me", { meetingPoints: { [vendor.beachId]: " Tower 32 " } });
  const surfer = await server.newSurfer();
  const { id } = await bookConfirmed(surfer, vendor, "2027-03-05 09:00");
  const moved = await vendor.patch("/vendors/me", {
    beachIds: [other, other],
    meetingPoints: { [other]: "" },
  });
  expect(moved.beachIds).toEqual([other]);
  expect(moved.meetingPoints).toEqual({ [vendor.beachId]: "Tower 32" });
  expect((await surfer.get(`/bookings/${id}`)).meetingPoint).toBe("Tower 32");
});

test("only a rejected vendor can apply again", async () => {
  const [vendor, admin] = [await applicant(), await server.admin()];
  const apply = () => vendor.request("POST", "/vendors/me/apply");
  expect((await apply()).status).toBe(409);

  await admin.post(`/admin/vendors/${vendor.id}/reject`, { reason: "Add your permit." });
  expect(await vendor.get("/vendors/me")).toMatchObject({
    approval: "rejected",
    rejectReason: "Add your permit.",
  });
  expect((await apply()).body).toMatchObject({ approval: "pending", rejectReason: null });

  await admin.post(`/admin/vendors/${vendor.id}/accept`);
  await admin.post(`/admin/vendors/${vendor.id}/suspend`);
  expect((await apply()).status).toBe(409);
});
