import { holdFor } from "@/server/testing/market";
import {
  allPayments,
  bookPath,
  button,
  expectStatus,
  openPaymentSheet,
  payNow,
} from "./testing/booking";
import { expect, test as base } from "./testing/fixtures";
import { visibleVendor } from "./testing/vendors";

const PAY = "**/bookings/*/pay";

/** A surfer with the payment sheet open, on a $132 lesson with a note. */
const test = base.extend({
  till: async ({ demo, openAs }, provide) => {
    const vendor = await visibleVendor(demo);
    const surfer = await demo.newSurfer();
    const page = await openAs(surfer, bookPath(vendor, "2027-03-04"));
    await page.getByLabel("Note (optional)").fill("Goofy-footed");
    await openPaymentSheet(page, "9:00 AM");
    await provide({ page, surfer, vendor });
  },
});

test("a refused card keeps the form, and a good one then pays", async ({ demo, till }) => {
  const { page, surfer } = till;
  await page.getByRole("radio", { name: "Demo card that is declined" }).click();
  await payNow(page).click();
  await expect(page.getByRole("alert")).toContainText("Your card was declined.");
  expect((await surfer.get("/bookings")).items).toEqual([]);

  await page.getByRole("radio", { name: "Demo card ending 4242" }).click();
  await payNow(page).click();
  await expectStatus(page, "Requested");
  expect((await surfer.get("/bookings")).items).toMatchObject([{ note: "Goofy-footed" }]);
  expect(await allPayments(demo)).toEqual(["authorize 13200"]);
});

test("a double tap and two lost replies charge once", async ({ demo, till: { page, surfer } }) => {
  const asked = [];
  await page.route(PAY, async (route) => {
    asked.push(route.request().url());
    const response = await route.fetch();
    await (asked.length <= 2 ? route.abort() : route.fulfill({ response }));
  });
  await payNow(page).dblclick();

  await expectStatus(page, "Requested");
  expect(asked).toEqual([asked[0], asked[0], asked[0]]);
  expect((await surfer.get("/bookings")).items).toHaveLength(1);
  expect(await allPayments(demo)).toEqual(["authorize 13200"]);
});

test("server faults end in one charge, whether or not the payment arrived", async ({
  demo,
  till,
}) => {
  const { page, surfer } = till;
  let arrives = false;
  await page.route(PAY, async (route) => {
    if (arrives) await route.fetch();
    await route.fulfill({ status: 500, json: { error: { code: "internal", message: "Sorry." } } });
  });
  await payNow(page).click();
  await expect(page.getByRole("alert")).toContainText("The payment didn't go through.");
  expect(await allPayments(demo)).toEqual([]);

  arrives = true;
  await payNow(page).click();
  await expectStatus(page, "Requested");
  expect((await surfer.get("/bookings")).items).toHaveLength(1);
  expect(await allPayments(demo)).toEqual(["authorize 13200"]);
});

test("a payment cut off by a restart is followed up", async ({ demo, till: { page } }) => {
  let delivered = false;
  await page.route("**/bookings/**", async (route) => {
    if (!delivered && route.request().url().endsWith("/pay")) {
      delivered = (await route.fetch()).ok();
    }
    await route.abort();
  });
  await payNow(page).click();
  await expect(page.getByText("Your payment isn't confirmed yet")).toBeVisible();
  const context = page.context();
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto("/active");
  await button(reopened, "View booking").click();
  await expectStatus(reopened, "Requested");
  expect(await allPayments(demo)).toEqual(["authorize 13200"]);
});

test("closing the sheet frees the time for others", async ({ demo, till: { page, vendor } }) => {
  const rival = await demo.newSurfer();
  const tryHolding = async () =>
    (await rival.request("POST", "/bookings", holdFor(vendor, "2027-03-04 09:00"))).status;
  expect(await tryHolding()).toBe(409);

  await button(page.getByRole("dialog"), "Close").click();
  await expect.poll(tryHolding).toBe(200);
  await expect(page.getByLabel("Note (optional)")).toHaveValue("Goofy-footed");
});

test("after a hold runs out, a new price needs a new tap", async ({ demo, till }) => {
  const { page, vendor } = till;
  await expect(page.getByRole("timer")).toContainText(/\d+:\d\d$/);
  await vendor.patch("/vendors/me", { hourlyRateCents: 10000 });
  await demo.setClock("2027-03-01 08:30");
  await expect(page.getByText("Your hold has run out")).toBeVisible();

  await button(page, "Pay $132.00").click();
  await expect(page.getByText("The price has changed")).toBeVisible();
  expect(await allPayments(demo)).toEqual([]);
  await button(page, "Pay $165.00").click();
  await expectStatus(page, "Requested");
  expect(await allPayments(demo)).toEqual(["authorize 16500"]);
});

test("a card added on the processor's page is chosen on return", async ({ till: { page } }) => {
  const opened = page.context().waitForEvent("page");
  await button(page, "Add card").click();
  await (await opened).close();
  const reopened = page.context().waitForEvent("page");
  await button(page, "Nothing opened? Tap here").click();
  const hosted = await reopened;
  await button(hosted, "Add a demo card").click();
  await expect(hosted.getByText("All done here")).toBeVisible();
  await hosted.close();

  await expect(page.getByRole("radio", { name: /^Added card ending/ })).toBeChecked();
  await expect(page.getByText("Nothing opened?")).toHaveCount(0);
});

test("offline, Pay is disabled with its reason", async ({ till: { page } }) => {
  await page.context().setOffline(true);
  await expect(page.getByText("Reconnect to pay.")).toBeVisible();
  await expect(payNow(page)).toBeDisabled();

  await page.context().setOffline(false);
  await payNow(page).click();
  await expectStatus(page, "Requested");
});
