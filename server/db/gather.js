import { setImmediate as nextTurn } from 'node:timers/promises';

/**
 * Turns `handle(items)` into `add(item)`. The items added in one turn of the event loop are
 * handled together just after it, and each `add` resolves to that one result.
 */
export function gather(handle) {
  let items, result;
  return (item) => {
    if (!items) {
      const gathered = (items = []);
      result = nextTurn().then(() => {
        items = undefined;
        return handle(gathered);
      });
    }
    items.push(item);
    return result;
  };
}
