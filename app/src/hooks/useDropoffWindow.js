import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dropoffWindow } from '@seberang/domain/dates';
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

/** The allowed drop-off days. A screen left open overnight renders again with the new ones. */
export function useDropoffWindow() {
  useSyncExternalStore(onTimePassing, () => dropoffWindow().earliest);
  return dropoffWindow();
}
