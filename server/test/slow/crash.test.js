import { test } from 'node:test';
import { openDatabase } from '../../db/open.js';
import { signIn, signUp } from '../support/people.js';
import { spawnServe } from '../support/processes.js';
import { eventually } from '../support/time.js';
import { stockedDatabase } from '../support/world.js';
import { assertIntact, startWriteLoad } from '../support/write-load.js';

test('20 kills under write load lose nothing that was acknowledged', async (t) => {
  const { env, staff } = await stockedDatabase();
  let server = await spawnServe(env);
  t.after(() => server.stop());
  const [user, clerk] = [await signUp(server.url), await signIn(server.url, staff)];

  const acknowledged = [];
  for (let kill = 0; kill < 20; kill++) {
    const target = acknowledged.length + 30 + kill * 7;
    const load = startWriteLoad(user.at(server.url), clerk.at(server.url), acknowledged);
    await eventually(() => acknowledged.length >= target);
    await server.stop('SIGKILL');
    await load.stop();
    server = await spawnServe(env);
  }

  const db = await openDatabase(env.DATABASE_URL);
  t.after(db.close);
  await assertIntact(db, acknowledged);
  t.diagnostic(`${acknowledged.length} writes were acknowledged`);
});
