import { mkdir } from "node:fs/promises";
import { systemClock } from "@/server/clock";
import { install } from "@/server/db/install";
import { openDatabase } from "@/server/db/open";
import { createLog } from "@/server/log";
import { mailedCodes } from "@/server/mail/codes";
import { smtpMailer } from "@/server/mail/mailer";
import { notificationMail } from "@/server/mail/queue";
import { loadProcessor } from "@/server/payments/loadProcessor";
import { listen } from "@/server/server";
import { readLiveSettings } from "@/server/settings";
import { runUntilStopped } from "./process";

export async function serve() {
  const settings = readLiveSettings(process.env);
  const log = createLog(settings.logLevel);
  const processor = await loadProcessor(settings.processorPath);
  const mail = smtpMailer(settings);
  await mkdir(settings.dataDir, { recursive: true });
  const database = await openDatabase(settings, log);
  const { secret } = await install(database, "live");

  const server = await listen({
    mode: "live",
    settings,
    database,
    clock: systemClock,
    log,
    secret,
    processor,
    codes: mailedCodes(mail, log),
    extraWork: [notificationMail(mail, settings.publicUrl)],
  });
  runUntilStopped(server);

  if (settings.publicUrl.startsWith("https:") && settings.proxyHops === 0) {
    log.warn("TRUST_PROXY is 0, so everyone behind your proxy shares one sign-in rate limit");
  }
  log.info(`Lineup is listening at http://${settings.host}:${server.port}`);
}
