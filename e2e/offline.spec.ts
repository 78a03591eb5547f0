import { bookConfirmed } from "@/server/testing/market";
import { expect, test } from "./testing/fixtures";
import { visibleVendor } from "./testing/vendors";

const banner = (page) => page.getByText("You're offline. Showing what's saved.");

/** Waits until the device holds this text, and can start the app without the server. */
async function saved(page, text) {
  await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toContain(text);
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
}

test("offline, the grid stays under a banner, and catches up by itself", async ({
  demo,
  openAs,
}) => {
  await visibleVendor(demo);
  const page = await openAs(await demo.newSurfer());
  const cards = page.getByTestId("vendor-card");
  await expect(cards).toHaveCount(1);

  await page.context().setOffline(true);
  await expect(banner(page)).toBeVisible();
  await visibleVendor(demo, { displayName: "Nico New" });
  await expect(cards).toHaveCount(1);

  await page.context().setOffline(false);
  await expect(banner(page)).toBeHidden();
  await expect(cards).toHaveCount(2);
});

test("a second launch draws Home before any reply", async ({ demo, openAs }) => {
  await visibleVendor(demo);
  const page = await openAs(await demo.newSurfer());
  await saved(page, "Vera Vendor");

  const held = [];
  await page.route(/\/vendors(\?|$)/, (route) => void held.push(route));
  await page.reload();
  await expect(page.getByTestId("vendor-card")).toHaveText([/Vera Vendor/]);
  await expect.poll(() => held.length).toBeGreaterThan(0);
});

test("with the server gone, a restart still shows the grid, a profile and the bookings", async ({
  demo,
  openAs,
}) => {
  const [surfer, vendor] = [await demo.newSurfer(), await visibleVendor(demo)];
  const booking = await bookConfirmed(surfer, vendor, "2027-03-05 09:00");
  const page = await openAs(surfer);
  await page.getByTestId("vendor-card").click();
  await saved(page, "Twenty years in the water");
  await page.goBack();
  await saved(page, booking.paymentIntentId);
  await page.getByRole("tab", { name: "Active" }).click();
  await expect(page.getByText(/La Jolla Shores/).first()).toBeVisible();

  await demo.stop("SIGKILL");
  await expect(banner(page)).toBeVisible();
  await page.reload();
  await expect(banner(page)).toBeVisible();
  await expect(page.getByText(/Vera Vendor/).first()).toBeVisible();

  await page.getByRole("tab", { name: "Home" }).click();
  await page.getByTestId("vendor-card").click();
  await expect(page.getByRole("button", { name: /^Book/ }).first()).toBeDisabled();
});
