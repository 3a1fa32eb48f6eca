import { call } from './client';
import { useSlowResource } from './resource';

export const operatorKey = ['operator'];

const operatorQuery = {
  queryKey: operatorKey,
  queryFn: async () => (await call('get', '/operator')).operator,
  staleTime: 600_000,
};

/** The operator's details, whose `data` is null when there are none. */
export const useOperator = () => useSlowResource(operatorQuery);
