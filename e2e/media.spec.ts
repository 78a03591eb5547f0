import AxeBuilder from "@axe-core/playwright";
import { sampleClip, sampleHeic, samplePhoto } from "@/server/media/testing/samples";
import { upload } from "@/server/media/testing/upload";
import { bookConfirmed } from "@/server/testing/market";
import { expect, test } from "./testing/fixtures";
import { visibleVendor } from "./testing/vendors";

async function sessionInProgress(demo) {
  const vendor = await visibleVendor(demo, { type: "videographer" });
  const surfer = await demo.newSurfer();
  const { id } = await bookConfirmed(surfer, vendor, "2027-03-03 09:00");
  await demo.setClock("2027-03-03 09:05");
  await vendor.post(`/bookings/${id}/start`);
  async function deliver(...files) {
    for (const bytes of files) {
      const { mediaId } = await upload(vendor, bytes);
      await vendor.post(`/bookings/${id}/media`, { mediaId });
    }
  }
  return { vendor, surfer, deliver, path: `/booking/${id}` };
}

async function pick(page, ...files) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Add photos or clips" }).click();
  await (await chooser).setFiles(files);
}

const file = (name, mimeType, buffer) => ({ name, mimeType, buffer });
const viewerOn = (page) => page.getByRole("dialog", { name: "Media viewer" });
const videoState = (page, key) => () =>
  page.locator("video").evaluate((video, name) => video[name], key);

/** Moves fingers across the screen, each from its first point to its second. */
async function touch(page, ...fingers) {
  const screen = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    screen.send("Input.dispatchTouchEvent", { type, touchPoints });
  const pointsAt = (share) =>
    fingers.map(([[x0, y0], [x1, y1]], id) => ({
      id,
      x: x0 + (x1 - x0) * share,
      y: y0 + (y1 - y0) * share,
    }));
  await send("touchStart", pointsAt(0));
  for (let step = 1; step <= 10; step++) await send("touchMove", pointsAt(step / 10));
  await send("touchEnd", []);
}

test("Acceptance check 12: the surfer sees the two clips that the videographer delivers", async ({
  demo,
  openAs,
}) => {
  const { vendor, surfer, path } = await sessionInProgress(demo);
  const vendorPage = await openAs(vendor, path);
  await pick(
    vendorPage,
    file("takeoff.mp4", "video/mp4", await sampleClip({ seconds: 20 })),
    file("cutback.mov", "video/quicktime", await sampleClip({ seconds: 5, container: "mov" })),
  );
  await expect(vendorPage.getByText("2 clips", { exact: true })).toBeVisible({ timeout: 60_000 });
  await vendorPage.getByRole("button", { name: /^Complete/ }).click();
  await expect(vendorPage.getByText("Completed").first()).toBeVisible();

  const page = await openAs(surfer, path);
  await expect(page.getByRole("button", { name: "Video 2 of 2" })).toContainText("0:05");
  await page.getByRole("button", { name: "Video 1 of 2" }).click();
  await expect.poll(videoState(page, "currentTime")).toBeGreaterThan(0);

  await page.getByRole("radio", { name: "Quarter speed" }).click();
  await expect.poll(videoState(page, "playbackRate")).toBe(0.25);
  await page.getByRole("button", { name: "Pause" }).click();
  await page.getByRole("slider", { name: "Position" }).fill("15");
  await expect.poll(videoState(page, "currentTime")).toBe(15);

  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Download at full size" }).click();
  expect((await download).suggestedFilename()).toMatch(/^lineup-\w{8}\.mp4$/);
});

test("each picked file succeeds or fails by itself, and a lost upload can be retried", async ({
  demo,
  openAs,
}) => {
  const { vendor, path } = await sessionInProgress(demo);
  const page = await openAs(vendor, path);
  await page.route("**/media", (route) => route.abort(), { times: 1 });
  await pick(
    page,
    file("wave.jpg", "image/jpeg", await sampleHeic()),
    file("long.mp4", "video/mp4", await sampleClip({ seconds: 181 })),
    file("notes.jpg", "image/jpeg", Buffer.from("not a picture")),
  );
  await expect(page.getByText(/up to 3 minutes \(180/)).toBeVisible();
  await expect(page.getByText(/Choose a JPEG, PNG/)).toBeVisible();

  await page.getByRole("button", { name: "Retry wave.jpg" }).click();
  const thumb = page.getByRole("button", { name: "Photo 1 of 1" }).locator("img[src*='thumb']");
  await expect(thumb).toHaveJSProperty("naturalWidth", 96);
});

test("the viewer works by keyboard", async ({ demo, openAs }) => {
  const { surfer, deliver, path } = await sessionInProgress(demo);
  await deliver(await samplePhoto(), await sampleClip(), await samplePhoto());
  const page = await openAs(surfer, path, { viewport: { width: 1280, height: 800 } });
  const tile = page.getByRole("button", { name: "Photo 1 of 3" });
  await tile.press("Enter");
  const viewer = viewerOn(page);
  await expect(viewer.getByText("1 of 3")).toBeVisible();

  await page.keyboard.press("ArrowRight");
  await expect(viewer.getByRole("button", { name: "Pause" })).toBeVisible();
  const { violations } = await new AxeBuilder({ page }).include("[aria-modal]").analyze();
  expect(violations.filter(({ impact }) => impact === "serious" || impact === "critical")).toEqual(
    [],
  );

  await page.keyboard.press("ArrowRight");
  await page.keyboard.press("ArrowRight");
  await expect(viewer.getByRole("img", { name: "Photo 3 of 3" })).toBeInViewport({ ratio: 0.99 });
  await expect(page.locator("video")).toHaveCount(0);

  await page.keyboard.press("Escape");
  await expect(viewer).toBeHidden();
  await expect(tile).toBeFocused();
});

test("a viewer whose code can't be fetched says so, and later Back closes it", async ({
  demo,
  openAs,
}) => {
  const { surfer, deliver, path } = await sessionInProgress(demo);
  await deliver(await samplePhoto());
  const page = await openAs(surfer, "/active");
  await page.route("**/Viewer-*.js", (route) => route.abort());
  await page
    .getByTestId(/^booking-/)
    .first()
    .click();
  const tile = page.getByRole("button", { name: "Photo 1 of 1" });
  await tile.click();
  await expect(page.getByText(/That couldn't be opened/)).toBeVisible();

  await page.unroute("**/Viewer-*.js");
  await tile.click();
  await expect(viewerOn(page)).toBeVisible();
  await page.goBack();
  await expect(viewerOn(page)).toBeHidden();
  await expect(page).toHaveURL(path);
});

test("the viewer works by touch: swipe, pinch, and pull down to close", async ({
  demo,
  openAs,
}) => {
  const { surfer, deliver, path } = await sessionInProgress(demo);
  await deliver(await samplePhoto(), await samplePhoto());
  const page = await openAs(surfer, path);
  await page.getByRole("button", { name: "Photo 1 of 2" }).click();
  const viewer = viewerOn(page);
  await expect(viewer.getByText("1 of 2")).toBeVisible();

  await touch(page, [
    [340, 420],
    [40, 420],
  ]);
  const second = viewer.getByRole("img", { name: "Photo 2 of 2" });
  await expect.poll(() => second.boundingBox()).toMatchObject({ x: 0, width: 390 });

  await touch(
    page,
    [
      [170, 420],
      [60, 420],
    ],
    [
      [220, 420],
      [330, 420],
    ],
  );
  await expect.poll(async () => (await second.boundingBox()).width).toBeGreaterThan(600);
  // While zoomed in, a swipe moves the picture and not the page.
  await touch(page, [
    [40, 420],
    [340, 420],
  ]);
  await expect(viewer.getByText("2 of 2")).toBeVisible();

  await page.keyboard.press("ArrowLeft");
  await expect
    .poll(() => viewer.getByRole("img", { name: "Photo 1 of 2" }).boundingBox())
    .toMatchObject({ x: 0, width: 390 });
  await touch(page, [
    [200, 300],
    [200, 700],
  ]);
  await expect(viewer).toBeHidden();
});
