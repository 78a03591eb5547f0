/* eslint no-empty-pattern: ["warn", { allowObjectPatternsAsParameters: true }] -- Playwright requires the pattern */
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { startMailbox } from "@/server/testing/mailbox";
import { bookPath, button, expectStatus, openPaymentSheet, payNow } from "./testing/booking";
import { test as base, expect } from "./testing/fixtures";
import { startLive } from "./testing/live";
import { visibleVendor } from "./testing/vendors";

const test = base.extend({
  mailbox: async ({}, provide) => {
    const mailbox = await startMailbox();
    await provide(mailbox);
    await mailbox.close();
  },
  databaseUrl: async ({}, provide) => {
    const postgres = await (await import("../scripts/lib/postgres.mjs")).startPostgres();
    await provide(postgres.url);
    await postgres.remove();
  },
  live: async ({ mailbox, databaseUrl }, provide) => {
    const dataDir = await mkdtemp(join(tmpdir(), "lineup-e2e-"));
    const live = await startLive({ mailbox, databaseUrl, dataDir });
    await provide(live);
    await live.stop("SIGKILL");
    await rm(dataDir, { recursive: true, force: true });
  },
  baseURL: ({ live }, provide) => provide(live.url),
});

test(
  "in live mode, a surfer signs in with a mailed code and pays the operator's processor",
  { tag: "@postgres" },
  async ({ live, mailbox, page }) => {
    const vendor = await visibleVendor(live);
    const email = "sam@example.com";

    await page.goto("/");
    await page.getByLabel("Email", { exact: true }).fill(email);
    await expect(page.getByRole("button", { name: /^Sample account/ })).toHaveCount(0);
    await button(page, "Continue").click();
    await expect.poll(() => mailbox.codeFor(email)).toBeTruthy();
    await page.getByLabel("Code", { exact: true }).fill(mailbox.codeFor(email));
    await button(page, "Sign in").click();
    await page.getByRole("radio", { name: /Surfer/ }).click();
    await page.getByLabel("Your name").fill("Sam Surfer");
    await button(page, "Create account").click();
    await expect(page.getByRole("button", { name: /^Vera Vendor,/ })).toBeVisible();

    // The clock is the real one, and ten in the morning is daylight on any date.
    const nextWeek = new Date(Date.now() + 7 * 86_400_000).toISOString().slice(0, 10);
    await page.goto(bookPath(vendor, nextWeek));
    await openPaymentSheet(page, "10:00 AM");
    await expect(page.getByText("Test Bank card ending 1881")).toBeVisible();
    await payNow(page).click();
    await expectStatus(page, "Requested");

    const [{ id }] = (await vendor.get("/bookings")).items;
    await expect
      .poll(() => mailbox.lettersTo(vendor.email).map(({ text }) => text))
      .toContainEqual(expect.stringContaining(`https://lineup.example.com/booking/${id}`));
    await vendor.post(`/bookings/${id}/accept`);
    await expectStatus(page, "Confirmed");
    expect(await live.ledger()).toEqual(["authorize 13200", "capture 13200"]);
  },
);
