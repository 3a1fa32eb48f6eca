import { EventEmitter } from 'node:events';
import { buildApp } from './api/app.js';
import { gracefulCloser } from './api/closing.js';
import { MINUTE } from './db/values.js';
import { startMailSender } from './mail/sender.js';
import { OperatorError } from './operator-error.js';
import { sweepExpired } from './sweep.js';

const SWEEP_INTERVAL_MS = 10 * MINUTE;

/** Serves `db` until `close()`, which closes the database too. */
export async function listen({ host, port, sendMail, publicUrl, ...options }) {
  const { db } = options;
  const mail = new EventEmitter();
  const app = await buildApp({ ...options, wakeMail: () => mail.emit('queued') });
  const closeApp = gracefulCloser(app);
  try {
    await app.listen({ host, port, listenTextResolver: (address) => `listening on ${address}` });
  } catch (error) {
    await db.close();
    if (!error.syscall) throw error;
    const reason = error.code === 'EADDRINUSE' ? 'the port is in use' : error.code;
    throw new OperatorError(
      `Cannot listen on ${host}, port ${port}: ${reason}. Check HOST and PORT.`,
    );
  }

  let sweeping;
  const sweep = () => {
    sweeping = sweepExpired(db).catch((err) => app.log.error({ err }, 'sweep failed'));
    // Not waited for at the end: closing the database cuts it short.
    sweeping
      .then(() => db.finishErasing(app.log))
      .catch((err) => app.log.error({ err }, 'erasure failed'));
  };
  const sweeper = setInterval(sweep, SWEEP_INTERVAL_MS);
  sweep();
  const sender = startMailSender({ db, sendMail, publicUrl, log: app.log });
  mail.on('queued', sender.wake);

  return {
    port: app.server.address().port,
    async close() {
      clearInterval(sweeper);
      await Promise.all([closeApp(), sweeping, sender.stop()]);
      await db.close();
    },
  };
}
