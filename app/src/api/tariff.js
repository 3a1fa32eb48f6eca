import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { withFare } from '../shipment/tariff';
import { call } from './client';
import { asResource } from './live';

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
export const useTariff = () => asResource(useQuery({ ...tariffQuery, subscribed: useIsFocused() }));

/** The tariff as last loaded. It doesn't refresh, so no price moves under the customer's thumb. */
export const useSteadyTariff = () => asResource(useQuery({ ...tariffQuery, staleTime: Infinity }));

/** Takes the server's word on one fare; `price` is undefined when there is none. */
export const correctFare = (cache, fields, price) =>
  cache.setQueryData(tariffQuery.queryKey, (tariff) => withFare(tariff, fields, price));

/** Loads the tariff before it is needed, so that a draft can be started at once, and offline. */
export function useTariffAhead() {
  useQuery({ ...tariffQuery, notifyOnChangeProps: [] });
}
