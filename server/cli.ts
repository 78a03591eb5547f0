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

program.parseAsync().catch((error: unknown) => {
  console.error(explain(error));
  process.exit(1);
});
