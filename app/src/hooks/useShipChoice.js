import { closedDays } from '@seberang/domain/closed-days';
import { shipChoice } from '@seberang/domain/ship-choice';
import { useOperator } from '../api/operator';
import { useSailings } from '../api/sailings';
import { useDropoffWindow } from './useDropoffWindow';
import { useToday } from './useToday';

/**
 * The `shipChoice` for a route and a date that are not saved yet, with the `trip` that they make.
 * `loaded` is false until the timetable has come.
 */
export function useShipChoice(route_id, dropoff_date, booking) {
  const sailings = useSailings().data;
  const closed = closedDays(useOperator().data, route_id);
  const today = useToday();
  const window = useDropoffWindow();
  const trip = { route_id, dropoff_date };
  const choice = shipChoice({ sailings: sailings ?? [], closed, trip, booking, today, window });
  return { ...choice, trip, closed, own: booking?.expected_sailing, loaded: Boolean(sailings) };
}
