import AxeBuilder from "@axe-core/playwright";
import { expect, test } from "./testing/fixtures";
import { SCREENS, showScreen } from "./testing/screens";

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
});
