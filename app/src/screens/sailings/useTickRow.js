import { useText } from '../../stores/language';
import { tick, useMark } from '../../stores/ticks';

/** What one row of a tick list shows and does. `isNew` is the word for a newcomer, or false. */
export function useTickRow(listKey, vehicle) {
  const text = useText();
  const mark = useMark(listKey, vehicle.id);
  const { id, plate, booking_code, customer } = vehicle;
  const name = text.vehicleName(vehicle);
  const isNew = mark === undefined && text.sailingVehicles.isNew;
  return {
    ticked: Boolean(mark),
    icon: mark ? 'checkbox-marked' : 'checkbox-blank-outline',
    isNew,
    title: `${plate} · ${name}`,
    detail: `${booking_code} · ${customer.full_name}`,
    spoken: [plate, name, booking_code, customer.full_name, isNew].filter(Boolean).join(', '),
    toggle: () => tick(listKey, [id], !mark),
  };
}
