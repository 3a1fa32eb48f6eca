import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const fromQuotedPrintable = (text) =>
  decodeURIComponent(text.replaceAll('=\n', '').replaceAll('%', '%25').replaceAll('=', '%'));

/** Enough for our own mail, which is plain text under an ASCII subject. */
function parse(message, envelope) {
  const [head, ...paragraphs] = message.replaceAll('\r\n', '\n').split('\n\n');
  const header = (name) =>
    new RegExp(`^${name}: +(.*)$`, 'm').exec(head.replaceAll('\n ', ' '))?.[1];
  const body = paragraphs.join('\n\n');
  return {
    to: envelope.rcptTo.map(({ address }) => address).join(', '),
    from: header('From'),
    subject: header('Subject'),
    messageId: header('Message-ID'),
    replyTo: header('Reply-To'),
    inReplyTo: header('In-Reply-To'),
    references: header('References')?.trim().split(/\s+/),
    text: header('Content-Transfer-Encoding') === '7bit' ? body : fromQuotedPrintable(body),
  };
}

/** What smtp-server turns into this reply, such as "550 5.1.1 No such user". */
export const refusal = (reply) =>
  Object.assign(new Error(reply.slice(4)), { responseCode: Number(reply.slice(0, 3)) });

/**
 * A real SMTP server on loopback. `mails` fills as it receives them, but for those to which
 * `screen(mail)` gives a refusing reply.
 */
export async function startMailbox({ port = 0, screen, onSocket, ...options } = {}) {
  const mails = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 100,
    async onData(stream, { envelope }, done) {
      // A sender may break off before the end, and then nothing is delivered.
      const message = await readText(stream).catch(() => {});
      if (!message) return;
      const mail = parse(message, envelope);
      const reply = await screen?.(mail);
      if (!reply) mails.push(mail);
      done(reply ? refusal(reply) : null);
    },
    ...options,
  });
  if (onSocket) smtp.server.on('connection', onSocket);
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    mails,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

export const codeIn = ({ text }) => /\b\d{8}\b/.exec(text)[0];
