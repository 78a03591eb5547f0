import { createTransport } from "nodemailer";

/** Plain text only, so that nothing a person typed can become markup. */
export interface Letter {
  subject: string;
  text: string;
  /** Stays the same when a letter is sent again, so that a mailbox can drop the copy. */
  messageId?: string;
}

export type Mailer = (to: string, letter: Letter) => Promise<void>;

interface MailSettings {
  smtpUrl: string;
  mailFrom: string;
  supportEmail: string;
}

export function smtpMailer({ smtpUrl, mailFrom, supportEmail }: MailSettings): Mailer {
  const url = new URL(smtpUrl);
  const defaults = {
    // Mail carries sign-in codes, so it leaves this machine encrypted or not at all.
    requireTLS: !["localhost", "127.0.0.1", "[::1]"].includes(url.hostname),
    dnsTimeout: 4000,
    connectionTimeout: 4000,
    greetingTimeout: 8000,
    socketTimeout: 12_000,
  };
  for (const [option, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(value));
  }
  const transport = createTransport(url.href, {
    from: mailFrom,
    replyTo: supportEmail,
    headers: { "Auto-Submitted": "auto-generated" },
  });
  return async (address, letter) => {
    await transport.sendMail({ to: { name: "", address }, ...letter });
  };
}

/** A mail server's own words can quote the address, so only its codes are fit for a log. */
export function describeMailError(error: unknown) {
  const { code, command, responseCode } = error as {
    code?: string;
    command?: string;
    responseCode?: number;
  };
  return { code, command, responseCode };
}

/** Whether the mail server has said for good that it takes nothing for this address. */
export function isBadAddress(error: unknown) {
  const { command, responseCode = 0 } = describeMailError(error);
  return command === "RCPT TO" && [501, 550, 553].includes(responseCode);
}
