import { createTransport } from 'nodemailer';
import { isLoopback } from '../addresses.js';

const CONNECT_TIMEOUT_MS = 15_000;
// A mail server may scan a mail before it confirms, and giving up sooner would send it twice.
const REPLY_TIMEOUT_MS = 60_000;

/**
 * A mailer is `sendMail({ to, subject, text, id })`, where the optional `id` fixes the Message-ID.
 * Mail that leaves this machine must be encrypted; a relay on loopback usually has a certificate
 * that nobody signed.
 */
export function smtpMailer(url, from) {
  const local = isLoopback(new URL(url).hostname);
  const [, domain] = /@([^@>]+)>?$/.exec(from);
  const transport = createTransport(
    {
      url,
      ...(local ? { tls: { rejectUnauthorized: false } } : { requireTLS: true }),
      connectionTimeout: CONNECT_TIMEOUT_MS,
      greetingTimeout: CONNECT_TIMEOUT_MS,
      socketTimeout: REPLY_TIMEOUT_MS,
    },
    { from, textEncoding: 'quoted-printable', headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  return ({ id, ...mail }) => transport.sendMail({ ...mail, messageId: id && `<${id}@${domain}>` });
}

export async function printMail({ to, subject, text }) {
  console.log(`\n--- Mail to ${to}: ${subject} ---\n${text}---\n`);
}
