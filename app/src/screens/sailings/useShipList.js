import { bookingMatcher } from '@seberang/domain/booking-search';
import { firstMove, listFor } from '@seberang/domain/sailing-desk';
import { useDeferredValue, useState } from 'react';
import { usePort } from '../../stores/desk';

/**
 * The `list` that a sailing's screen shows of `useSailingVehicles`'s data, with its search. Its move
 * goes by the sailing as `seen`. At sea, the clerk can `choose` between 'arrive' and 'add'.
 */
export function useShipList(data, seen) {
  const port = usePort();
  const [chosen, choose] = useState();
  const [typed, setTyped] = useState('');
  const matches = bookingMatcher(useDeferredValue(typed));
  const action = (seen.state === 'departed' && chosen) || firstMove(seen, port);
  const list = { ...listFor(action, data), action, key: `${seen.id}/${action}`, matches };
  return { list, choose, search: { value: typed, onChangeText: setTyped } };
}
