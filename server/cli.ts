#!/usr/bin/env node
import { Command } from "commander";
import { version } from "@/package.json";
import { explain } from "./commands/process";

const program = new Command("lineup")
  .description("Book and pay San Diego surf instructors, photographers, videographers and coaches")
  .version(version)
  .showHelpAfterError("Add --help to see how this command is used.");

program
  .command("demo")
  .description("run the app with sample data, and stand-ins for sign-in and payments")
  .option("--lan", "listen on every network, where anyone can then sign in as anyone")
  .option("--now <instant>", "start the clock at this ISO 8601 time")
  .addHelpText(
    "after",
    `
Settings, from the environment:
  PORT          3000 by default; 0 takes any free port
  DATA_DIR      media and the embedded database; .data by default
  DATABASE_URL  a PostgreSQL URL, or "memory"; the embedded database by default
  DEMO_SEED     what a new database holds: sample (default), none or large
  RATE_LIMITS   on (default) or off`,
  )
  .action(async (options) => (await import("./commands/demo")).demo(options));

program
  .command("serve")
  .description("run the live service")
  .addHelpText(
    "after",
    `
Required settings, from the environment:
  DATABASE_URL       a PostgreSQL URL
  SMTP_URL           your mail server, such as smtps://user:secret@smtp.example.com
  MAIL_FROM          the sender of Lineup's mail
  PUBLIC_URL         the https address where people reach Lineup
  SUPPORT_EMAIL      where people can get help
  PAYMENT_PROCESSOR  the path of your PaymentProcessor module

Optional settings:
  PORT, HOST         3000 and 127.0.0.1 by default
  DATA_DIR           the media folder, shared by all servers; .data by default
  TRUST_PROXY        how many proxies stand in front; 0 by default
  CORS_ORIGINS       other sites that may call the API, separated by commas
  LOG_LEVEL          debug, info (default), warn, error or silent`,
  )
  .action(async () => (await import("./commands/serve")).serve());

program
  .command("admin")
  .description("manage admins")
  .command("add <email>")
  .description("make an admin in the database at DATABASE_URL")
  .action(async (email) => (await import("./commands/admin")).addAdmin(email));

program
  .command("processor")
  .description("work with a PaymentProcessor module")
  .command("check <path>")
  .description("run the conformance suite. It moves money, so give the module test credentials")
  .requiredOption("--customer-id <id>", "a customer who has both cards")
  .requiredOption("--card-token <token>", "a card that is accepted")
  .requiredOption("--declined-card-token <token>", "a card that is declined")
  .requiredOption("--payout-account-id <id>", "an account that can receive payouts")
  .action(async (path, options) => (await import("./commands/processor")).check(path, options));

program
  .command("backup <folder>")
  .description("copy the database at DATABASE_URL and the media in DATA_DIR into a new folder")
  .action(async (folder) => (await import("./commands/backup")).backup(folder));

program
  .command("restore <folder>")
  .description("load a backup into an empty database at DATABASE_URL, and its media into DATA_DIR")
  .action(async (folder) => (await import("./commands/backup")).restore(folder));

program.parseAsync().catch((error: unknown) => {
  console.error(explain(error));
  process.exit(1);
});
