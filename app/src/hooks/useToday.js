import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { today } from '@seberang/domain/dates';
import { useClock } from '../stores/clock';

function onTimePassing(listener) {
  const timer = setInterval(listener, 30_000);
  const appState = AppState.addEventListener('change', listener);
  const stopFollowing = useClock.subscribe(listener);
  return () => {
    stopFollowing();
    clearInterval(timer);
    appState.remove();
  };
}

/** The date in Malaysia. A screen left open overnight renders again with the new one. */
export const useToday = () => useSyncExternalStore(onTimePassing, today);

// React Compiler repeats a call only when an argument has changed, so the day is made one.
const readOn = (day, read) => read();

/** What `read()` gives, where that goes by the date, as a rule for a drop-off day does. */
export const useDated = (read) => readOn(useToday(), read);
