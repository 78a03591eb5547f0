import { bookConfirmed } from "@/server/testing/market";
import { expect, test } from "./testing/fixtures";
import { visibleVendor } from "./testing/vendors";

test("deleting an account waits for its bookings, then clears the device", async ({
  demo,
  openAs,
}) => {
  const [vendor, surfer] = [await visibleVendor(demo), await demo.newSurfer()];
  const { id } = await bookConfirmed(surfer, vendor, "2027-03-05 09:00");
  const page = await openAs(surfer, "/account");

  await page.getByRole("button", { name: "Delete account" }).click();
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByRole("button", { name: "Delete for good" }).click();
  await expect(page.getByText(/You have a booking that is confirmed/)).toBeVisible();

  await surfer.post(`/bookings/${id}/cancel`);
  await page.getByRole("button", { name: "Delete for good" }).click();
  await expect(page.getByLabel("Email", { exact: true })).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(surfer.id);
  expect((await surfer.request("GET", "/me")).status).toBe(401);

  const vendorPage = await openAs(vendor, `/booking/${id}`);
  await expect(vendorPage.getByText("Former user").first()).toBeVisible();
  await expect(vendorPage.getByText("Sam Surfer")).toHaveCount(0);
});

test("settings last across a restart, and the terms open", async ({ demo, openAs }) => {
  const page = await openAs(await demo.newSurfer(), "/account");
  const saved = () => page.waitForResponse((reply) => reply.request().method() === "PATCH");

  await page.getByLabel("Name", { exact: true }).fill("Kai Moana");
  await Promise.all([saved(), page.getByRole("button", { name: "Save name" }).click()]);
  await Promise.all([saved(), page.getByRole("switch", { name: "Messages" }).click()]);
  await page.reload();
  await expect(page.getByLabel("Name", { exact: true })).toHaveValue("Kai Moana");
  await expect(page.getByRole("switch", { name: "Messages" })).not.toBeChecked();

  const [terms] = await Promise.all([
    page.context().waitForEvent("page"),
    page.getByRole("button", { name: "Terms of use" }).click(),
  ]);
  await expect(terms.getByRole("heading", { name: "Terms of use" })).toBeVisible();
});
