import { checkPrice } from '../../../domain/money.js';
import { endAllSessions } from '../../accounts/sessions.js';
import { findAccount } from '../../accounts/users.js';
import { prepareTrial, renewTrialStaff } from '../../commands/trial.js';
import { openDatabase } from '../../db/open.js';
import { setFare, setRouteOpen, unsetFare } from '../../fares/queries.js';
import { listen } from '../../listen.js';
import { smtpMailer } from '../../mail/mailers.js';
import { setOperator } from '../../operator/queries.js';
import { SAMPLE_OPERATOR } from '../../operator/samples.js';
import { startMailbox } from './mailbox.js';

/** With the samples' closed days, a test that books tomorrow would depend on the weekday. */
const NEVER_SHUT = structuredClone(SAMPLE_OPERATOR);
for (const port of Object.values(NEVER_SHUT.ports)) delete port.closed;

/**
 * The real server, in this process, on a free loopback port, with the trial's fares and staff
 * account. Logs and per-address limits are off. Other options are those of `listen`.
 */
export async function startServer({ databaseUrl = 'sqlite::memory:', smtp, ...options } = {}) {
  const mailbox = await startMailbox(smtp);
  const db = await openDatabase(databaseUrl);
  await prepareTrial(db);
  const staff = await renewTrialStaff(db);
  const sendMail = smtpMailer(mailbox.url, 'Seberang <no-reply@example.com>');
  const server = await listen({ host: '127.0.0.1', port: 0, db, sendMail, ...options });
  let closing;

  return {
    url: `http://127.0.0.1:${server.port}`,
    staff,
    mails: mailbox.mails,
    db,
    setFare: (route_id, size_class, price) =>
      setFare(db, { route_id, size_class, price_myr: checkPrice(String(price)).value }),
    unsetFare: (route_id, size_class) => unsetFare(db, { route_id, size_class }),
    setRouteOpen: (routeId, open) => setRouteOpen(db, routeId, open),
    /** There is none until this is called. Resolves to the details, the trial's by default. */
    setOperator: (details = NEVER_SHUT) => setOperator(db, details).then(() => details),
    async endSessions(email) {
      const { id } = await findAccount(db, { email });
      await endAllSessions(db, { user_id: id });
    },
    close: () => (closing ??= server.close().then(mailbox.close)),
  };
}
