import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { join, resolve } from "node:path";
import { runLineup, startLineup } from "./lineup";

export const TEST_PROCESSOR = resolve("e2e/testing/processor.mjs");

export const liveSettings = ({ databaseUrl, dataDir, mailbox }) => ({
  DATABASE_URL: databaseUrl,
  DATA_DIR: dataDir,
  SMTP_URL: mailbox.url,
  MAIL_FROM: "Lineup <hello@example.com>",
  PUBLIC_URL: "https://lineup.example.com",
  SUPPORT_EMAIL: "help@example.com",
  PAYMENT_PROCESSOR: TEST_PROCESSOR,
  LEDGER_FILE: join(dataDir, "ledger.txt"),
});

/** A real `lineup serve` on the real clock. Its clients sign in with the codes that it mails. */
export async function startLive(parts) {
  const settings = liveSettings(parts);
  const server = await startLineup(["serve"], settings);

  async function signIn(email = `${randomUUID()}@example.com`, profile = undefined) {
    await server.anonymous.post("/auth/request", { email });
    const code = parts.mailbox.codeFor(email);
    const { token, user } = await server.anonymous.post("/auth/verify", { email, code });
    const client = server.as(token);
    return { ...(profile ? await client.patch("/me", profile) : user), ...client };
  }

  return {
    ...server,
    settings,
    signIn,
    async admin() {
      await runLineup(["admin", "add", "boss@example.com"], settings);
      return signIn("boss@example.com");
    },
    /** The processor's whole record, as `["authorize 13200", …]`. */
    ledger: async () => (await readFile(settings.LEDGER_FILE, "utf8")).trim().split("\n"),
  };
}
