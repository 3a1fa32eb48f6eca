import { MINUTE } from '../db/values.js';

/**
 * Gives `app` a `countRefusal(reason, call)`. A flood would fill the log's disk with a line for
 * each refusal, so they are summed up once a minute, and at the end.
 */
export function summariseRefusals(app) {
  let refused = {};
  function summarise() {
    if (Object.keys(refused).length > 0) app.log.warn({ refused }, 'calls refused');
    refused = {};
  }
  const timer = setInterval(summarise, MINUTE).unref();
  app.addHook('onClose', async () => {
    clearInterval(timer);
    summarise();
  });
  app.decorate('countRefusal', (reason, call) => {
    const calls = (refused[reason] ??= {});
    calls[call] = (calls[call] ?? 0) + 1;
  });
}
