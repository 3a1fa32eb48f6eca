import { partialMatchKey, useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchMe, storeMe } from './account';
import { call } from './client';
import { useLive, useResource } from './resource';
import { useWrite } from './useWrite';

const deletionKeys = { pending: ['deletion-requests'] };

const unlessGone = (error) => {
  if (error.code !== 'not_found') throw error;
};

/** Stores where the customer's request stands. Resolves with whether one is pending. */
async function storeRequest(cache, { deletion_request }) {
  await storeMe(cache, { deletion_request });
  return Boolean(deletion_request);
}

export function useRequestDeletion() {
  const cache = useQueryClient();
  return useWrite(
    async (body) => storeRequest(cache, await call('post', '/deletion-requests', { body })),
    {
      check: async () => storeRequest(cache, await fetchMe()),
      subject: (_, text) => text.deletion.subject,
    },
  );
}

export function useWithdrawDeletion() {
  const cache = useQueryClient();
  const check = async () => !(await storeRequest(cache, await fetchMe()));
  return useWrite(
    (id) =>
      call('delete', `/deletion-requests/${id}`).then(
        () => storeRequest(cache, { deletion_request: null }),
        async (error) => {
          // Another device has withdrawn it, and may have sent a new one.
          if (error.code !== 'not_found' || !(await check())) throw error;
        },
      ),
    { check, subject: (_, text) => text.deletion.withdrawalSubject },
  );
}

export const useDeletionRequests = () =>
  useResource(
    useQuery({
      queryKey: deletionKeys.pending,
      queryFn: async () => (await call('get', '/deletion-requests')).deletion_requests,
      ...useLive(),
    }),
  );

/** Takes a pending request. Its result is 'deleted', or 'withdrawn' if the customer was quicker. */
export function useCompleteDeletion() {
  const cache = useQueryClient();

  async function store(id, answer) {
    if (answer?.deletion_request.state === 'pending') return undefined;
    await cache.cancelQueries({ queryKey: deletionKeys.pending });
    cache.setQueryData(deletionKeys.pending, (requests) =>
      requests?.filter((one) => one.id !== id),
    );
    if (!answer) return 'withdrawn';
    // Any other copy on this device may hold the customer's bookings, name or number.
    cache.resetQueries({
      predicate: ({ queryKey }) => !partialMatchKey(queryKey, deletionKeys.pending),
    });
    return 'deleted';
  }
  const ask = async (id, ...request) => store(id, await call(...request).catch(unlessGone));

  return useWrite(({ id }) => ask(id, 'post', `/deletion-requests/${id}/complete`, { body: {} }), {
    check: ({ id }) => ask(id, 'get', `/deletion-requests/${id}`),
    subject: ({ customer }, text) => text.deletions.subject(customer.full_name),
  });
}
