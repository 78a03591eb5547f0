import AxeBuilder from "@axe-core/playwright";
import { allPayments, button, expectStatus, payNow, startChip } from "./testing/booking";
import { expect, test } from "./testing/fixtures";
import { SCREENS, showScreen } from "./testing/screens";
import { visibleVendor } from "./testing/vendors";

const SMALL_PHONE = { width: 320, height: 640 };

async function seriousProblems(axe) {
  // Legacy mode skips a second page for gathering frames, and the app has none.
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Text that runs off the side of the window, outside any row that scrolls sideways. */
function textOffTheSide() {
  const scrollsSideways = (element) =>
    element &&
    (getComputedStyle(element).overflowX === "auto" || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll("[dir=auto]")]
    .filter((text) => !text.closest("[aria-hidden=true]") && !scrollsSideways(text))
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      return left < -1 || right > innerWidth + 1;
    })
    .map((text) => text.textContent);
}

async function turnDark(page) {
  await page.emulateMedia({ colorScheme: "dark" });
  await page.waitForFunction(() =>
    [...document.querySelectorAll("[dir=auto]")].every(
      (text) => getComputedStyle(text).color !== "rgb(102, 102, 102)",
    ),
  );
}

test.describe("on the sample data", () => {
  test.use({ seed: "sample" });

  for (const [who, screensOf] of Object.entries(SCREENS)) {
    test(`every ${who} screen passes axe and fits a small phone`, async ({ demo, openAs }) => {
      test.setTimeout(600_000);
      const user = who === "visitor" ? undefined : await demo.signIn(`${who}@example.com`);
      const page = await openAs(user, "/", { viewport: SMALL_PHONE });
      for (const screen of await screensOf(user)) {
        await test.step(screen[0], async () => {
          await page.emulateMedia({ colorScheme: "light" });
          await showScreen(page, screen);
          // Polled, since something caught while it fades in has too little contrast.
          await expect.poll(() => seriousProblems(new AxeBuilder({ page }))).toEqual([]);
          await expect.poll(() => page.evaluate(textOffTheSide)).toEqual([]);
          expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(
            SMALL_PHONE.width,
          );

          await turnDark(page);
          await expect
            .poll(() => seriousProblems(new AxeBuilder({ page }).withRules("color-contrast")))
            .toEqual([]);
        });
      }
    });
  }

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
