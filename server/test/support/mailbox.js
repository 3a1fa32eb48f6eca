import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** Enough for our own mail, which is short lines of plain ASCII. */
function parse(message, envelope) {
  const [head, ...paragraphs] = message.replaceAll('\r\n', '\n').split('\n\n');
  const header = (name) => new RegExp(`^${name}: (.*)$`, 'm').exec(head)?.[1];
  return {
    to: envelope.rcptTo.map(({ address }) => address).join(', '),
    from: header('From'),
    subject: header('Subject'),
    text: paragraphs.join('\n\n'),
  };
}

/** A real SMTP server on loopback. `mails` fills as it receives them. */
export async function startMailbox(options) {
  const mails = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, done) {
      mails.push(parse(await readText(stream), envelope));
      done();
    },
    ...options,
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    mails,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
