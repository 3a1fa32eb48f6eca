import { useText } from '../../stores/language';
import { vehicleIcons } from '../../styles/symbols';
import { Field } from '../kit/Field';
import { Segmented } from '../kit/Segmented';

export function VehicleTypeField({ form }) {
  const text = useText();
  return (
    <Field label={text.labels.vehicleType}>
      <Segmented
        label={text.labels.vehicleType}
        options={text.vehicleTypes}
        icons={vehicleIcons}
        value={form.values.vehicle_type}
        onChange={(vehicle_type) => form.change({ vehicle_type })}
      />
    </Field>
  );
}
