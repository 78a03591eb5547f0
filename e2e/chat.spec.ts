import { allMessages, device } from "@/server/chat/testing/talk";
import { bookConfirmed } from "@/server/testing/market";
import { button } from "./testing/booking";
import {
  bubble,
  delayFirstScroll,
  expectBubbles,
  expectSaved,
  input,
  newPair,
  say,
  sendPicture,
} from "./testing/chat";
import { expect, test } from "./testing/fixtures";
import { picture } from "./testing/vendors";

// Offline, a socket to localhost goes on looking connected, and one to 127.0.0.1 drops at once.
for (const host of ["localhost", "127.0.0.1"]) {
  test.describe(`on ${host}`, () => {
    async function openBoth({ demo, openAs }) {
      const pair = await newPair(demo);
      const options = { baseURL: `http://${host}:${demo.port}` };
      const surferPage = await openAs(pair.surfer, pair.path, options);
      const vendorPage = await openAs(pair.vendor, pair.path, options);
      await say(surferPage, "Hello");
      await expect(surferPage.getByText("Read", { exact: true })).toBeVisible();
      return { ...pair, surferPage, vendorPage };
    }

    test("Acceptance check 10: an offline message shows sending, then arrives once", async ({
      demo,
      openAs,
    }) => {
      const { surferPage, vendorPage, vendor, threadId } = await openBoth({ demo, openAs });

      await surferPage.context().setOffline(true);
      await say(surferPage, "Running late");
      await expect(surferPage.getByText("Sending…")).toBeVisible();
      expect(await allMessages(vendor, threadId)).toHaveLength(1);

      await surferPage.context().setOffline(false);
      await expectBubbles(vendorPage, ["Sam Surfer: Hello", "Sam Surfer: Running late"]);
      await expect(surferPage.getByText("Sending…")).toBeHidden();
      await expectBubbles(surferPage, ["You: Hello", "You: Running late"]);
      expect(await allMessages(vendor, threadId)).toHaveLength(2);
    });

    test("Acceptance check 10: text and a picture wait through a reload, in order", async ({
      demo,
      openAs,
    }) => {
      const { surferPage, vendorPage, vendor, threadId } = await openBoth({ demo, openAs });
      const context = surferPage.context();

      await context.setOffline(true);
      await say(surferPage, "A");
      await sendPicture(surferPage, await picture());
      await expect(surferPage.getByRole("button", { name: /^You: Photo/ })).toBeVisible();
      await say(surferPage, "C");
      await say(vendorPage, "D");
      await expect(vendorPage.getByText("Sent", { exact: true })).toBeVisible();
      await expectSaved(surferPage, '"body":"C"');

      // The page reloads with the network back for its files, and the socket still cut off.
      let openSocket;
      const socketWorks = new Promise((resolve) => (openSocket = resolve));
      await surferPage.goto("about:blank");
      await context.routeWebSocket(/socket\.io/, async (route) => {
        await socketWorks;
        route.connectToServer();
      });
      await context.setOffline(false);
      await surferPage.goto(`/chat/${threadId}`);
      const asSurfer = ["You: Hello", "Vera Vendor: D", "You: A", "You: Photo", "You: C"];
      await expectBubbles(surferPage, asSurfer);
      await expect(surferPage.getByText("Sending…")).toBeVisible();

      openSocket();
      const fromSam = ["A", "Photo", "C"].map((text) => `Sam Surfer: ${text}`);
      await expectBubbles(vendorPage, ["Sam Surfer: Hello", "You: D", ...fromSam]);
      await expect(surferPage.getByText("Sending…")).toBeHidden();
      await expectBubbles(surferPage, asSurfer);
      const stored = await allMessages(vendor, threadId);
      expect(stored.map(({ body, image }) => image?.width ?? body)).toEqual([
        "Hello",
        "D",
        "A",
        640,
        "C",
      ]);
    });
  });
}

test("a message on a connection that has silently died still arrives", async ({ demo, openAs }) => {
  const { surfer, vendor, threadId, path } = await newPair(demo);
  const page = await openAs(surfer, "/chats");
  const links = [];
  await page.routeWebSocket(/socket\.io/, (route) => {
    const link = { alive: true };
    const server = route.connectToServer();
    route.onMessage((frame) => link.alive && server.send(frame));
    links.push(link);
  });
  await page.goto(path);
  await say(page, "One");
  await expect(page.getByText("Sent", { exact: true })).toBeVisible();

  for (const link of links) link.alive = false;
  await say(page, "Two");
  await expect.poll(() => allMessages(vendor, threadId), { timeout: 60_000 }).toHaveLength(2);
  await expect(page.getByText("Sending…")).toBeHidden();
});

test("a long thread opens at its first unread message and holds its place", async ({
  demo,
  openAs,
}) => {
  const { surfer, vendor, threadId } = await newPair(demo);
  const [sam, vera] = await Promise.all(
    [surfer, vendor].map((user) => device(demo, user, threadId)),
  );
  for (let number = 1; number <= 150; number += 1) {
    const message = await vera.say(`Wave ${number}`);
    if (number === 110) await sam.read(message);
  }
  const unread = async () => (await surfer.get(`/threads/${threadId}`)).unreadCount;
  const page = await openAs(surfer, "/chats");
  await page.getByRole("button", { name: /^Vera Vendor, 40 unread messages/ }).click();

  await expect(page.getByText("Unread", { exact: true })).toBeInViewport();
  await expect.poll(unread).toBeLessThan(40);
  expect(await unread()).toBeGreaterThan(10);

  // Being near the top has fetched an older page, above. Now a new message arrives, below.
  const top = async () => (await bubble(page, "Wave 112").boundingBox()).y;
  const before = await top();
  await expect(bubble(page, "Wave 100")).toBeAttached();
  await vera.say("Wave 151");
  await expect(page.getByRole("button", { name: /new messages$/ })).toBeVisible();
  await expect
    .poll(async () => page.getByRole("button", { name: `${await unread()} new messages` }).count())
    .toBe(1);
  expect(await top()).toBeCloseTo(before, -1);

  await page.getByRole("button", { name: /new messages$/ }).click();
  await expect(bubble(page, "Wave 151")).toBeInViewport();
  await expect.poll(unread).toBe(0);

  await page.getByTestId("messages").press("PageUp");
  await expect(bubble(page, "Wave 151")).not.toBeInViewport();
  await page.getByTestId("messages").press("End");
  await expect(bubble(page, "Wave 151")).toBeInViewport();

  await page.getByTestId("messages").hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(bubble(page, "Wave 1")).toBeInViewport({ timeout: 300 });
  }).toPass();
  for (const one of [sam, vera]) one.socket.close();
});

test("a slow browser reads only what it shows, and quick scrolling keeps a Tab stop", async ({
  demo,
  openAs,
}) => {
  const { surfer, vendor, threadId, path } = await newPair(demo);
  const vera = await device(demo, vendor, threadId);
  for (let count = 1; count <= 30; count++) await vera.say(`Line ${count}`);
  vera.socket.close();
  const readSeq = async () => (await surfer.get(`/threads/${threadId}`)).readSeq;
  const page = await openAs(surfer, "/account");
  await page.addInitScript(delayFirstScroll);
  await page.goto(path);

  await expect.poll(readSeq).toBeGreaterThan(0);
  expect(await readSeq()).toBeLessThan(20);

  const list = page.getByTestId("messages");
  const tabStops = await list.evaluateHandle((element) => {
    const counts = new Set();
    const count = () => counts.add(element.querySelectorAll("[tabindex='0']").length);
    new MutationObserver(count).observe(element, { subtree: true, attributes: true });
    return counts;
  });
  for (const key of ["End", "Home", "End"]) await list.press(key, { delay: 50 });
  await expect.poll(readSeq).toBe(30);
  expect(await tabStops.evaluate((counts) => [...counts])).toEqual([1]);
});

test("typing shows, Shift+Enter breaks the line, and a draft outlasts a reload", async ({
  demo,
  openAs,
}) => {
  const { surfer, vendor, path } = await newPair(demo);
  const [surferPage, vendorPage] = [await openAs(surfer, path), await openAs(vendor, path)];
  await say(vendorPage, "Tides: example.com/tides");
  await expect(surferPage.getByRole("link", { name: "example.com/tides" })).toHaveAttribute(
    "href",
    "https://example.com/tides",
  );

  await expect(async () => {
    await input(surferPage).fill("");
    await input(surferPage).fill("One");
    await expect(vendorPage.getByLabel("Sam Surfer is typing")).toBeVisible({ timeout: 1000 });
  }).toPass();
  await input(surferPage).press("Shift+Enter");
  await input(surferPage).pressSequentially("Two");
  await surferPage.reload();
  await expect(input(surferPage)).toHaveValue("One\nTwo");

  await surferPage.getByRole("button", { name: "Send" }).click();
  await expect(input(surferPage)).toBeFocused();
  await expectBubbles(vendorPage, ["You: Tides: example.com/tides", "Sam Surfer: One\nTwo"]);
  await expect(input(surferPage)).toHaveValue("");
});

test("a recent thread can be read offline without having been opened", async ({ demo, openAs }) => {
  const { surfer, vendor, threadId } = await newPair(demo);
  const vera = await device(demo, vendor, threadId);
  await vera.say("Meet at tower 32");
  await vera.say("Bring a towel");
  vera.socket.close();
  const page = await openAs(surfer, "/chats");
  await expectSaved(page, "Meet at tower 32");
  await page.waitForLoadState("networkidle");

  await page.route("**/threads/**", (route) => route.abort());
  await page.getByTestId("thread-row").click();
  await expectBubbles(page, ["Vera Vendor: Meet at tower 32", "Vera Vendor: Bring a towel"]);
});

test("blocking closes the chat on both sides and offers to cancel the booking", async ({
  demo,
  openAs,
}) => {
  const { surfer, vendor, path } = await newPair(demo);
  const booking = await bookConfirmed(surfer, vendor, "2027-03-04 09:00");
  const [surferPage, vendorPage] = [await openAs(surfer, path), await openAs(vendor, path)];
  await expect(surferPage.getByTestId("pinned-booking")).toContainText("Thu, Mar 4 at 9:00 AM");

  await surferPage.getByRole("button", { name: "Chat options" }).click();
  await surferPage.getByRole("button", { name: /Stop messages/ }).click();
  await surferPage.getByRole("button", { name: "Block", exact: true }).click();
  await expect(vendorPage.getByText("This person isn't taking messages from you.")).toBeVisible();
  await surferPage.getByRole("button", { name: "Review and cancel" }).click();
  await expect(surferPage).toHaveURL(`/booking/${booking.id}`);

  await surferPage.goBack();
  await surferPage.getByRole("button", { name: "Unblock" }).click();
  await expect(input(vendorPage)).toBeVisible();
});

test("a message is copied by keyboard, and reported by mouse", async ({ demo, openAs }) => {
  const { surfer, vendor, threadId, path } = await newPair(demo);
  const vera = await device(demo, vendor, threadId);
  for (let count = 1; count <= 25; count++) await vera.say(`Line ${count}`);
  vera.socket.close();
  const permissions = ["clipboard-read", "clipboard-write"];
  const page = await openAs(surfer, path, { permissions });
  const options = (count) => button(page, `Options for Vera Vendor: Line ${count}`);

  await expect(bubble(page, "Line 1")).toBeInViewport();
  await page.getByTestId("messages").press("End");
  await expect(options(25)).toHaveAttribute("tabindex", "0");
  await page.keyboard.press("Tab");
  await expect(options(25)).toBeFocused();
  for (let presses = 0; presses < 23; presses++) await page.keyboard.press("ArrowUp");
  await page.keyboard.press("ArrowDown");
  await expect(options(3)).toBeFocused();
  await expect(options(3)).toBeInViewport();
  await page.keyboard.press("Enter");
  await button(page, "Copy").press("Enter");
  await expect(page.getByText("Copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("Line 3");
  await expect(options(3)).toBeFocused();

  await expect(options(5)).toHaveCSS("opacity", "0");
  await bubble(page, "Line 5").hover();
  await expect(options(5)).toHaveCSS("opacity", "1");
  await options(5).click();
  await button(page, "Report").click();
  await page.getByRole("dialog").getByRole("textbox").fill("Spam");
  await button(page, "Send report").click();
  await expect(page.getByText("Report sent. Thank you.")).toBeVisible();
});
