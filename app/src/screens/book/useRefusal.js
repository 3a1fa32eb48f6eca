import { useNavigation, useRoute } from '@react-navigation/native';
import { tidyPlate } from '@seberang/domain/plate';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { bookingKeys } from '../../api/bookingCache';

/** Calls `listener` when the active bookings next load without `plate`. Returns a stop function. */
function onPlateFreed(cache, plate, listener) {
  const queries = cache.getQueryCache();
  return queries.subscribe(({ query, action }) => {
    if (action?.type !== 'success' || query !== queries.find({ queryKey: bookingKeys.active }))
      return;
    if (!query.state.data.some((booking) => booking.plate === plate)) listener();
  });
}

/**
 * The refusal that led back to this step. It goes when the step is left, as it may stop being true,
 * and as soon as a plate that was refused as active is seen to be free.
 */
export function useRefusal() {
  const navigation = useNavigation();
  const cache = useQueryClient();
  const refusal = useRoute().params?.refusal;
  useEffect(() => {
    if (!refusal) return undefined;
    const drop = () => navigation.setParams({ refusal: undefined });
    const stops = [navigation.addListener('blur', drop)];
    if (refusal.code === 'duplicate_plate') {
      stops.push(onPlateFreed(cache, tidyPlate(refusal.values.plate), drop));
    }
    return () => stops.forEach((stop) => stop());
  }, [cache, navigation, refusal]);
  return refusal;
}
