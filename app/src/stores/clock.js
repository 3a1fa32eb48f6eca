import { correctClock } from '@seberang/domain/clock';
import { REQUEST_LIMIT_MS } from '../config/timing';
import { savedStore } from './savedStore';

/** How far the phone's clock is behind the server's. Saved, so that it holds offline too. */
export const useClock = savedStore('clock', { behindMs: 0 });

useClock.subscribe(({ behindMs }) => correctClock(behindMs));

/** Takes the Date header of an answer. A difference that a slow reply could explain is ignored. */
export function followServerClock(date) {
  const behindMs = Date.parse(date) - Date.now();
  if (Math.abs(behindMs - useClock.getState().behindMs) > REQUEST_LIMIT_MS) {
    useClock.setState({ behindMs });
  }
}

/** Converts an instant read from the phone's clock to the server's clock. */
export const onServerClock = (instant) => instant + useClock.getState().behindMs;
