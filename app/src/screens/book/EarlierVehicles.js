import { View } from 'react-native';
import { tidyPlate } from '@seberang/domain/plate';
import { answerOf } from '../../draft/vehicleEntry';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { vehicleIcons } from '../../styles/symbols';
import { Chip } from '../../components/kit/Chip';
import { Field } from '../../components/kit/Field';
import { Icon } from '../../components/kit/Icon';

const MOST_OFFERED = 3;

const editFor = ({ vehicle_type, size_class, plate, make, model, colour }) => ({
  vehicle_type,
  plate,
  make,
  model,
  colour,
  ...answerOf(size_class),
});

/** The vehicles of the latest `past` bookings that are not on an `active` one, as one-tap fills. */
export function EarlierVehicles({ past = [], active = [], plate, onPick }) {
  const text = useText();
  const all = [...active, ...past];
  const latestOfEach = past.filter(
    (booking) => all.find((other) => other.plate === booking.plate) === booking,
  );
  if (!latestOfEach.length) return null;
  return (
    <Field label={text.vehicleStep.earlier}>
      <View style={layout.wrap}>
        {latestOfEach.slice(0, MOST_OFFERED).map((vehicle) => (
          <Chip
            key={vehicle.plate}
            label={`${vehicle.model} · ${vehicle.plate}`}
            before={<Icon name={vehicleIcons[vehicle.vehicle_type]} />}
            chosen={vehicle.plate === tidyPlate(plate)}
            onPress={() => onPick(editFor(vehicle))}
          />
        ))}
      </View>
    </Field>
  );
}
