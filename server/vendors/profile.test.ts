import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import { VendorProfile } from "@/domain/wire/vendors";
import { upload } from "@/server/media/testing/upload";
import {
  beachNamed,
  book,
  changeVendor,
  everyDay,
  holdFor,
  newVendor,
} from "@/server/testing/market";
import { sharedTestServer } from "@/server/testing/server";
import { isoAt } from "@/server/testing/time";

const server = sharedTestServer();
beforeEach(() => server.setClock("2027-03-01 08:10"));

const open = (viewer, vendor) => viewer.request("GET", `/vendors/${vendor.id}`);
const nextOpening = async (viewer, vendor) => (await open(viewer, vendor)).body.nextOpening;

describe("a vendor's profile", () => {
  test("holds what a surfer needs, and nothing that is private", async () => {
    const vendor = await newVendor(server, { included: "Board\nWetsuit", portfolioCount: 0 });
    const north = await beachNamed(vendor, "Oceanside Pier");
    await vendor.patch("/vendors/me", {
      beachIds: [vendor.beachId, north.id],
      meetingPoints: { [vendor.beachId]: "Tower 32" },
    });
    const items = [];
    for (const caption of ["Dawn", undefined, "Dusk"]) {
      const { mediaId } = await upload(vendor);
      items.push(await vendor.post("/vendors/me/portfolio", { mediaId, caption }));
    }

    const { body } = await open(await server.newSurfer(), vendor);
    expect(VendorProfile.parse(body)).toEqual(body);
    expect(body).toMatchObject({
      displayName: "Vera Vendor",
      type: "instructor",
      hourlyRateCents: 8000,
      currency: "USD",
      included: "Board\nWetsuit",
      beaches: [{ name: "Oceanside Pier" }, { name: "La Jolla Shores" }],
      portfolio: items,
      coverId: items[0].id,
      photoUrl: items[0].thumbUrl,
      visible: true,
      unbookable: null,
    });
    expect(JSON.stringify(body)).not.toMatch(/Tower 32|example\.com|payout/i);
  });

  test("is not found for an unknown id, or for a surfer's", async () => {
    const surfer = await server.newSurfer();
    expect((await open(surfer, { id: randomUUID() })).status).toBe(404);
    expect((await open(surfer, surfer)).status).toBe(404);
  });

  test("once hidden, opens only for the vendor, admins and surfers with a booking", async () => {
    const vendor = await newVendor(server);
    const [client, stranger] = [await server.newSurfer(), await server.newSurfer()];
    await book(client, vendor, "2027-03-05 09:00");
    await changeVendor(server, vendor, { bio: "" });

    expect((await open(stranger, vendor)).status).toBe(404);
    expect((await stranger.request("GET", `/vendors/${vendor.id}/reviews`)).status).toBe(404);
    for (const viewer of [vendor, client, await server.admin()]) {
      expect((await open(viewer, vendor)).body).toMatchObject({
        visible: false,
        nextOpening: null,
        unbookable: { code: "hidden" },
      });
    }
  });

  test("can't be booked across a block, whichever side made it", async () => {
    const vendor = await newVendor(server);
    const [blocker, blocked] = [await server.newSurfer(), await server.newSurfer()];
    await blocker.put(`/blocks/${vendor.id}`);
    await vendor.put(`/blocks/${blocked.id}`);

    expect((await open(blocker, vendor)).body.unbookable.message).toMatch(/You've blocked/);
    expect((await open(blocked, vendor)).body.unbookable).toEqual({
      code: "blocked",
      message: "You can't book this vendor.",
    });
    expect((await open(await server.newSurfer(), vendor)).body.unbookable).toBeNull();
  });
});

describe("the next opening", () => {
  test("steps past bookings, the gap, notice and blackouts", async () => {
    const vendor = await newVendor(server, { rules: everyDay(8 * 60, 16 * 60) });
    const surfer = await server.newSurfer();
    const expectAt = async (time) =>
      expect(await nextOpening(surfer, vendor)).toEqual({
        startAt: isoAt(time),
        beachId: vendor.beachId,
      });

    await expectAt("2027-03-01 08:30");
    await book(surfer, vendor, "2027-03-01 09:00");
    await expectAt("2027-03-01 10:30");
    await vendor.patch("/vendors/me", { bufferMin: 30 });
    await expectAt("2027-03-01 11:00");
    await vendor.patch("/vendors/me", { noticeMin: 300 });
    await expectAt("2027-03-01 13:30");
    await vendor.put("/vendors/me/blackouts/2027-03-01");
    await expectAt("2027-03-02 08:00");
  });

  test("is blocked by another surfer's hold, and not by one's own", async () => {
    const vendor = await newVendor(server);
    const holder = await server.newSurfer();
    await holder.post("/bookings", holdFor(vendor, "2027-03-01 08:30"));

    expect((await nextOpening(holder, vendor)).startAt).toBe(isoAt("2027-03-01 08:30"));
    expect((await nextOpening(await server.newSurfer(), vendor)).startAt).toBe(
      isoAt("2027-03-01 10:00"),
    );
  });

  test("is null when every window is in the dark", async () => {
    const vendor = await newVendor(server, { rules: everyDay(22 * 60, 24 * 60) });
    expect(await nextOpening(await server.newSurfer(), vendor)).toBeNull();
  });
});
