let correction = 0;

/** The time that every rule goes by. */
export const currentTime = () => Date.now() + correction;

/** The app sets how far the server's clock is ahead of the phone's. The server leaves it at 0. */
export function correctClock(ms) {
  correction = ms;
}
