import { call } from './client';
import { useSlowResource } from './resource';

export const sailingKeys = {
  all: ['sailings'],
  list: ['sailings', 'list'],
  deskList: ['sailings', 'list', 'desk'],
  vehicles: (id) => ['sailings', 'vehicles', id],
  reach: (proposal) => ['sailings', 'reach', proposal],
};

const sailingsQuery = {
  queryKey: sailingKeys.list,
  queryFn: async () => (await call('get', '/sailings')).sailings,
  staleTime: 30_000,
};

/** The sailings that are planned or at sea. */
export const useSailings = () => useSlowResource(sailingsQuery);
