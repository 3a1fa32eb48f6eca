/**
 * Makes `race(n, first, second)`, which starts both at once. `n` decides which is sent first and to
 * which server. `url(n)` gives each server's address in turn.
 */
export const racing = (url) =>
  async function race(n, first, second) {
    if (n % 2) return Promise.all([first(url(n >> 1)), second(url((n >> 1) + 1))]);
    return (await race(n + 1, second, first)).reverse();
  };
