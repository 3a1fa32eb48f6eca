import { useText } from '../../stores/language';
import { vehicleIcons } from '../../styles/symbols';
import { Field } from '../../components/kit/Field';
import { Segmented } from '../../components/kit/Segmented';

export function VehicleTypeField({ form }) {
  const text = useText();
  // A car and a motorcycle each have their own fields, and the other type's may be blank.
  function choose(vehicle_type) {
    if (vehicle_type !== form.values.vehicle_type) form.hideErrors();
    form.change({ vehicle_type });
  }
  return (
    <Field label={text.labels.vehicleType}>
      <Segmented
        label={text.labels.vehicleType}
        options={text.vehicleTypes}
        icons={vehicleIcons}
        value={form.values.vehicle_type}
        onChange={choose}
      />
    </Field>
  );
}
