import { expect, test } from "vitest";
import { readDemoSettings, readLiveSettings } from "./settings";

const live = {
  DATABASE_URL: "postgres://lineup@db.example.com/lineup",
  SMTP_URL: "smtps://user:secret@smtp.example.com",
  MAIL_FROM: "Lineup <hello@example.com>",
  PUBLIC_URL: "https://lineup.example.com/",
  SUPPORT_EMAIL: "help@example.com",
  PAYMENT_PROCESSOR: "processor.mjs",
};

test("the demo needs no settings, and leaves loopback only when told to by --lan", () => {
  expect(readDemoSettings({ HOST: "0.0.0.0", PORT: "" }, {})).toMatchObject({
    host: "127.0.0.1",
    port: 3000,
    databaseUrl: undefined,
    seed: "sample",
    rateLimits: true,
  });
  expect(readDemoSettings({}, { lan: true }).host).toBe("0.0.0.0");
});

test("only the demo can switch rate limits off", () => {
  expect(readDemoSettings({ RATE_LIMITS: "off" }, {}).rateLimits).toBe(false);
  expect(readLiveSettings({ ...live, RATE_LIMITS: "off" }).rateLimits).toBe(true);
});

test("addresses are read as origins", () => {
  const CORS_ORIGINS = "https://a.example.com, https://b.example.com/";
  expect(readLiveSettings({ ...live, CORS_ORIGINS })).toMatchObject({
    publicUrl: "https://lineup.example.com",
    corsOrigins: ["https://a.example.com", "https://b.example.com"],
  });
});

test.each([
  ["DATABASE_URL", "memory"],
  ["DATABASE_URL", "mysql://user:hunter2@db.example.com"],
  ["SMTP_URL", "mail.example.com"],
  ["MAIL_FROM", "Nobody"],
  ["PUBLIC_URL", "not an address"],
  ["PUBLIC_URL", "http://surf.example.com"],
  ["PUBLIC_URL", "https://example.com/lineup"],
  ["SUPPORT_EMAIL", "ask-us"],
  ["PORT", "70000"],
  ["TRUST_PROXY", "true"],
  ["CORS_ORIGINS", "*"],
])("live mode refuses %s=%s, without repeating the value", (name, value) => {
  const read = () => readLiveSettings({ ...live, [name]: value });
  expect(read).toThrow(`${name} is not valid. Set it to`);
  expect(read).not.toThrow(value);
});
