import { setTimeout as sleep } from 'node:timers/promises';

/** Stops this process's calendar for one test. Returns a function that moves it on. */
export function stopClock(t, now = Date.now()) {
  t.mock.timers.enable({ apis: ['Date'], now: new Date(now) });
  return (ms) => t.mock.timers.tick(ms);
}

/** Resolves to the first truthy result of `check`. The limit only keeps a failure from hanging. */
export async function eventually(check) {
  for (let tries = 0; tries < 3000; tries++) {
    const result = await check();
    if (result) return result;
    await sleep(20);
  }
  throw new Error(`This never came true: ${check}`);
}
