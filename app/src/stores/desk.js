import { create } from 'zustand';
import { savedStore } from './savedStore';

/** The port belongs to the device, which stays at its desk whoever signs in. */
const useDesk = savedStore('desk', { port: null });

export const usePort = () => useDesk(({ port }) => port);
export const choosePort = (port) => useDesk.setState({ port });

const useFinished = create(() => ({ number: 0 }));

/** Tells the queue that the clerk has finished with a booking. */
export const finishBooking = () => useFinished.setState(({ number }) => ({ number: number + 1 }));
export const onBookingFinished = useFinished.subscribe;
