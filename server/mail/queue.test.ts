import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
import { DAY, HOUR, MINUTE } from "@/domain/time";
import { transact } from "@/server/context";
import { notify } from "@/server/notifications/notify";
import { startMailbox } from "@/server/testing/mailbox";
import { bookConfirmed, newVendor } from "@/server/testing/market";
import { sharedTestServer, TEST_START } from "@/server/testing/server";
import { smtpMailer } from "./mailer";
import { notificationMail } from "./queue";

const server = sharedTestServer({ logLevel: "silent" });
let mailbox, queue;

beforeAll(async () => {
  mailbox = await startMailbox();
  const mail = smtpMailer({
    smtpUrl: mailbox.url,
    mailFrom: "Lineup <hello@example.com>",
    supportEmail: "help@example.com",
  });
  queue = notificationMail(mail, "https://lineup.example.com");
});
afterAll(() => mailbox.close());
beforeEach(() => {
  mailbox.refuseWith = undefined;
  server.clock.set(TEST_START);
});

async function sendDue(later = 0) {
  server.clock.set(server.clock.now() + later);
  while ((await queue.run(server.ctx)) > 0);
}

async function tell(user, changes = {}) {
  const notice = {
    userId: user.id,
    kind: "booking_confirmed",
    refId: randomUUID(),
    title: "Your session is confirmed",
    body: "Tuesday at 9:00 AM",
    ...changes,
  };
  await transact(server.ctx, (tx) => notify(tx, [notice]));
  return notice;
}

const subjectsFor = (user) => mailbox.lettersTo(user.email).map(({ subject }) => subject);

test("a booking event is mailed once, with its link, though two servers take the queue", async () => {
  const surfer = await server.newSurfer();
  const { refId } = await tell(surfer);
  await Promise.all([sendDue(), sendDue()]);
  await sendDue(HOUR);

  expect(subjectsFor(surfer)).toEqual(["Your session is confirmed"]);
  const [letter] = mailbox.lettersTo(surfer.email);
  expect(letter.text).toContain(`https://lineup.example.com/booking/${refId}`);
  expect([letter.from.value[0].address, letter.replyTo.text]).toEqual([
    "hello@example.com",
    "help@example.com",
  ]);
});

test("a person's name stays text", async () => {
  const displayName = "<b>$& Zoë</b> Bcc: eve@example.com";
  const [surfer, sender] = [await server.newSurfer(), await server.newSurfer({ displayName })];
  await tell(surfer, { title: "{name} cancelled", aboutId: sender.id });
  await sendDue();

  expect(mailbox.lettersTo(surfer.email)).toMatchObject([
    { subject: `${displayName} cancelled`, html: false, recipients: [surfer.email] },
  ]);
});

test("a message is mailed only once it has gone unread for a quarter of an hour", async () => {
  const [away, reader] = [await server.newSurfer(), await server.newSurfer()];
  for (const user of [away, reader]) await tell(user, { kind: "message", title: "A message" });
  await sendDue(10 * MINUTE);
  expect(subjectsFor(away)).toEqual([]);

  await reader.post("/notifications/read", {});
  await sendDue(5 * MINUTE);
  expect([subjectsFor(away), subjectsFor(reader)]).toEqual([["A message"], []]);
});

test("mail follows each person's toggles", async () => {
  const noBookings = await server.newSurfer({ notify: { bookings: false } });
  const noEmail = await server.newSurfer({ notify: { email: false } });
  for (const user of [noBookings, noEmail]) {
    await tell(user);
    await tell(user, { kind: "review", title: "A review" });
  }
  await sendDue();
  expect([subjectsFor(noBookings), subjectsFor(noEmail)]).toEqual([["A review"], []]);
});

test("a refusal for now is tried again later, and a refusal for good is not", async () => {
  const [delayed, unknown] = [await server.newSurfer(), await server.newSurfer()];
  for (const [user, replyCode] of [
    [delayed, 451],
    [unknown, 550],
  ]) {
    mailbox.refuseWith = replyCode;
    await tell(user);
    await sendDue();
  }
  mailbox.refuseWith = undefined;
  await sendDue();
  expect(subjectsFor(delayed)).toEqual([]);

  await sendDue(5 * MINUTE);
  expect([subjectsFor(delayed).length, subjectsFor(unknown).length]).toEqual([1, 0]);
});

test("news that is a day old is dropped", async () => {
  const surfer = await server.newSurfer();
  await tell(surfer);
  await sendDue(DAY);
  expect(subjectsFor(surfer)).toEqual([]);
});

test("a reminder is mailed only while its session is still on", async () => {
  const [surfer, vendor] = [await server.newSurfer(), await newVendor(server)];
  const kept = await bookConfirmed(surfer, vendor, "2027-03-01 11:00");
  const cancelled = await bookConfirmed(surfer, vendor, "2027-03-01 14:00");
  await tell(surfer, { kind: "session_reminder", refId: kept.id, title: "Kept" });
  await tell(surfer, { kind: "session_reminder", refId: cancelled.id, title: "Cancelled" });
  await vendor.post(`/bookings/${cancelled.id}/cancel`, { reason: "Flat" });
  await sendDue();

  expect(subjectsFor(surfer)).toContain("Kept");
  expect(subjectsFor(surfer)).not.toContain("Cancelled");
});
