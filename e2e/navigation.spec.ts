import { allPayments, button, expectStatus, payNow, startChip } from "./testing/booking";
import { expect, test } from "./testing/fixtures";
import { visibleVendor } from "./testing/vendors";

test.describe("on the sample data", () => {
  test.use({ seed: "sample" });

  test("Back, reload and deep links keep their place", async ({ demo, openAs }) => {
    const page = await openAs(await demo.signIn("surfer@example.com"), "/active");
    const tab = (name) => page.getByRole("tab", { name });
    await tab("History").click();
    await page
      .getByTestId(/^booking-/)
      .filter({ hasText: "Declined" })
      .click();
    await expectStatus(page, "Declined");
    await page.goBack();
    await expect(tab("History")).toHaveAttribute("aria-selected", "true");
    await page.reload();
    await expect(tab("History")).toHaveAttribute("aria-selected", "true");

    await tab("Home").click();
    await page.getByTestId("vendor-card").first().click();
    await tab("Reviews").click();
    await expect(page).toHaveURL(/view=Reviews/);
    await page.reload();
    await expect(tab("Reviews")).toHaveAttribute("aria-selected", "true");
    await button(page, "Back").click();
    await expect(page.getByTestId("vendor-card").first()).toBeVisible();

    const desk = await openAs(await demo.admin(), "/console?view=Beaches");
    await expect(button(desk, "Add a beach")).toBeVisible();
  });

  test("Back retraces its steps, and finds the list and the focus as they were", async ({
    demo,
    openAs,
  }) => {
    const page = await openAs(await demo.signIn("surfer@example.com"));
    const tab = (name) => page.getByRole("tab", { name });
    const lastOfFirstRows = page.getByTestId("vendor-card").nth(5);
    const card = page.getByRole("button", {
      name: await lastOfFirstRows.getAttribute("aria-label"),
    });
    await card.press("Enter");
    await expect(tab("Portfolio")).toBeVisible();
    await page.goBack();
    await expect(card).toBeFocused();
    await expect(card).toBeInViewport();

    await tab("Active").click();
    await expect(page).toHaveURL("/active");
    // What is hidden is also out of the keyboard's reach.
    await expect(page.getByTestId("vendor-card").first()).toBeHidden();
    await tab("Account").click();
    await page.getByRole("button", { name: "Sign out" }).click();
    await expect(page.getByText("Sign out?")).toBeVisible();
    await page.goBack();
    await expect(page).toHaveURL("/active");
    await expect(page.getByText("Sign out?")).toBeHidden();
    await page.goBack();
    await expect(card).toBeInViewport();

    await tab("Chats").click();
    await page.getByTestId("thread-row").first().click();
    await expect(page).toHaveURL(/\/chat\//);
    await page.reload();
    await button(page, "Back").click();
    await expect(page).toHaveURL("/chats");
  });
});

test("a session is booked by keyboard alone", async ({ demo, openAs }) => {
  await visibleVendor(demo);
  const page = await openAs(await demo.newSurfer());
  async function tabTo(target, key) {
    await expect(target).toBeEnabled();
    const focused = () => target.evaluate((element) => element === document.activeElement);
    for (let presses = 0; presses < 150 && !(await focused()); presses++) {
      await page.keyboard.press("Tab");
    }
    await expect(target).toBeFocused();
    await page.keyboard.press(key);
  }

  await tabTo(page.getByRole("button", { name: /^Vera Vendor,/ }), "Enter");
  await expect(page.getByRole("tab", { name: "Portfolio" })).toBeVisible();
  await tabTo(page.getByRole("button", { name: /^Book\b/ }).last(), "Enter");
  await tabTo(startChip(page, "11:00 AM"), "Space");
  await tabTo(button(page, "Pay"), "Enter");
  await tabTo(payNow(page), "Enter");

  await expectStatus(page, "Requested");
  expect(await allPayments(demo)).toEqual(["authorize 8800"]);
});
