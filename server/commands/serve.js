import { startOwnRecord } from '../backup/lineage.js';
import { claim } from '../db/purpose.js';
import { smtpMailer } from '../mail/mailers.js';
import { serveSettings } from '../settings/read.js';
import { openForServing, runServer } from './run-server.js';

export async function serve() {
  const { databaseUrl, smtpUrl, mailFrom, ...settings } = serveSettings(process.env);
  const sendMail = smtpMailer(smtpUrl, mailFrom);
  const db = await openForServing(databaseUrl, 'live');
  await claim(db, 'live');
  await startOwnRecord(db);
  await runServer({ ...settings, db, sendMail });
}
