import { useText } from '../../stores/language';
import { Rows } from '../kit/Rows';

/** What a draft or a booking says of its vehicle, under any rows given `before`. */
export function VehicleRows({ vehicle, before = [] }) {
  const text = useText();
  return (
    <Rows
      rows={[
        ...before,
        [text.vehicleTypes[vehicle.vehicle_type], text.vehicleName(vehicle)],
        [text.labels.sizeClass, text.sizeClasses[vehicle.size_class]],
        [text.labels.plate, vehicle.plate],
        [text.labels.colour, text.colour(vehicle.colour)],
        [text.labels.note, vehicle.note],
      ]}
    />
  );
}
