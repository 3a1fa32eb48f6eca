import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { startSession } from '../../../accounts/sessions.js';
import { createUser, updateProfile } from '../../../accounts/users.js';
import { openDatabase } from '../../../db/open.js';
import { query } from '../../../db/query.js';
import { DAY } from '../../../db/values.js';
import { setSampleFares } from '../../../fares/samples.js';
import { atOnce, client, expect, outcome } from '../client.js';
import { newDatabase, newFolder } from '../databases.js';
import { stopClock } from '../time.js';
import { actionsWith } from './actions.js';
import { checkDates, checkNews, checkShip, firstDateOf } from './checks.js';

const START = Date.parse('2027-03-01T00:05+08:00');
const STEPS_A_DAY = 8;

/** Park and Miller's generator. */
function seeded(seed) {
  const next = () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
  return {
    chance: (share) => next() < share,
    between: (least, most) => least + Math.floor(next() * (most - least + 1)),
    pick: (choices) => choices[Math.floor(next() * choices.length)],
  };
}

async function startProcess(t, DATABASE_URL) {
  const env = { DATABASE_URL, WEB_ROOT: newFolder() };
  const child = fork(new URL('server.js', import.meta.url), { env, execArgv: ['--no-warnings'] });
  t.after(() => child.disconnect());
  const [url] = await once(child, 'message');
  return { url, setClock: (now) => child.send(now) && once(child, 'message') };
}

const keepSessions = query((qb) => qb.updateTable('sessions').set({ expires_at: '9999' }));
const takeQueued = query((qb) => qb.deleteFrom('mail_queue').returning(['booking_id', 'sequence']));

/** Resolves to each person's token by their id. */
async function addPeople(db, role, count) {
  const people = await atOnce(count, async () => {
    const details = { full_name: 'Orang Contoh', phone: '+60123456789', password_hash: '' };
    const user = await createUser(db, { ...details, email: `${randomUUID()}@example.com`, role });
    await updateProfile(db, user.id, { mail_updates: true });
    return [user.id, await startSession(db, user)];
  });
  await keepSessions(db);
  return new Map(people);
}

async function activeBookings(desk, cursor = '') {
  const page = await expect(desk.get(`/bookings?status=active&limit=100${cursor}`), 200);
  const more = page.next_cursor ? await activeBookings(desk, `&cursor=${page.next_cursor}`) : [];
  return [...page.bookings, ...more];
}

/**
 * Plays `days` at the ports through two server processes, and checks every booking after each step.
 * A step is one action, or a race of several. Resolves to the causes that customers were given.
 */
export async function simulatePorts(t, { days, seed }) {
  const pass = stopClock(t, START);
  const url = await newDatabase();
  const db = await openDatabase(url);
  t.after(db.close);
  await setSampleFares(db);
  const [customers, clerks] = [
    await addPeople(db, 'customer', 12),
    await addPeople(db, 'staff', 3),
  ];
  const servers = await atOnce(2, () => startProcess(t, url));
  const clerkTokens = [...clerks.values()];
  const desk = client(servers[0].url, clerkTokens[0]);

  const random = seeded(seed);
  const { ofBookings, ofSailings, repairs } = actionsWith(random);
  const seen = { customers: [...customers.keys()], bookings: [], sailings: [] };
  const [firstDates, causes] = [new Map(), new Set()];

  function chooseCalls() {
    const { chance, pick } = random;
    const kinds = chance(0.3)
      ? [ofSailings, ofBookings, ofBookings, ofBookings, chance(0.4) ? ofSailings : ofBookings]
      : [chance(0.08) ? repairs : chance(0.4) ? ofSailings : ofBookings];
    const calls = kinds.map(pick).map(([name, action]) => ({ name, ...action(seen) }));
    const possible = calls.filter(({ path, write }) => path ?? write);
    return chance(0.5) ? possible : possible.reverse();
  }

  async function send({ method = 'POST', path, body, by, write }, n) {
    if (write)
      return db.transaction(write).catch((error) => assert.match(error.message, /later status/));
    const token = customers.get(by) ?? clerkTokens[n % clerkTokens.length];
    const answer = await client(servers[n % 2].url, token).call(method, path, body);
    assert.match(
      outcome(answer),
      /^(20\d|404 not_found|409 (stale|invalid_transition)|422 invalid)$/,
    );
    if (path === '/bookings') {
      const { booking } = answer.body;
      firstDates.set(booking.id, firstDateOf(booking));
    }
    return answer;
  }

  /** Looks at everything again, and resolves to the bookings that have news. */
  async function check(calls) {
    const mayHaveHadOthers = calls.length > 1 || calls.some(({ write }) => write);
    const [listed, { sailings }, queued] = await Promise.all([
      activeBookings(desk),
      expect(desk.get('/sailings'), 200),
      takeQueued(db),
    ]);
    const earlier = new Map(seen.bookings.map((booking) => [booking.id, booking]));
    const rows = new Map(listed.map((booking) => [booking.id, booking]));
    const withNews = [];
    const now = [...new Set([...rows.keys(), ...earlier.keys()])].map(async (id) => {
      const [before, row] = [earlier.get(id), rows.get(id)];
      const hasNews = row?.revision !== before?.revision;
      const booking = hasNews
        ? (await expect(desk.get(`/bookings/${id}`), 200)).booking
        : { ...before, ...row };
      if (hasNews) withNews.push(booking);
      const mailed = queued.filter((mail) => mail.booking_id === id).map((mail) => mail.sequence);
      checkShip(booking, before, sailings, { mayHaveHadOthers });
      checkDates(booking, firstDates.get(id));
      for (const cause of checkNews(booking, before, mailed, calls.length)) causes.add(cause);
      return booking;
    });
    seen.bookings = (await Promise.all(now)).filter(({ id }) => rows.has(id));
    seen.sailings = sailings;
    return withNews;
  }

  async function play(calls, turn) {
    const { reach } = calls.length === 1 ? calls[0] : {};
    const foretold = reach && (await desk.post('/sailings/reach', { ...reach, ...calls[0].body }));
    await Promise.all(calls.map((call, n) => send(call, turn + n)));
    const told = await check(calls);
    if (foretold?.status !== 200) return;
    const owners = new Set(told.map(({ user_id }) => user_id));
    assert.deepEqual(foretold.body, { customers: owners.size, bookings: told.length });
  }

  for (let turn = 0; turn < days * STEPS_A_DAY; turn++) {
    pass(DAY / STEPS_A_DAY);
    await Promise.all(servers.map((server) => server.setClock(Date.now())));
    const calls = chooseCalls();
    await play(calls, turn).catch((cause) => {
      const names = calls.map(({ name }) => name).join(' racing ') || 'waiting';
      throw new Error(`Seed ${seed}, step ${turn}, after ${names}: ${cause.message}`, { cause });
    });
  }
  return causes;
}
