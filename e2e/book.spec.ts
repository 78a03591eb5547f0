import { book } from "@/server/testing/market";
import { isoAt } from "@/server/testing/time";
import {
  allPayments,
  bookPath,
  button,
  expectStatus,
  openPaymentSheet,
  payNow,
  startChip,
  startChips,
} from "./testing/booking";
import { expect, test } from "./testing/fixtures";
import { visibleVendor } from "./testing/vendors";

test("Home to paid takes at most six taps", async ({ demo, openAs }) => {
  await visibleVendor(demo);
  const surfer = await demo.newSurfer();
  const page = await openAs(surfer);
  const taps = [
    page.getByRole("button", { name: /^Vera Vendor,/ }),
    page.getByRole("button", { name: /^Book\b/ }).last(),
    button(page, "Choose a time"),
    startChip(page, "10:00 AM"),
    button(page, "Pay"),
    payNow(page),
  ];
  for (const target of taps) await target.tap();

  await expectStatus(page, "Requested");
  expect((await surfer.get("/bookings")).items).toMatchObject([
    { status: "requested", startAt: isoAt("2027-03-01 10:00") },
  ]);
  expect(await allPayments(demo)).toEqual(["authorize 8800"]);
});

test("Acceptance check 3: no 2 h session runs past a 19:45 sunset", async ({ demo, openAs }) => {
  await demo.setClock("2027-08-01 08:00");
  const vendor = await visibleVendor(demo);
  const page = await openAs(await demo.newSurfer(), `/vendor/${vendor.id}/book`);
  await page.getByTestId("day-2027-08-04").click();
  await page.getByRole("radio", { name: "2 h", exact: true }).click();

  await expect(page.getByText("Sunset 7:45 PM")).toBeVisible();
  await expect(startChips(page).last()).toHaveAccessibleName(/^5:30 PM, tide .+ ft, \w+ing$/);
});

test("Acceptance check 4: 90 minutes at $80 is $120 + $12 = $132", async ({ demo, openAs }) => {
  const vendor = await visibleVendor(demo);
  const page = await openAs(await demo.newSurfer(), `/vendor/${vendor.id}/book?date=2027-03-04`);
  await page.getByRole("radio", { name: "1.5 h" }).click();
  const sums = [/\$120\.00$/, /^Service fee.*\$12\.00$/, /^Total\$132\.00$/];
  await expect(page.getByTestId("order-summary").getByTestId(/^amount-/)).toHaveText(sums);

  await openPaymentSheet(page, "9:00 AM");
  await expect(page.getByTestId("payment-summary").getByTestId(/^amount-/)).toHaveText(sums);
  await payNow(page).click();
  await expectStatus(page, "Requested");
  expect(await allPayments(demo)).toEqual(["authorize 13200"]);
});

test("Acceptance check 5: the second surfer loses the slot, uncharged", async ({
  demo,
  openAs,
}) => {
  const vendor = await visibleVendor(demo);
  const [quick, late] = [await demo.newSurfer(), await demo.newSurfer()];
  const first = await openAs(quick, bookPath(vendor, "2027-03-04"));
  const second = await openAs(late, bookPath(vendor, "2027-03-04"));
  await startChip(second, "9:00 AM").click();
  await openPaymentSheet(first, "9:00 AM");
  await button(second, "Pay").click();
  await payNow(first).click();

  await expectStatus(first, "Requested");
  await expect(second.getByRole("alert")).toContainText("Slot no longer available");
  await expect(startChip(second, "9:00 AM")).toHaveCount(0);
  await expect(startChip(second, "10:30 AM")).toBeVisible();
  expect((await late.get("/bookings")).items).toEqual([]);
  expect(await allPayments(demo)).toEqual(["authorize 13200"]);
});

test("a series offers the nearest time for a lesson after sunset", async ({ demo, openAs }) => {
  await demo.setClock("2027-10-20 08:00");
  const vendor = await visibleVendor(demo);
  const surfer = await demo.newSurfer();
  const page = await openAs(surfer, `/vendor/${vendor.id}/book?date=2027-10-24`);
  await button(page, "More lessons").click();
  await button(page, "More lessons").click();
  await startChip(page, "4:00 PM").click();

  await expect(page.getByTestId("lesson-3")).toContainText("Ends after sunset");
  await expect(button(page, "Pay")).toHaveCount(0);
  await button(page, "Use Sun, Nov 7 at 3:30 PM").click();
  await expect(page.getByText("All 3 times are open")).toBeVisible();

  await book(await demo.newSurfer(), vendor, "2027-10-31 16:00", { durationMin: 60 });
  await button(page, "Pay").click();
  await expect(page.getByTestId("lesson-2")).toContainText("Slot no longer available");
  await button(page, "Use Sun, Oct 31 at 3:00 PM").click();
  await button(page, "Pay").click();
  await button(page, "Pay $264.00").click();

  await expect(page.getByTestId("session")).toContainText("Lesson 1 of 3");
  const { items } = await surfer.get("/bookings");
  expect(items.map(({ startAt }) => startAt)).toEqual(
    ["2027-10-24 16:00", "2027-10-31 15:00", "2027-11-07 15:30"].map(isoAt),
  );

  const desk = await openAs(vendor, "/active");
  await button(desk, "Accept all 3 lessons").click();
  await expectStatus(page, "Confirmed");
  await expect
    .poll(async () => (await surfer.get("/bookings")).items.map(({ status }) => status))
    .toEqual(["confirmed", "confirmed", "confirmed"]);
});

test("a phone in Tokyo books on San Diego's clock", async ({ demo, openAs }) => {
  const vendor = await visibleVendor(demo);
  const surfer = await demo.newSurfer();
  const page = await openAs(surfer, `/vendor/${vendor.id}/book`, { timezoneId: "Asia/Tokyo" });
  await expect(page.getByText("All times are San Diego time.")).toBeVisible();
  await expect(page.getByTestId("day-2027-03-01")).toBeChecked();
  await page.getByTestId("day-2027-03-14").click();
  await expect(page).toHaveURL(/date=2027-03-14/);
  await page.reload();
  await openPaymentSheet(page, "1:00 PM");
  await expect(page.getByTestId("payment-summary")).toContainText("2:00 PM · San Diego time");
  await payNow(page).click();

  await expect(page.getByTestId("session")).toContainText("Sunday, March 141:00 – 2:00 PM");
  expect((await surfer.get("/bookings")).items[0].startAt).toBe("2027-03-14T20:00:00.000Z");
});

test("arrow keys pick a day, and the focus returns from the sheet", async ({ demo, openAs }) => {
  const vendor = await visibleVendor(demo);
  const page = await openAs(await demo.newSurfer(), bookPath(vendor, "2027-03-04"));
  await button(page, "Next month").focus();
  for (const key of ["Tab", "ArrowDown", "ArrowRight", "Space"]) await page.keyboard.press(key);
  await expect(page.getByTestId("day-2027-03-12")).toBeChecked();

  await startChip(page, "9:00 AM").press("Enter");
  await button(page, "Pay").press("Enter");
  await expect(payNow(page)).toBeEnabled();
  await page.keyboard.press("Escape");
  await expect(button(page, "Pay")).toBeFocused();
});

test("instant book confirms at payment, in the golden hour", async ({ demo, openAs }) => {
  const vendor = await visibleVendor(demo, { type: "photographer", autoAccept: true });
  const page = await openAs(await demo.newSurfer(), bookPath(vendor, "2027-03-04"));
  await expect(startChip(page, "7:00 AM")).toHaveAccessibleName(/golden hour$/);
  await expect(startChip(page, "7:30 AM")).not.toHaveAccessibleName(/golden hour/);
  await openPaymentSheet(page, "7:00 AM");
  await payNow(page).click();

  await expectStatus(page, "Confirmed");
  expect(await allPayments(demo)).toEqual(["authorize 13200", "capture 13200"]);
});
