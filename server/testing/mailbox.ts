import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on loopback. Set `refuseWith` to a reply code to turn recipients away. */
export async function startMailbox() {
  const received = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo(_address, _session, answer) {
      const responseCode = mailbox.refuseWith;
      answer(responseCode && Object.assign(new Error("Not now"), { responseCode }));
    },
    async onData(stream, { envelope }, answer) {
      const letter = await simpleParser(stream);
      received.push({ ...letter, recipients: envelope.rcptTo.map(({ address }) => address) });
      answer();
    },
  });
  // A sender that is killed mid-letter resets its connection.
  server.on("error", () => undefined);
  await once(server.listen(0, "127.0.0.1"), "listening");

  const mailbox = {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    refuseWith: undefined,
    lettersTo: (email) => received.filter(({ recipients }) => recipients.includes(email)),
    codeFor: (email) =>
      mailbox
        .lettersTo(email)
        .map(({ text }) => /code is (\d{6})/.exec(text)?.[1])
        .findLast(Boolean),
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  return mailbox;
}
