import { useQuery } from '@tanstack/react-query';
import { isUnbookable, withFare } from '@seberang/domain/tariff';
import { useCheckedFare } from '../stores/fareCheck';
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
export function useTariff(blocked, enabled = true) {
  const { refetchInterval } = useLive();
  const whileBlocked = ({ state }) =>
    Boolean(state.data && blocked?.(state.data)) && refetchInterval();
  return useResource(useQuery({ ...tariffQuery, enabled, refetchInterval: whileBlocked }));
}

/** The visitor's `checked` fare, if any, and today's `tariff` to hold it against. */
export function useCarriedFare() {
  const checked = useCheckedFare();
  const tariff = useTariff(
    (latest) => checked && isUnbookable(latest, checked.fields),
    Boolean(checked),
  );
  return { checked, tariff: tariff.data };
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
