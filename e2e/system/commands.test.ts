import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "vitest";
import { runLineup } from "../testing/lineup";
import { TEST_PROCESSOR } from "../testing/live";
import { demoOn, tempFolder } from "../testing/system";

test("--help lists every command", async () => {
  const { code, output } = await runLineup(["--help"]);
  expect(code).toBe(0);
  expect(output).toMatch(/demo.*serve.*admin.*processor.*backup.*restore/s);
});

test("serve names every setting that is missing", async () => {
  const { code, output } = await runLineup(["serve"]);
  expect(code).toBe(1);
  expect(output.match(/\w+(?= is missing)/g).sort()).toEqual([
    "DATABASE_URL",
    "MAIL_FROM",
    "PAYMENT_PROCESSOR",
    "PUBLIC_URL",
    "SMTP_URL",
    "SUPPORT_EMAIL",
  ]);
});

test("a busy port is explained", async () => {
  const { port } = await demoOn({ DATABASE_URL: "memory", DATA_DIR: await tempFolder() });
  const settings = { DATABASE_URL: "memory", DEMO_SEED: "none", DATA_DIR: await tempFolder() };
  expect(await runLineup(["demo"], { ...settings, PORT: port })).toEqual({
    code: 1,
    output: expect.stringContaining(`Port ${port} is in use. Stop the program`),
  });
});

test("an embedded folder takes one process at a time, and outlives a stop and a kill", async () => {
  const settings = { DATA_DIR: await tempFolder(), PORT: "0" };
  const first = await demoOn(settings);
  const { token } = await first.newSurfer({ displayName: "Before the stop" });
  expect(await runLineup(["demo"], settings)).toEqual({
    code: 1,
    output: expect.stringContaining("Another Lineup is using"),
  });
  expect(await first.stop("SIGINT")).toBe(0);

  const second = await demoOn(settings);
  expect((await second.as(token).get("/me")).displayName).toBe("Before the stop");
  await second.as(token).patch("/me", { displayName: "Before the kill" });
  await second.stop("SIGKILL");

  const third = await demoOn(settings);
  expect((await third.as(token).get("/me")).displayName).toBe("Before the kill");
});

const checkProcessor = (path, card = "good-card") =>
  runLineup([
    ...["processor", "check", path, "--customer-id=sam", `--card-token=${card}`],
    ...["--declined-card-token=bad-card", "--payout-account-id=ready-account"],
  ]);

test("processor check passes a sound module, and fails when a check does", async () => {
  expect(await checkProcessor(TEST_PROCESSOR)).toEqual({
    code: 0,
    output: expect.stringMatching(/\n\d+ passed, 0 failed\n$/),
  });
  expect(await checkProcessor(TEST_PROCESSOR, "bad-card")).toEqual({
    code: 1,
    output: expect.stringContaining("FAILED  captures once\n        It was refused"),
  });
});

test.each([
  ["module.exports = { authorize() {} }", "lacks these methods: listPaymentMethods,"],
  ["throw new Error('No API key')", "failed to load. Error: No API key"],
])("the module `%s` is refused with its reason", async (source, reason) => {
  const path = join(await tempFolder(), "processor.cjs");
  await writeFile(path, source);
  expect(await checkProcessor(path)).toEqual({ code: 1, output: expect.stringContaining(reason) });
});
