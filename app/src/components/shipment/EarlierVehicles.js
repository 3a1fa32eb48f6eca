import { View } from 'react-native';
import { tidyPlate } from '@seberang/domain/plate';
import { useText } from '../../stores/language';
import { fillFromEarlier } from '../../stores/draft';
import { layout } from '../../styles/layout';
import { vehicleIcons } from '../../styles/symbols';
import { Chip } from '../kit/Chip';
import { Field } from '../kit/Field';
import { Icon } from '../kit/Icon';

const MOST_OFFERED = 3;

/** The vehicles of the latest `bookings`, as one-tap fills. */
export function EarlierVehicles({ bookings = [], plate }) {
  const text = useText();
  const latestOfEach = bookings.filter(
    (booking, index) => bookings.findIndex((other) => other.plate === booking.plate) === index,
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
            onPress={() => fillFromEarlier(vehicle)}
          />
        ))}
      </View>
    </Field>
  );
}
