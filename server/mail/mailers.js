import { createTransport } from 'nodemailer';
import { isLoopback } from '../settings/addresses.js';

const TIMEOUT_MS = 15_000;

/**
 * A mailer is `sendMail({ to, subject, text })`. Mail that leaves this machine must be encrypted;
 * a relay on loopback usually has a certificate that nobody signed.
 */
export function smtpMailer(url, from) {
  const local = isLoopback(new URL(url).hostname);
  const transport = createTransport({
    url,
    ...(local ? { tls: { rejectUnauthorized: false } } : { requireTLS: true }),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return (mail) => transport.sendMail({ from, textEncoding: 'quoted-printable', ...mail });
}

export async function printMail({ to, subject, text }) {
  console.log(`\n--- Mail to ${to}: ${subject} ---\n${text}---\n`);
}
