import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { withFare } from '../shipment/tariff';
import { call } from './client';
import { useResource } from './resource';

const tariffQuery = {
  queryKey: ['tariff'],
  async queryFn() {
    const [{ routes }, { fares }] = await Promise.all([
      call('get', '/routes'),
      call('get', '/fares'),
    ]);
    return { routes, fares };
  },
};

/** Routes and fares, refreshed whenever the screen comes to the front. */
export const useTariff = () => useResource(useQuery(tariffQuery));

/**
 * The tariff as it stood when the screen opened, so that no price moves under the customer's thumb.
 * `correct` takes the server's word on one fare; `price` is undefined when there is none.
 */
export function useHeldTariff() {
  const query = useQuery(tariffQuery);
  const [held, setHeld] = useState(query.data);
  if (!held && query.data) setHeld(query.data);
  const correct = (fields, price) => setHeld(withFare(held, fields, price));
  return { ...useResource(query, held), correct };
}
