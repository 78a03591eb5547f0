import { readFile } from "node:fs/promises";
import { book, bookConfirmed } from "@/server/testing/market";
import { at, isoAt } from "@/server/testing/time";
import { button, expectStatus, startChip } from "./testing/booking";
import { expect, test as base } from "./testing/fixtures";
import { visibleVendor } from "./testing/vendors";

const test = base.extend({
  vendor: async ({ demo }, provide) => provide(await visibleVendor(demo)),
  surfer: async ({ demo }, provide) => provide(await demo.newSurfer({ skillLevel: "beginner" })),
});

const START = "2027-03-04 09:00";

test("Acceptance check 6: Accept confirms, captures and notifies", async ({
  demo,
  openAs,
  surfer,
  vendor,
}) => {
  const phone = await openAs(surfer, "/active");
  const desk = await openAs(vendor, "/active");
  await expect(desk.getByText("No active bookings")).toBeVisible();
  const { id } = await book(surfer, vendor, START);

  await expect(desk.getByRole("heading", { name: "Needs your answer" })).toBeVisible();
  await button(desk, "Accept").click();
  for (const page of [desk, phone]) {
    await expect(page.getByTestId(`booking-${id}`)).toContainText("Confirmed");
    await expect(page.getByTestId("countdown")).toContainText("3 days");
  }
  expect(await demo.payments(id)).toEqual(["authorize 13200", "capture 13200"]);
  expect((await surfer.get("/notifications")).items).toMatchObject([
    { kind: "booking_confirmed", refId: id },
  ]);
});

test("Acceptance check 7: a request left for 24 h is declined and released", async ({
  demo,
  openAs,
  surfer,
  vendor,
}) => {
  const { id, createdAt } = await book(surfer, vendor, START);
  const page = await openAs(surfer, `/booking/${id}`);
  await expectStatus(page, "Requested");
  await demo.setClock(Date.parse(createdAt) + 24 * 3_600_000);

  await expectStatus(page, "Declined");
  await expect(page.getByTestId("amount-Released")).toContainText("$132.00");
  expect(await demo.payments(id)).toEqual(["authorize 13200", "release 13200"]);
});

test("Acceptance check 8: cancelling 10 h before refunds half", async ({
  demo,
  openAs,
  surfer,
  vendor,
}) => {
  const { id } = await bookConfirmed(surfer, vendor, START);
  await demo.setClock("2027-03-03 23:00");
  const page = await openAs(surfer, `/booking/${id}`);
  await page.getByRole("button", { name: /^Cancel session/ }).click();
  await expect(page.getByTestId("amount-You get back")).toContainText("$66.00");
  await button(page, "Cancel and refund $66.00").click();

  await expectStatus(page, "Cancelled");
  await expect(page.getByTestId("amount-Refunded")).toContainText("$66.00");
  expect(await demo.payments(id)).toEqual(["authorize 13200", "capture 13200", "refund 6600"]);
});

test("Acceptance check 9: a session is rated once, and the average follows", async ({
  demo,
  openAs,
  surfer,
  vendor,
}) => {
  const { id } = await bookConfirmed(surfer, vendor, START);
  await demo.setClock("2027-03-04 11:00");
  await vendor.post(`/bookings/${id}/complete`);
  const page = await openAs(surfer, `/booking/${id}`);
  await button(page, "Rate").click();
  await page.getByRole("radio", { name: "4 stars" }).click();
  await page.getByLabel("Comment (optional)").fill("Stood up on my third wave.");
  await button(page, "Send review").click();

  await expect(page.getByRole("img", { name: "4 out of 5 stars" })).toBeVisible();
  await expect(button(page, "Rate")).toHaveCount(0);
  expect(await surfer.get(`/vendors/${vendor.id}`)).toMatchObject({ ratingAvg: 4, ratingCount: 1 });

  await page.goto(`/booking/${id}/rate`);
  await expect(page.getByText("You've already rated this session")).toBeVisible();
  expect((await surfer.request("POST", `/bookings/${id}/review`, { stars: 1 })).status).toBe(409);
});

test("a session moves after the vendor proposes a new time", async ({
  demo,
  openAs,
  surfer,
  vendor,
}) => {
  const { id } = await bookConfirmed(surfer, vendor, START);
  await demo.setClock("2027-03-03 23:00");
  const phone = await openAs(surfer, `/booking/${id}`);
  const cancel = phone.getByRole("button", { name: /^Cancel session/ });
  await expect(cancel).toContainText("$66.00");

  const desk = await openAs(vendor, `/booking/${id}`);
  await desk.getByRole("button", { name: /^Move session/ }).click();
  await desk.getByTestId("day-2027-03-06").click();
  await startChip(desk, "7:30 AM").click();
  await button(desk, "Propose Sat, Mar 6 at 7:30 AM").click();
  await expect(button(desk, "Withdraw proposal")).toBeVisible();

  await expect(phone.getByTestId("proposal")).toContainText("Sat, Mar 6 · 7:30 – 9:00 AM");
  await expect(cancel).toContainText("$132.00");
  await button(phone, "Accept new time").click();
  for (const page of [phone, desk]) {
    await expect(page.getByTestId("session")).toContainText("Saturday, March 6");
    await expect(page.getByTestId("proposal")).toHaveCount(0);
  }
  expect((await surfer.get(`/bookings/${id}`)).startAt).toBe(isoAt("2027-03-06 07:30"));
  expect(await demo.payments(id)).toEqual(["authorize 13200", "capture 13200"]);

  const downloading = phone.waitForEvent("download");
  await button(phone, "Add to calendar").click();
  expect(await readFile(await (await downloading).path(), "utf8")).toContain(
    "DTSTART:20270306T153000Z",
  );
});

test("Start appears by itself, and the session ends up in Earnings", async ({
  demo,
  openAs,
  surfer,
  vendor,
}) => {
  const { id } = await bookConfirmed(surfer, vendor, START);
  const page = await openAs(vendor, `/booking/${id}`);
  await expect(page.getByText("Surfer · Beginner")).toBeVisible();
  await expect(button(page, "Start")).toHaveCount(0);
  await demo.setClock(at("2027-03-04 08:45") - 3000);
  await button(page, "Start").click();
  await expectStatus(page, "In progress");

  await demo.setClock("2027-03-04 10:30");
  await button(page, "Complete").click();
  await button(page, "Complete session").click();
  await expectStatus(page, "Completed");
  await button(page, "Back").click();
  await button(page, "Earnings").click();
  await expect(page.getByRole("tab", { name: /^Owed/ })).toContainText("$120");

  await demo.setClock("2027-03-07 11:00");
  await expect(page.getByRole("tab", { name: /^Paid/ })).toContainText("$120");
});

test("a no-show is reported, refunded and booked again", async ({
  demo,
  openAs,
  surfer,
  vendor,
}) => {
  const { id } = await bookConfirmed(surfer, vendor, START, { note: "Goofy-footed" });
  await demo.setClock("2027-03-04 09:20");
  const page = await openAs(surfer, `/booking/${id}`);
  await button(page, "Vendor didn't show").click();
  await page.getByLabel("What happened?").fill("Waited at tower 32.");
  await button(page, "Send to Lineup").click();
  await expectStatus(page, "Disputed");

  await (await demo.admin()).post(`/admin/bookings/${id}/refund`);
  await expect(page.getByTestId("status")).toContainText("$132.00 was refunded to your card.");
  await page.getByRole("button", { name: /^Book again/ }).click();
  await expect(page.getByRole("radio", { name: "1.5 h" })).toBeChecked();
  await expect(page.getByLabel("Note (optional)")).toHaveValue("Goofy-footed");
});

test("a booking that was never opened can be read offline", async ({ openAs, surfer, vendor }) => {
  const { id } = await bookConfirmed(surfer, vendor, START);
  const page = await openAs(surfer, "/");
  const saved = page.waitForResponse(`**/bookings/${id}`);
  await page.getByRole("tab", { name: "Active" }).click();
  await (await saved).finished();
  // A browser fetches each screen's code shortly after the app starts.
  await page.waitForFunction(() =>
    performance.getEntriesByType("resource").some(({ name }) => name.includes("/BookingDetail-")),
  );
  await page.context().setOffline(true);
  await page.getByTestId(`booking-${id}`).click();

  await expect(page.getByTestId("session")).toContainText("La Jolla Shores");
  await expect(page.getByText("Reconnect to change this booking.")).toBeVisible();
  await expect(page.getByRole("button", { name: /^Cancel session/ })).toBeDisabled();
});
