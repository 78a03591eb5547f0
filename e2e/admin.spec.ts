import { bookConfirmed } from "@/server/testing/market";
import { expect, test } from "./testing/fixtures";
import { uploadPicture, visibleVendor } from "./testing/vendors";

const button = (scope, name) => scope.getByRole("button", { name, exact: true });

test("Acceptance check 11: a rejected vendor sees the reason and stays hidden", async ({
  demo,
  openAs,
}) => {
  await visibleVendor(demo, { displayName: "Maya Torres" });
  const applicant = await visibleVendor(demo, { displayName: "Lucia Ferrari", accepted: false });
  const vendor = await openAs(applicant, "/profile");
  await expect(vendor.getByText("Your application is pending")).toBeVisible();

  const admin = await openAs(await demo.admin(), "/console");
  await admin.getByText("Lucia Ferrari").click();
  await expect(admin).toHaveURL(new RegExp(`/vendor/${applicant.id}`));
  await expect(admin.getByText("Portfolio").first()).toBeVisible();
  await button(admin, "Reject Lucia Ferrari").click();
  await admin.getByLabel("Reason").fill("Please add proof of insurance.");
  await button(admin, "Reject").click();
  await expect(admin.getByText("Rejected", { exact: true })).toBeVisible();
  await admin.goBack();
  await expect(admin.getByText("No applications waiting")).toBeVisible();

  await expect(vendor.getByText("Please add proof of insurance.")).toBeVisible();
  const surfer = await openAs(await demo.newSurfer());
  await expect(surfer.getByTestId("vendor-card")).toHaveText([/Maya Torres/]);

  await admin.getByRole("radio", { name: "Record" }).click();
  await expect(admin.getByText("Reason: Please add proof of insurance.")).toBeVisible();

  await admin.getByRole("radio", { name: "Vendors" }).click();
  await admin.getByRole("searchbox").fill("lucia");
  await expect(admin).toHaveURL(/q=lucia/);
  await admin.reload();
  await expect(admin.getByRole("searchbox")).toHaveValue("lucia");
  await expect(admin.getByText("Lucia Ferrari")).toBeVisible();
  await expect(admin.getByText("Maya Torres")).toBeHidden();
});

test("an admin reads a dispute with its timeline and media, and refunds it", async ({
  demo,
  openAs,
}) => {
  const [vendor, surfer] = [
    await visibleVendor(demo, { type: "photographer" }),
    await demo.newSurfer(),
  ];
  const admin = await openAs(await demo.admin(), "/console");
  const { id } = await bookConfirmed(surfer, vendor, "2027-03-02 09:00");
  await demo.setClock("2027-03-02 11:00");
  await vendor.post(`/bookings/${id}/complete`);
  await vendor.post(`/bookings/${id}/media`, { mediaId: (await uploadPicture(vendor)).mediaId });
  await surfer.post(`/bookings/${id}/dispute`, { reason: "The photos are of someone else." });

  await admin.getByRole("radio", { name: "Disputes (1)" }).click();
  await admin.getByText("Sam Surfer with Vera Vendor").click();
  await expect(admin).toHaveURL(new RegExp(`/booking/${id}`));
  const shown = (text) => admin.getByText(text).filter({ visible: true }).first();
  await expect(shown("The photos are of someone else.")).toBeVisible();
  await expect(shown("Requested")).toBeVisible();
  await expect(admin.getByRole("button", { name: /photo 1/i })).toBeVisible();

  await button(admin, "Refund").click();
  const dialog = admin.getByRole("dialog", { name: "Refund $132.00?" });
  await dialog.getByLabel("Reason (optional)").fill("Wrong surfer in every shot.");
  await button(dialog, "Refund").click();
  await expect(admin.getByText("Booking refunded")).toBeVisible();

  expect(await demo.payments(id)).toEqual(["authorize 13200", "capture 13200", "refund 13200"]);
  const phone = await openAs(surfer, `/booking/${id}`);
  await expect(phone.getByText("Wrong surfer in every shot.")).toBeVisible();
});
