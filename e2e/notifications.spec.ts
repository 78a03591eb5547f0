import { book } from "@/server/testing/market";
import { expect, test } from "./testing/fixtures";
import { visibleVendor } from "./testing/vendors";

test("the bell counts news as it comes, and a tap opens its booking", async ({ demo, openAs }) => {
  const [surfer, vendor] = [await demo.newSurfer(), await visibleVendor(demo)];
  const first = await book(surfer, vendor, "2027-03-05 09:00");
  const second = await book(surfer, vendor, "2027-03-06 09:00");
  const page = await openAs(surfer);
  await expect(page.getByTestId("vendor-card")).toBeVisible();

  await vendor.post(`/bookings/${first.id}/decline`, {});
  await vendor.post(`/bookings/${second.id}/accept`, {});
  await page.getByRole("button", { name: "Notifications, 2 unread" }).click();
  await page.getByRole("button", { name: /^Unread:.*Mar 6/ }).click();
  await expect(page).toHaveURL(`/booking/${second.id}`);

  await page.goBack();
  await expect(page.getByText("1 unread")).toBeVisible();
  await page.getByRole("button", { name: "Mark all read" }).click();
  await expect(page.getByText("You're all caught up")).toBeVisible();
  expect((await surfer.get("/notifications")).unreadCount).toBe(0);
});
