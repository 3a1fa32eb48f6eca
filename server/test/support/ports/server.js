// Usage: fork it with DATABASE_URL. The API with no mail sender, so that the queue can be read, and
// with a calendar that its parent sets.
import { mock } from 'node:test';
import { buildApp } from '../../../api/app.js';
import { openDatabase } from '../../../db/open.js';

mock.timers.enable({ apis: ['Date'], now: Date.now() });
const db = await openDatabase(process.env.DATABASE_URL);
const app = await buildApp({ db, webRoot: process.env.WEB_ROOT });
const url = await app.listen({ host: '127.0.0.1', port: 0 });

process.on('message', (now) => {
  mock.timers.setTime(now);
  process.send(now);
});
process.on('disconnect', () => process.exit());
process.send(url);
