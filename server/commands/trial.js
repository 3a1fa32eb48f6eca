import { renewStaff } from '../accounts/staff.js';
import { sqlitePath } from '../db/open.js';
import { claim } from '../db/purpose.js';
import { setSampleFares } from '../fares/samples.js';
import { printMail } from '../mail/mailers.js';
import { setSampleOperator } from '../operator/samples.js';
import { trialSettings } from '../settings/read.js';
import { topUpSampleSailings } from '../shipping/sample-sailings.js';
import { openForServing, runServer } from './run-server.js';

const STAFF = { email: 'staff@example.com', full_name: 'Trial Staff', phone: '+60123456789' };

/** Sets the sample fares once, so that later changes last. */
export const prepareTrial = (db) =>
  db.transaction(async (tx) => {
    if (await claim(tx, 'trial')) await setSampleFares(tx);
  });

/** Resolves to the staff sign-in, with a new password. */
export const renewTrialStaff = async (db) => ({
  email: STAFF.email,
  password: await renewStaff(db, STAFF),
});

export async function trial({ lan }) {
  const { databaseUrl, ...settings } = trialSettings(process.env);
  const db = await openForServing(databaseUrl, 'trial');
  await prepareTrial(db);
  await topUpSampleSailings(db);
  await setSampleOperator(db);
  const host = lan ? '0.0.0.0' : '127.0.0.1';
  const port = await runServer({ ...settings, logLevel: 'error', host, db, sendMail: printMail });
  // Only now: a second trial that finds the port taken must not change the first one's password.
  const staff = await renewTrialStaff(db);

  console.log(`
Seberang trial: http://127.0.0.1:${port}${lan ? ' (also open to this network, unencrypted)' : ''}

  Staff e-mail:   ${staff.email}
  Staff password: ${staff.password}

The fares and sailings are samples, not a real tariff or timetable. Mail is printed here instead of being sent.
Other commands reach the trial's data with ${sqlitePath(databaseUrl) ? `DATABASE_URL=${databaseUrl}` : 'the same DATABASE_URL'}.
`);
}
