// Retakes the README's pictures from a real demo: `npm run screenshots`.
import { chromium } from "@playwright/test";
import sharp from "sharp";
import { findChromium } from "@/scripts/lib/chromium.mjs";
import { startDemo } from "./testing/demo";

const PHONE = { width: 390, height: 844 };
const SCALE = 2;
const GAP = 32;

async function takeScreens(page, surfer) {
  const [vendor] = (await surfer.get("/vendors?q=Noa")).items;
  const [booking] = (await surfer.get("/bookings?status=confirmed")).items;
  const thread = await surfer.post("/threads", { vendorId: vendor.id });
  const screens = [];
  async function take(path, arrange) {
    await page.goto(path, { waitUntil: "networkidle" });
    await arrange?.();
    // Pictures fade in.
    await page.waitForTimeout(2500);
    screens.push(await page.screenshot());
  }
  await take("/");
  await take(`/vendor/${vendor.id}`);
  await take(`/vendor/${vendor.id}/book?date=2027-03-06`, async () => {
    await page
      .getByRole("radio", { name: /^\d+:\d\d [AP]M/ })
      .first()
      .click();
    await page.getByText("Start time").evaluate((heading) => heading.scrollIntoView());
  });
  await take(`/booking/${booking.id}`);
  await take(`/chat/${thread.id}`);
  return screens;
}

function sideBySide(screens, file) {
  const step = PHONE.width * SCALE + GAP;
  const size = { width: step * screens.length - GAP, height: PHONE.height * SCALE };
  return sharp({ create: { ...size, channels: 4, background: { r: 0, g: 0, b: 0, alpha: 0 } } })
    .composite(screens.map((input, index) => ({ input, left: index * step, top: 0 })))
    .webp({ quality: 80 })
    .toFile(file);
}

async function main() {
  const demo = await startDemo({ seed: "sample" });
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ["--disable-background-networking"],
  });
  try {
    const surfer = await demo.signIn("surfer@example.com");
    for (const colorScheme of ["light", "dark"]) {
      const page = await browser.newPage({
        baseURL: demo.url,
        viewport: PHONE,
        deviceScaleFactor: SCALE,
        timezoneId: "America/Los_Angeles",
        colorScheme,
      });
      await page.goto("/");
      await page.getByRole("button", { name: "Sample account: Surfer" }).click();
      await page.getByTestId("vendor-card").first().waitFor();
      await sideBySide(await takeScreens(page, surfer), `docs/screenshots/${colorScheme}.webp`);
    }
  } finally {
    await browser.close();
    await demo.close();
  }
}

void main();
