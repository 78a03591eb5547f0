import { expect, test } from "./testing/fixtures";
import { visibleVendor } from "./testing/vendors";

const button = (page, name) => page.getByRole("button", { name, exact: true });

async function signIn(page, email) {
  await page.getByLabel("Email").fill(email);
  await button(page, "Continue").click();
  await page.getByLabel("Code").fill("000000");
  await button(page, "Sign in").click();
}

async function signUp(page, role) {
  await signIn(page, "kai@example.com");
  await page.getByRole("radio", { name: role }).click();
  await page.getByLabel("Your name").fill("Kai Moana");
  await button(page, "Create account").click();
}

test("Acceptance check 1: a new surfer sees the empty state, then only accepted and complete vendors", async ({
  demo,
  page,
}) => {
  await visibleVendor(demo, { displayName: "Penny Pending", accepted: false });
  await visibleVendor(demo, { displayName: "Ian Incomplete", bio: "Too short." });

  await page.goto("/");
  await signUp(page, "Surfer");
  await expect(page.getByText("No vendors match these filters")).toBeVisible();

  await visibleVendor(demo, { displayName: "Vera Visible" });
  await page.reload();
  await expect(page.getByTestId("vendor-card")).toHaveText([/Vera Visible/]);
});

test("a wrong code keeps the form, and a new vendor lands on onboarding", async ({ page }) => {
  await page.goto("/");
  await expect(page.getByText("Demo", { exact: true })).toBeVisible();
  await page.getByLabel("Email").fill("kai@example.com");
  await page.keyboard.press("Enter");
  await page.getByLabel("Code").fill("123456");
  await page.keyboard.press("Enter");
  await expect(page.getByRole("alert")).toContainText(/code/);
  await expect(page.getByLabel("Code")).toHaveValue("123456");
  await expect(page.getByLabel("Code")).toBeFocused();

  await button(page, "Change email").click();
  await signUp(page, "Vendor");
  await expect(page).toHaveURL(/\/welcome/);
});

test("the code step outlasts a reload, until the email is changed or signed in", async ({
  page,
}) => {
  await page.goto("/");
  await page.getByLabel("Email").fill("kia@example.com");
  await button(page, "Continue").click();
  await expect(page.getByLabel("Code")).toBeVisible();
  await page.reload();
  await expect(page.getByText("Signing in as kia@example.com")).toBeVisible();

  await button(page, "Change email").click();
  await expect(page.getByLabel("Email")).toHaveValue("kia@example.com");
  await page.reload();
  await signIn(page, "kai@example.com");
  await expect(page.getByLabel("Your name")).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem("lineup.awaitedCode"))).toBeNull();
});

test("a link waits through sign-in, and Back from it leads Home", async ({ demo, page }) => {
  const surfer = await demo.newSurfer();
  await page.goto("/updates");
  await signIn(page, surfer.email);
  await expect(page.getByText("Nothing yet")).toBeVisible();
  await expect(page).toHaveTitle("Notifications · Lineup");

  await button(page, "Back").click();
  await expect(page.getByRole("searchbox")).toBeVisible();
});

test("a link to another role's screen opens one's own first tab", async ({ demo, openAs }) => {
  const surfer = await demo.newSurfer();
  for (const path of ["/console", "/earnings", "/no/such/screen"]) {
    await expect((await openAs(surfer, path)).getByRole("searchbox")).toBeVisible();
  }
});

test("a revoked sign-in returns to Sign in, and leaves nothing on the device", async ({
  demo,
  openAs,
}) => {
  const surfer = await demo.newSurfer();
  const page = await openAs(surfer);
  await expect(page.getByText("No vendors match these filters")).toBeVisible();

  await surfer.post("/auth/logout");
  await expect(page.getByText(/You've been signed out/)).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);

  await button(page, "Sample account: Admin").click();
  await expect(page.getByRole("tab", { name: "Console" })).toBeVisible();
});
