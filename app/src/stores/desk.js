import { create } from 'zustand';
import { savedStore } from './savedStore';
import { useSession } from './session';

/** The port belongs to the device, which stays at its desk whoever signs in. */
const useDesk = savedStore('desk', { port: null });

export const usePort = () => useDesk(({ port }) => port);
export const choosePort = (port) => useDesk.setState({ port });

const useCounter = create(() => ({ opened: 0, scanned: 0, finished: 0 }));
const count = (name) => useCounter.setState((counts) => ({ [name]: counts[name] + 1 }));
const onNext = (name) => (listener) =>
  useCounter.subscribe((now, before) => now[name] !== before[name] && listener());

/** Openings are counted, so that a booking that is opened again starts afresh. */
export const noteOpening = () => count('opened');
export const useOpening = () => useCounter(({ opened }) => opened);

/** Tells the queue that a scan has opened a booking. */
export const noteScan = () => count('scanned');
export const onScanned = onNext('scanned');
export const useScanCount = () => useCounter(({ scanned }) => scanned);

/** Tells the queue that the clerk has finished with a booking. */
export const finishBooking = () => count('finished');
export const onBookingFinished = onNext('finished');

/** Notes that are typed and not sent, by booking id. They are never saved, and go with the clerk. */
const useNotes = create(() => ({}));
useSession.subscribe(
  (now, before) => now.profile?.id !== before.profile?.id && useNotes.setState({}, true),
);

export const useUnsentNote = (id) => useNotes((notes) => notes[id] ?? '');
export const unsentNote = (id) => useNotes.getState()[id] ?? '';
export const setUnsentNote = (id, note) => useNotes.setState({ [id]: note });
