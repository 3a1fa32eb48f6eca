import { call } from './client';
import { useSlowResource } from './resource';

const sailingsQuery = {
  queryKey: ['sailings', 'list'],
  queryFn: async () => (await call('get', '/sailings')).sailings,
  staleTime: 30_000,
};

/** The public timetable: sailings that are planned or at sea. */
export const useSailings = () => useSlowResource(sailingsQuery);
