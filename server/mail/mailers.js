import { Readable } from 'node:stream';
import { domainToASCII } from 'node:url';
import { createTransport } from 'nodemailer';
import { isLoopback, mailboxOf } from '../addresses.js';
import { MINUTE } from '../db/values.js';

const CONNECT_TIMEOUT_MS = 15_000;
// RFC 5321, 4.5.3.2: a server may scan a mail before it confirms, and giving up sends it twice.
const REPLY_TIMEOUT_MS = 10 * MINUTE;

/** nodemailer reads a message only once the server has agreed to DATA. */
function awaitBeforeData({ data, message }, done) {
  async function* held(input) {
    await data.beforeData?.();
    yield* input;
  }
  message.processFunc((input) => Readable.from(held(input)));
  done();
}

/**
 * A mailer is `sendMail({ to, subject, text })`, and may be given:
 *
 * - `replyTo`, an address.
 * - `id`, which fixes the Message-ID, and `follows`, the ids of the earlier mails in its thread.
 * - `beforeData()`, awaited at the last moment when the mail cannot have been delivered.
 * - `signal`, to break off.
 *
 * Mail that leaves this machine must be encrypted; a relay on loopback usually has a certificate
 * that nobody signed.
 */
export function smtpMailer(url, sender) {
  const local = isLoopback(new URL(url).hostname);
  const from = mailboxOf(sender);
  const domain = domainToASCII(from.address.split('@').at(-1));
  const transport = createTransport(
    {
      url,
      // For EHLO. A host name with no dot would give [127.0.0.1], which some relays refuse.
      name: domain,
      ...(local ? { tls: { rejectUnauthorized: false } } : { requireTLS: true }),
      connectionTimeout: CONNECT_TIMEOUT_MS,
      greetingTimeout: CONNECT_TIMEOUT_MS,
      socketTimeout: REPLY_TIMEOUT_MS,
    },
    { from, textEncoding: 'quoted-printable', headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  transport.use('stream', awaitBeforeData);

  const messageId = (id) => id && `<${id}@${domain}>`;
  return ({ id, follows, ...mail }) =>
    transport.sendMail({
      ...mail,
      messageId: messageId(id),
      inReplyTo: messageId(follows?.at(-1)),
      references: follows?.map(messageId),
    });
}

export async function printMail({ to, subject, text }) {
  console.log(`\n--- Mail to ${to}: ${subject} ---\n${text}---\n`);
}
