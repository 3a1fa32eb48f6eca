import { partialMatchKey, useQuery } from '@tanstack/react-query';
import { accountKeys, fetchMe, storeMe } from './account';
import { call } from './client';
import { useLive, useResource } from './resource';
import { useWrite } from './useWrite';

const pendingKey = ['deletion-requests'];

const unlessGone = (error) => {
  if (error.code !== 'not_found') throw error;
};

const storeRequest = (cache, answer) =>
  storeMe(cache, { deletion_request: answer?.deletion_request ?? null });

export const useRequestDeletion = () =>
  useWrite({
    request: (body) => call('post', '/deletion-requests', { body }),
    store: storeRequest,
    subject: (_, text) => text.deletion.subject,
  });

/** Takes `{ id }`. It succeeds if another device was quicker, unless that has sent a new request. */
export const useWithdrawDeletion = () =>
  useWrite({
    request: ({ id, ...body }) =>
      call('delete', `/deletion-requests/${id}`, { body }).catch(async (error) => {
        if (error.code !== 'not_found' || (await fetchMe()).deletion_request) throw error;
      }),
    store: storeRequest,
    storeFailure: (cache) => void cache.invalidateQueries({ queryKey: accountKeys.me }),
    subject: (_, text) => text.deletion.withdrawalSubject,
  });

export const useDeletionRequests = () =>
  useResource(
    useQuery({
      queryKey: pendingKey,
      queryFn: async () => (await call('get', '/deletion-requests')).deletion_requests,
      ...useLive(),
    }),
  );

/** Takes a pending request. It has no answer if the customer withdrew that first. */
export const useCompleteDeletion = () =>
  useWrite({
    request: ({ id, request_id }) =>
      call('post', `/deletion-requests/${id}/complete`, { body: { request_id } }).catch(unlessGone),
    async store(cache, answer, { id }) {
      await cache.cancelQueries({ queryKey: pendingKey });
      cache.setQueryData(pendingKey, (requests) => requests?.filter((one) => one.id !== id));
      if (!answer) return;
      // Any other copy on this device may hold the customer's bookings, name or number.
      cache.resetQueries({ predicate: ({ queryKey }) => !partialMatchKey(queryKey, pendingKey) });
    },
    subject: ({ customer }, text) => text.deletions.subject(customer.full_name),
  });
