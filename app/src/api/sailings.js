import { call } from './client';
import { useSlowResource } from './resource';

export const sailingKeys = {
  all: ['sailings'],
  timetable: ['sailings', 'list'],
  deskTimetable: ['sailings', 'list', 'desk'],
  vehicles: (id) => ['sailings', 'vehicles', id],
};

const sailingsQuery = {
  queryKey: sailingKeys.timetable,
  queryFn: async () => (await call('get', '/sailings')).sailings,
  staleTime: 30_000,
};

/** The public timetable: sailings that are planned or at sea. */
export const useSailings = () => useSlowResource(sailingsQuery);
