import { sampleClip } from "@/server/media/testing/samples";
import { isoAt } from "@/server/testing/time";
import {
  allPayments,
  button,
  expectStatus,
  openPaymentSheet,
  payNow,
  startChip,
} from "./testing/booking";
import { bubble, say } from "./testing/chat";
import { expect, test } from "./testing/fixtures";
import { visibleVendor } from "./testing/vendors";

async function openBook(page, name, date) {
  await page.goto("/");
  await page.getByRole("button", { name: new RegExp(`^${name},`) }).click();
  await expect(page.getByRole("tab", { name: "Portfolio" })).toBeVisible();
  await page
    .getByRole("button", { name: /^Book\b/ })
    .last()
    .click();
  await page.getByTestId(`day-${date}`).click();
}

async function pay(page, time) {
  await openPaymentSheet(page, time);
  await payNow(page).click();
  await expectStatus(page, "Requested");
}

async function start(page, booking) {
  await page.goto(`/booking/${booking.id}`);
  await button(page, "Start").click();
  await expectStatus(page, "In progress");
}

async function complete(page) {
  await button(page, "Complete").click();
  await button(page, "Complete session").click();
  await expectStatus(page, "Completed");
}

test("a week's business, from a visitor's first booking to the payout", async ({
  demo,
  openAs,
}) => {
  test.setTimeout(300_000);
  const maya = await visibleVendor(demo, { displayName: "Maya Torres" });
  const diego = await visibleVendor(demo, {
    displayName: "Diego Alvarez",
    type: "videographer",
    hourlyRateCents: 10_000,
  });
  const yuki = await demo.newSurfer({ displayName: "Yuki Tanaka" });
  const surfer = await openAs(yuki, "/", { timezoneId: "Asia/Tokyo" });
  const instructor = await openAs(maya, "/active");
  const videographer = await openAs(diego, "/active");

  await test.step("Monday: two lessons and a shoot are booked and accepted", async () => {
    await openBook(surfer, "Diego Alvarez", "2027-03-04");
    await pay(surfer, "3:00 PM");
    await button(videographer, "Accept").click();
    await expectStatus(surfer, "Confirmed");

    await openBook(surfer, "Maya Torres", "2027-03-02");
    await button(surfer, "More lessons").click();
    await surfer.getByRole("radio", { name: "Daily" }).click();
    await pay(surfer, "9:00 AM");
    await button(instructor, "Accept all 2 lessons").click();
    await expectStatus(surfer, "Confirmed");
  });
  const { items } = await yuki.get("/bookings?segment=active");
  expect(items.map(({ startAt }) => startAt)).toEqual(
    ["2027-03-02 09:00", "2027-03-03 09:00", "2027-03-04 15:00"].map(isoAt),
  );
  const [first, second, shoot] = items;

  await test.step("they chat, and move the second lesson", async () => {
    await button(surfer, "Message").click();
    await say(surfer, "Could Wednesday be later?");
    await instructor.getByRole("tab", { name: /Chats/ }).click();
    await instructor.getByTestId("thread-row").click();
    await expect(bubble(instructor, "Could Wednesday be later?")).toBeVisible();

    await instructor.goto(`/booking/${second.id}/move`);
    await startChip(instructor, "11:00 AM").click();
    await button(instructor, "Propose Wed, Mar 3 at 11:00 AM").click();
    await surfer.goto(`/booking/${second.id}`);
    await button(surfer, "Accept new time").click();
    await expect(surfer.getByTestId("proposal")).toHaveCount(0);
    await expect(surfer.getByTestId("session")).toContainText("11:00 AM");
  });

  await test.step("Tuesday: the first lesson is taught and rated", async () => {
    await demo.setClock("2027-03-02 09:00");
    await start(instructor, first);
    await demo.setClock("2027-03-02 10:00");
    await complete(instructor);
    await surfer.goto(`/booking/${first.id}`);
    await button(surfer, "Rate").click();
    await surfer.getByRole("radio", { name: "5 stars" }).click();
    await button(surfer, "Send review").click();
    await expect(surfer.getByRole("img", { name: "5 out of 5 stars" })).toBeVisible();
  });

  await test.step("Thursday: a clip is delivered, disputed and refunded", async () => {
    await demo.setClock("2027-03-04 15:00");
    await start(videographer, shoot);
    const chooser = videographer.waitForEvent("filechooser");
    await videographer.getByRole("button", { name: "Add photos or clips" }).click();
    const buffer = await sampleClip({ seconds: 2 });
    await (await chooser).setFiles({ name: "takeoff.mp4", mimeType: "video/mp4", buffer });
    await expect(videographer.getByText("1 clip", { exact: true })).toBeVisible({
      timeout: 60_000,
    });
    await demo.setClock("2027-03-04 16:00");
    await complete(videographer);

    await surfer.goto(`/booking/${shoot.id}`);
    await expect(surfer.getByRole("button", { name: "Video 1 of 1" })).toBeVisible();
    await surfer.getByRole("button", { name: "Dispute this session" }).click();
    await surfer.getByLabel("What happened?").fill("That isn't me in the clip.");
    await button(surfer, "Send to Lineup").click();
    await expectStatus(surfer, "Disputed");

    const operator = await openAs(await demo.admin(), `/booking/${shoot.id}`);
    await button(operator, "Refund").click();
    await button(operator.getByRole("dialog"), "Refund").click();
    await expectStatus(surfer, "Refunded");
  });

  await test.step("Sunday: only the instructor is paid", async () => {
    // The second lesson completed by itself, 12 hours after it ended.
    await demo.setClock("2027-03-07 18:00");
    await instructor.goto("/earnings");
    await expect(instructor.getByRole("tab", { name: /^Paid/ })).toContainText("$160");
    const settled = (await allPayments(demo)).filter((row) => /^(refund|payout)/.test(row));
    expect(settled).toEqual(["refund 11000", "payout 8000", "payout 8000"]);
  });
});
