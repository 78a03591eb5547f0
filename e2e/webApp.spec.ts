import { expect, test } from "./testing/fixtures";

test("a screen's address opens the app for each person, under the security policy", async ({
  demo,
  openAs,
}) => {
  const surfer = await openAs(await demo.newSurfer(), "/chats");
  const admin = await openAs(await demo.admin(), "/account");

  await expect(surfer.getByRole("tab", { name: /Map/ })).toBeVisible();
  await expect(admin.getByRole("tab", { name: /Console/ })).toBeVisible();
  expect(surfer.viewportSize()).toEqual({ width: 390, height: 844 });
});

test("the page is always rechecked, and its hashed files are compressed and kept", async ({
  request,
}) => {
  const page = await request.get("/vendor/anyone");
  expect(page.headers()["cache-control"]).toBe("no-cache");
  const [, script] = /<script src="([^"]+\/index-[^"]+)"/.exec(await page.text());

  for (const encoding of ["br", "gzip"]) {
    const reply = await request.get(script, { headers: { "accept-encoding": encoding } });
    expect(reply.headers()).toMatchObject({
      "content-encoding": encoding,
      "content-type": expect.stringContaining("javascript"),
      "cache-control": "public, max-age=31536000, immutable",
    });
  }
});

test("a wrong API path or a missing file is a JSON 404, even in a browser", async ({ request }) => {
  for (const path of ["/bookings/a/b/c", "/demo/nothing", "/_expo/static/js/web/gone.js"]) {
    const reply = await request.get(path, { headers: { accept: "text/html" } });
    expect([reply.status(), (await reply.json()).error.code]).toEqual([404, "not_found"]);
  }
});

test.describe("over plain HTTP, as on a LAN", () => {
  test.use({ seed: "sample" });

  test("the app signs in and shows its pictures", async ({ demo, page }) => {
    await page.goto(`http://lineup.test:${demo.port}`);
    await page.getByRole("button", { name: "Sample account: Surfer" }).click();

    const photo = page.getByTestId("vendor-card").first().locator('img[src*="/media/"]').first();
    await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
    expect(await page.evaluate(() => window.isSecureContext)).toBe(false);
  });
});
