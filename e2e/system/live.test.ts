import { expect, onTestFinished, test } from "vitest";
import { startMailbox } from "@/server/testing/mailbox";
import { runLineup } from "../testing/lineup";
import { liveSettings, startLive } from "../testing/live";
import { demoOn, forThisTest, sharedPostgres, tempFolder } from "../testing/system";

const postgres = sharedPostgres();
const email = "sam@example.com";

async function newParts() {
  const mailbox = await startMailbox();
  onTestFinished(mailbox.close);
  return { mailbox, databaseUrl: await postgres.newDatabase(), dataDir: await tempFolder() };
}

async function newLive() {
  const parts = await newParts();
  const live = forThisTest(await startLive(parts));
  const ask = (address = email) =>
    live.anonymous.request("POST", "/auth/request", { email: address });
  const verify = async (code) =>
    (await live.anonymous.request("POST", "/auth/verify", { email, code })).status;
  return { live, mailbox: parts.mailbox, ask, verify };
}

const otherThan = (code) => (code === "000000" ? "000001" : "000000");

test("only the mailed code signs in, once, and the log never holds it", async () => {
  const { live, mailbox, ask, verify } = await newLive();
  expect(await verify("000000")).toBe(401);
  await ask();
  const code = mailbox.codeFor(email);
  expect([await verify(otherThan(code)), await verify(code), await verify(code)]).toEqual([
    401, 200, 401,
  ]);
  expect(live.output()).not.toMatch(new RegExp(`\\b${code}\\b`));

  const [known, unknown] = [await ask(), await ask("stranger@example.com")];
  expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
  for (let tries = 0; tries < 5; tries++) await verify(otherThan(mailbox.codeFor(email)));
  expect(await verify(mailbox.codeFor(email))).toBe(401);
});

test("a code that can't be mailed is said so", async () => {
  const { live, mailbox, ask } = await newLive();
  mailbox.refuseWith = 451;
  expect(await ask()).toMatchObject({ status: 503, body: { error: { code: "mail_unavailable" } } });
  mailbox.refuseWith = 550;
  expect(await ask()).toMatchObject({ status: 400, body: { error: { code: "bad_input" } } });
  expect(live.output()).not.toContain(email);
});

test("nothing of the demo is reachable", async () => {
  const { live } = await newLive();
  expect((await live.anonymous.get("/health")).mode).toBe("live");
  for (const [method, path] of [
    ["POST", "/demo/clock"],
    ["GET", "/demo/payments"],
    ["POST", "/payments/stand-in/payouts/00000000-0000-4000-8000-000000000000"],
  ]) {
    expect((await live.anonymous.request(method, path)).status).toBe(404);
  }
  expect(Object.keys((await live.anonymous.get("/openapi.json")).paths).join()).not.toMatch(
    /demo|stand-in/,
  );
  expect((await live.signIn("admin@example.com")).role).toBeNull();
});

test("each mode refuses the other's database", async () => {
  const { live } = await newLive();
  expect(await runLineup(["demo"], { ...live.settings, PORT: "0" })).toEqual({
    code: 1,
    output: expect.stringContaining("This is a live database"),
  });

  const settings = { ...liveSettings(await newParts()), PORT: "0" };
  await demoOn(settings);
  expect(await runLineup(["serve"], settings)).toEqual({
    code: 1,
    output: expect.stringContaining("This is a demo database"),
  });
});

test("admin add works before the first start and twice over, but changes no one's role", async () => {
  const parts = await newParts();
  const add = (address) =>
    runLineup(["admin", "add", address], { DATABASE_URL: parts.databaseUrl });
  expect((await add(" Boss@Example.com")).code).toBe(0);
  expect((await add("boss@example.com")).code).toBe(0);
  expect((await add("boss")).code).toBe(1);

  const live = forThisTest(await startLive(parts));
  expect((await live.signIn("boss@example.com")).role).toBe("admin");
  const surfer = await live.signIn(email, { role: "surfer", displayName: "Sam" });
  expect(await add(email)).toEqual({ code: 1, output: expect.stringContaining("is a surfer") });
  expect((await surfer.get("/me")).role).toBe("surfer");
});
