import { expect, test } from "./testing/fixtures";
import { picture, visibleVendor } from "./testing/vendors";

const press = (page, name, role = "button") => page.getByRole(role, { name, exact: true }).click();

async function addPictures(page, count) {
  const chooser = page.waitForEvent("filechooser");
  await press(page, "Add photos or videos");
  const buffer = await picture();
  const file = (_, index) => ({ name: `wave-${index}.jpg`, mimeType: "image/jpeg", buffer });
  await (await chooser).setFiles(Array.from({ length: count }, file));
}

async function signIn(page, email) {
  await page.getByLabel("Email").fill(email);
  await press(page, "Continue");
  await page.getByLabel("Code").fill("000000");
  await press(page, "Sign in");
}

test("Acceptance check 2: a vendor with two portfolio items appears once they add a third", async ({
  demo,
  openAs,
}) => {
  const vendor = await visibleVendor(demo);
  const { portfolio } = await vendor.get("/vendors/me");
  await vendor.delete(`/vendors/me/portfolio/${portfolio[2].id}`);

  const home = await openAs(await demo.newSurfer());
  await home.getByRole("searchbox").fill("Vera");
  await expect(home.getByText("No vendors match these filters")).toBeVisible();

  const studio = await openAs(vendor, "/profile");
  await studio.getByRole("button", { name: /Add at least 3 photos or videos/ }).click();
  await addPictures(studio, 1);
  await expect(studio.getByText("3 of 30")).toBeVisible();
  await press(studio, "Done");
  await expect(studio.getByText("Visible to surfers")).toBeVisible();

  await home.reload();
  await home.getByRole("searchbox").fill("Vera");
  await expect(home.getByRole("button", { name: /^Vera Vendor,/ })).toBeVisible();
});

test("a new vendor goes from sign-up to being booked", async ({ demo, page, openAs }) => {
  await page.goto("/");
  await signIn(page, "noa@example.com");
  await page.getByRole("radio", { name: /Vendor/ }).click();
  await page.getByLabel("Your name").fill("Noa Kealoha");
  await press(page, "Create account");

  await press(page, "Photographer", "radio");
  await press(page, "Continue");
  await page.getByLabel("Bio").fill("I swim with a camera at La Jolla Shores most mornings.");
  await press(page, "20 edited photos");
  await press(page, "Continue");
  await page.getByLabel("Hourly rate").fill("120");

  // Each step is on the server by the time the next one opens.
  await press(page, "Continue");
  await expect(page.getByText("Where do you work?")).toBeVisible();
  await expect(page).toHaveURL(/\/welcome\/beaches$/);
  await page.reload();
  await press(page, "La Jolla Shores", "checkbox");
  await page.getByLabel("Where to meet at La Jolla Shores").fill("Tower 32");
  await press(page, "Continue");

  await addPictures(page, 3);
  await expect(page.getByText("3 of 30")).toBeVisible();
  await press(page, "Continue");
  await press(page, "Weekends", "radio");
  await press(page, "Continue");

  // The first window is dropped, as by a pop-up blocker.
  await page.evaluate(() => {
    const { open } = window;
    window.open = () => ((window.open = open), null);
  });
  await press(page, "Connect payouts");
  const opened = page.context().waitForEvent("page");
  await press(page, "Nothing opened? Tap here");
  const processor = await opened;
  await processor.getByRole("button").click();
  await expect(processor.getByText("All done here")).toBeVisible();
  await processor.close();
  await expect(page.getByText("Payouts are connected.")).toBeVisible();
  await press(page, "Continue");
  await expect(page.getByText("Profile complete", { exact: true })).toBeVisible();

  const { id } = await demo.signIn("noa@example.com");
  await (await demo.admin()).post(`/admin/vendors/${id}/accept`);
  await expect(page.getByText("You're live")).toBeVisible();

  const surfer = await openAs(await demo.newSurfer());
  await surfer.getByRole("button", { name: /^Noa Kealoha,/ }).click();
  await press(surfer, "Next opening: Sat, Mar 6 at 6:30 AM at La Jolla Shores");
  await press(surfer, "Pay");
  await press(surfer, "Pay $132.00");
  await expect(surfer.getByText("Tower 32")).toBeVisible();

  await press(page, "Done");
  await press(page, "Active", "tab");
  await expect(page.getByText("Sam Surfer").first()).toBeVisible();
});

test("a shared link opens the profile after sign-in, and it stays readable offline", async ({
  demo,
  page,
  openAs,
}) => {
  const vendor = await visibleVendor(demo);
  const permissions = ["clipboard-read", "clipboard-write"];
  const studio = await openAs(vendor, "/profile", { permissions });
  await press(studio, "Share");
  await expect(studio.getByText("Link copied")).toBeVisible();

  const surfer = await demo.newSurfer();
  await page.goto(await studio.evaluate(() => navigator.clipboard.readText()));
  await signIn(page, surfer.email);
  await expect(page.getByRole("heading", { name: "Vera Vendor" })).toBeVisible();
  // The name can come from the vendor's card, before the profile itself has arrived.
  await expect(page.getByRole("button", { name: /^Photo 1 of 3/ })).toBeVisible();

  await page.context().setOffline(true);
  await press(page, "About", "tab");
  await expect(page.getByText("Twenty years in the water")).toBeVisible();
  await expect(page.getByRole("button", { name: "Book", exact: true })).toBeDisabled();
});

test("the browser's Back button asks before it drops unsaved text", async ({ demo, openAs }) => {
  const page = await openAs(await visibleVendor(demo), "/profile");
  await page.getByRole("button", { name: /About you/ }).click();
  await page.getByLabel("Bio").fill("Half a thought");
  await page.goBack();
  await press(page, "Keep editing");
  await expect(page.getByLabel("Bio")).toHaveValue("Half a thought");

  await press(page, "Back");
  await press(page, "Discard");
  await expect(page.getByText("Visible to surfers")).toBeVisible();
});

test("the browser's Back retraces the set-up steps, and Close leaves them", async ({
  demo,
  openAs,
}) => {
  const vendor = await demo.signIn(undefined, { role: "vendor", displayName: "Noa Kealoha" });
  const page = await openAs(vendor, "/welcome");
  const bio = page.getByRole("textbox", { name: "Bio" });
  const rate = page.getByRole("textbox", { name: "Hourly rate" });
  const words = "I swim with a camera at La Jolla Shores most mornings.";
  await press(page, "Photographer", "radio");
  await press(page, "Continue");
  await bio.fill(words);
  await press(page, "Continue");

  await rate.fill("120");
  await page.goBack();
  await press(page, "Keep editing");
  await press(page, "Continue");
  await expect(page).toHaveURL("/welcome/beaches");
  await page.goBack();
  await expect(rate).toHaveValue("120");
  await page.goBack();
  await expect(bio).toHaveValue(words);

  await bio.fill(`${words} Sunsets too.`);
  await press(page, "Continue");
  await expect(page).toHaveURL("/welcome/beaches");
  await page.reload();
  await expect(page.getByText("Where do you work?")).toBeVisible();
  await page.goBack();
  await expect(bio).toHaveValue(`${words} Sunsets too.`);

  await press(page, "Continue");
  await expect(page).toHaveURL("/welcome/beaches");
  await press(page, "Close");
  await expect(page.getByRole("tab", { name: "Schedule" })).toBeVisible();
});

test("a step left by the browser's Forward keeps unsaved text, and else shows what is saved", async ({
  demo,
  openAs,
}) => {
  const vendor = await demo.signIn("noa@example.com");
  await vendor.patch("/me", { role: "vendor", displayName: "Noa Kealoha" });
  const page = await openAs(vendor, "/welcome/rate");
  const rate = page.getByRole("textbox", { name: "Hourly rate" });
  const at = (step) => expect(page).toHaveURL(`/welcome/${step}`);
  await rate.fill("120");
  await press(page, "Continue");
  await at("beaches");
  await page.goBack();

  await rate.fill("110");
  await page.goForward();
  await expect(page.getByText("Where do you work?")).toBeVisible();
  await page.goBack();
  await expect(rate).toHaveValue("110");

  await rate.fill("120");
  await page.goForward();
  const between = ["beaches", "portfolio", "availability", "payouts"];
  for (const step of between) {
    await at(step);
    await press(page, "Skip for now");
  }
  await press(page, /\$120 an hour/);
  await rate.fill("95");
  await press(page, "Continue");
  await at("beaches");
  for (const step of ["rate", "review", ...between.toReversed(), "rate"]) {
    await page.goBack();
    await at(step);
  }
  await expect(rate).toHaveValue("95");
});
