import { useQuery } from '@tanstack/react-query';
import { withFare } from '@seberang/domain/tariff';
import { call } from './client';
import { useLive, useResource } from './resource';

export const tariffKey = ['tariff'];

const tariffQuery = {
  queryKey: tariffKey,
  async queryFn() {
    const [{ routes }, { fares }] = await Promise.all([
      call('get', '/routes'),
      call('get', '/fares'),
    ]);
    return { routes, fares };
  },
};

/**
 * Routes and fares, refreshed whenever the screen comes to the front. While they leave the screen
 * `blocked(tariff)`, they are refreshed steadily too, so that it recovers by itself.
 */
export function useTariff(blocked) {
  const { refetchInterval } = useLive();
  const whileBlocked = ({ state }) =>
    Boolean(state.data && blocked?.(state.data)) && refetchInterval();
  return useResource(useQuery({ ...tariffQuery, refetchInterval: whileBlocked }));
}

export const isAboutFare = (error) => ['fare_changed', 'no_fare'].includes(error?.code);

/** Stores the fare that a refusal gives for `fields`. Any other error changes nothing. */
export function correctFare(cache, fields, error) {
  if (!isAboutFare(error)) return;
  cache.setQueryData(
    tariffKey,
    (tariff) => tariff && withFare(tariff, fields, error.body.price_myr),
  );
  cache.invalidateQueries({ queryKey: tariffKey });
}
