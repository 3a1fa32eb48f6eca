import { setImmediate as finishBooking } from 'node:timers/promises';

/**
 * Turns `handle(items)` into `add(item)`. The items added in one turn of the event loop are
 * handled together just after it, and each `add` resolves to that one result.
 */
export function batch(handle) {
  let items, result;
  return (item) => {
    if (!items) {
      const collected = (items = []);
      result = finishBooking().then(() => {
        items = undefined;
        return handle(collected);
      });
    }
    items.push(item);
    return result;
  };
}
