import { beachNamed, book } from "@/server/testing/market";
import { button, startChip } from "./testing/booking";
import { expect, test } from "./testing/fixtures";
import { visibleVendor } from "./testing/vendors";

/** An instructor at La Jolla Shores, and a photographer who is at Swami's on Saturdays. */
async function twoVendors(demo) {
  const surfer = await demo.newSurfer();
  await visibleVendor(demo, { displayName: "Ines Instructor" });
  await visibleVendor(demo, {
    displayName: "Pablo Photos",
    type: "photographer",
    beachIds: [(await beachNamed(surfer, "Swami's")).id],
    rules: [{ weekday: 6, startMin: 480, endMin: 720 }],
  });
  return surfer;
}

test("Home filters by level, type, name, beach and date", async ({ demo, openAs }) => {
  const page = await openAs(await twoVendors(demo), "/", { timezoneId: "Asia/Tokyo" });
  const cards = page.getByTestId("vendor-card").filter({ visible: true });
  await expect(cards).toHaveCount(2);
  await expect(cards.first()).toContainText(/New.*\$80\/h\$88 with fee/);

  await page.getByRole("radio", { name: "First-timer" }).click();
  await expect(cards).toHaveText([/Ines/]);
  await page.getByRole("radio", { name: "Advanced" }).click();
  await expect(cards).toHaveText([/Pablo/]);
  await page.getByRole("checkbox", { name: "Instructor" }).press("Space");
  await expect(cards).toHaveCount(2);

  await page.getByRole("searchbox").pressSequentially("pABLO");
  await expect(cards).toHaveText([/Pablo/]);
  await expect(page.getByRole("searchbox")).toBeFocused();
  await page.reload();
  await expect(page.getByRole("searchbox")).toHaveValue("pABLO");
  await expect(cards).toHaveText([/Pablo/]);
  await page.getByRole("button", { name: "Reset filters" }).click();
  await expect(cards).toHaveCount(2);

  await page.getByRole("button", { name: "Date: Any date" }).click();
  await page.getByRole("radio", { name: "Friday, March 5" }).click();
  await expect(cards).toHaveText([/Ines/]);
  await page.getByRole("button", { name: "Beach: Any beach" }).click();
  await page.getByRole("button", { name: /Swami's/ }).click();
  await expect(page.getByText("No vendors match these filters")).toBeVisible();

  await page.getByRole("button", { name: "Clear filters" }).click();
  await expect(cards).toHaveCount(2);
});

/** Keeps every reply about one vendor back, until the function that it gives is called. */
async function holdReplies(page, vendor) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(new RegExp(`/vendors/${vendor.id}`), (route) =>
    released.then(() => route.fallback()),
  );
  return release;
}

test("a profile is drawn from its card before any reply", async ({ demo, openAs }) => {
  const vendor = await visibleVendor(demo);
  const page = await openAs(await demo.newSurfer());
  const release = await holdReplies(page, vendor);
  await page.getByTestId("vendor-card").click();

  await expect(page.getByRole("heading", { name: "Vera Vendor" })).toBeVisible();
  await expect(page.getByText(/\$88/).filter({ visible: true })).toHaveCount(1);
  await expect(button(page, "Book")).toBeEnabled();
  const photos = page.getByRole("button", { name: /^Photo \d of 3/ });
  await expect(photos).toHaveCount(0);
  release();
  await expect(photos).toHaveCount(3);
});

test("a start that was taken since the last visit is never offered", async ({ demo, openAs }) => {
  const vendor = await visibleVendor(demo);
  const page = await openAs(await demo.newSurfer());
  const nextOpening = page.getByRole("button", { name: /^Next opening: / });
  await page.getByTestId("vendor-card").click();
  await expect(nextOpening).toHaveAccessibleName(/Today at 8:30 AM/);
  await button(page, "Book").click();
  await expect(startChip(page, "8:30 AM")).toBeVisible();
  await button(page, "Close").click();
  await button(page, "Back").click();

  await book(await demo.newSurfer(), vendor, "2027-03-01 08:30");
  const release = await holdReplies(page, vendor);
  await page.getByTestId("vendor-card").click();
  await expect(page.getByRole("button", { name: /^Photo 1 of 3/ })).toBeVisible();
  await expect(nextOpening).toHaveCount(0);
  await button(page, "Book").click();
  await expect(page.getByLabel("Loading open times")).toBeVisible();

  release();
  await expect(startChip(page, "10:00 AM")).toBeVisible();
  await expect(startChip(page, "8:30 AM")).toHaveCount(0);
});

test("a beach on the map shows its vendors, and filters Home from then on", async ({
  demo,
  openAs,
}) => {
  const page = await openAs(await twoVendors(demo), "/map");
  await page.getByRole("radio", { name: "Swami's, 1 vendor" }).tap();
  await expect(page.getByRole("button", { name: /Pablo Photos/ })).toBeVisible();

  await page.getByRole("button", { name: "See 1 vendor" }).tap();
  await expect(page.getByTestId("vendor-card")).toHaveText([/Pablo/]);
  await page.reload();
  await expect(page.getByRole("button", { name: "Beach: Swami's" })).toBeVisible();
});

test("every pin can be tapped on a small phone", async ({ demo, openAs }) => {
  const page = await openAs(await demo.newSurfer(), "/map", {
    viewport: { width: 320, height: 568 },
  });
  await expect(page.getByText("© OpenStreetMap contributors")).toBeVisible();
  const pins = page.getByRole("radio");
  await expect(pins).toHaveCount(32);
  for (const pin of await pins.all()) {
    await pin.tap();
    await expect(pin).toBeChecked();
  }
});
