import { OFFLINE } from './steps.js';
import { eventually } from './user.js';

/**
 * Reconnects, which reloads what is on screen, until `wanted` shows. Once may not do, as a load that
 * was already on its way is not started again.
 */
export const reconnectToSee = (user, wanted) =>
  eventually(async () => {
    await user.setAirplaneMode(true);
    await user.see(OFFLINE, 2000).finally(() => user.setAirplaneMode(false));
    await user.see(wanted, 2000);
  });
