import { savedStore } from './savedStore';

const LISTS_KEPT = 4;

/**
 * Tick lists, newest first, each `{ key, marks, begun }`. `marks` says for each booking id that the
 * clerk has been shown whether it is ticked; one that joins the list later has no mark.
 */
const useTicks = savedStore('ticks', { lists: [] });

const listIn = ({ lists }, key) => lists.find((list) => list.key === key);
const othersIn = ({ lists }, key) => lists.filter((list) => list.key !== key);
const marksOf = (ids, ticked) => Object.fromEntries(ids.map((id) => [id, ticked]));

function keep(list) {
  useTicks.setState((state) => ({
    lists: [list, ...othersIn(state, list.key)].slice(0, LISTS_KEPT),
  }));
}

/** Starts a list of `ids` with some of them ticked, unless the clerk has already changed a tick in it. */
export function openTicks(key, ids, tickedIds) {
  if (listIn(useTicks.getState(), key)?.begun) return;
  keep({ key, marks: { ...marksOf(ids, false), ...marksOf(tickedIds, true) } });
}

export const currentMarks = (key) => listIn(useTicks.getState(), key)?.marks;

export function tick(key, ids, ticked) {
  const marks = { ...currentMarks(key), ...marksOf(ids, ticked) };
  keep({ key, marks, begun: true });
}

export const forgetTicks = (key) => useTicks.setState((state) => ({ lists: othersIn(state, key) }));

export const useMarks = (key) => useTicks((state) => listIn(state, key)?.marks);

/** One row's mark, so that a tick renders that row alone. */
export const useMark = (key, id) => useTicks((state) => listIn(state, key)?.marks[id]);
