import { correctClock } from '@seberang/domain/clock';
import { REQUEST_LIMIT_MS } from '../config/timing';
import { savedStore } from './savedStore';

/** How far the server's clock is ahead of the phone's. Saved, so that it holds offline too. */
export const useClock = savedStore('clock', { behindMs: 0 });

useClock.subscribe(({ behindMs }) => correctClock(behindMs));

/** Takes the Date header of an answer. A difference that a slow reply could explain is ignored. */
export function followServerClock(date) {
  const behindMs = Date.parse(date) - Date.now();
  if (Math.abs(behindMs - useClock.getState().behindMs) > REQUEST_LIMIT_MS) {
    useClock.setState({ behindMs });
  }
}

/** An instant that was read from the phone's clock, on the server's. */
export const onServerClock = (instant) => instant + useClock.getState().behindMs;
