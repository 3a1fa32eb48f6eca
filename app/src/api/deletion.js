import { useQuery, useQueryClient } from '@tanstack/react-query';
import { meKey } from './account';
import { bookingKeys } from './bookingCache';
import { call } from './client';
import { useLive, useResource } from './resource';
import { useWrite } from './useWrite';

const requestsKey = ['deletion-requests'];

export function useRequestDeletion() {
  const cache = useQueryClient();
  return useWrite(async (body) => {
    const { deletion_request } = await call('post', '/deletion-requests', { body });
    await cache.cancelQueries({ queryKey: meKey });
    cache.setQueryData(meKey, (me) => ({ ...me, deletion_request }));
  });
}

export const useDeletionRequests = () =>
  useResource(
    useQuery({
      queryKey: requestsKey,
      queryFn: async () => (await call('get', '/deletion-requests')).deletion_requests,
      ...useLive(),
    }),
  );

export function useCompleteDeletion() {
  const cache = useQueryClient();
  return useWrite(async (id) => {
    await call('post', `/deletion-requests/${id}/complete`, { body: {} });
    cache.setQueryData(requestsKey, (requests) => requests.filter((request) => request.id !== id));
    // The copies on this device may hold the deleted customer's bookings, name and phone.
    cache.resetQueries({ queryKey: bookingKeys.all });
    cache.invalidateQueries({ queryKey: requestsKey });
  });
}
