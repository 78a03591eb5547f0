import { expect } from "@playwright/test";
import { visibleVendor } from "./vendors";

/** A surfer and a vendor, and the path of the thread between them. */
export async function newPair(demo) {
  const [surfer, vendor] = await Promise.all([demo.newSurfer(), visibleVendor(demo)]);
  const { id: threadId } = await surfer.post("/threads", { vendorId: vendor.id });
  return { surfer, vendor, threadId, path: `/chat/${threadId}` };
}

export const input = (page) => page.getByRole("textbox", { name: "Message" });

export const bubble = (page, text) =>
  page.getByTestId("message").filter({ has: page.getByText(text, { exact: true }) });

export async function say(page, text) {
  await input(page).fill(text);
  await input(page).press("Enter");
}

export async function sendPicture(page, buffer) {
  const choosing = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Add a photo" }).click();
  await (await choosing).setFiles({ name: "wave.jpg", mimeType: "image/jpeg", buffer });
}

/** Waits until the thread holds exactly these bubbles, from the top of the screen down. */
export const expectBubbles = (page, labels) =>
  expect
    .poll(() =>
      page
        .getByTestId("message")
        .evaluateAll((bubbles) =>
          bubbles
            .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
            .map((one) => one.getAttribute("aria-label")),
        ),
    )
    .toEqual(labels);

export const expectSaved = (page, text) =>
  expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toContain(text);

/** An init script that plays a busy browser: the frame that reports the first scroll comes late. */
export function delayFirstScroll() {
  const requestFrame = window.requestAnimationFrame;
  const swallow = (event) => event.stopImmediatePropagation();
  function delay(event) {
    const { target } = event;
    const waiting = [];
    swallow(event);
    addEventListener("scroll", swallow, true);
    window.requestAnimationFrame = (callback) => waiting.push(callback);
    setTimeout(() => {
      removeEventListener("scroll", swallow, true);
      window.requestAnimationFrame = requestFrame;
      target.dispatchEvent(new Event("scroll"));
      for (const callback of waiting) callback(performance.now());
    }, 600);
  }
  addEventListener("scroll", delay, { capture: true, once: true });
}
