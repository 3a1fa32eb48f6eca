import { StyleSheet, View } from 'react-native';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { vehicleIcons } from '../../styles/symbols';
import { colours, space } from '../../styles/theme';
import { ExpectedSailing } from '../../components/dropoff/ExpectedSailing';
import { Ticket } from '../../components/booking/Ticket';
import { TextButton } from '../../components/kit/Button';
import { Pill } from '../../components/kit/Pill';
import { Rows } from '../../components/kit/Rows';
import { Hint, Text } from '../../components/kit/Text';
import { BringLink } from '../../components/operator/BringList';
import { VehicleRows } from '../../components/vehicle/VehicleRows';
import { RoutePorts } from './RoutePorts';

function SectionTitle({ title, spoken, locked, onEdit }) {
  const text = useText();
  return (
    <View style={[layout.spread, styles.title]}>
      <Text variant="lead" heading={3}>
        {title}
      </Text>
      <TextButton
        icon="pencil"
        label={text.review.edit}
        spoken={spoken}
        disabled={locked}
        onPress={onEdit}
      />
    </View>
  );
}

/**
 * Every entry of the draft as it will be booked. `onEdit` is given the step to go back to. The fare
 * is not here but beside Confirm, where it cannot scroll out of view.
 */
export function ReviewTicket({ fields, locked, sailing, operator, onEdit }) {
  const text = useText();
  return (
    <Ticket
      band={
        <View style={layout.spread}>
          <Text variant="lead" heading={2} colour={colours.onDark}>
            {text.review.heading}
          </Text>
          <Pill
            label={text.vehicleTypes[fields.vehicle_type]}
            icon={vehicleIcons[fields.vehicle_type]}
            ground={colours.card}
          />
        </View>
      }
    >
      <SectionTitle
        title={text.labels.route}
        spoken={text.review.editRoute}
        locked={locked}
        onEdit={() => onEdit('Route')}
      />
      <View style={layout.row}>
        <RoutePorts routeId={fields.route_id} />
      </View>
      <Rows rows={[[text.labels.dropoff, fields.dropoff_date && text.date(fields.dropoff_date)]]} />
      <ExpectedSailing sailing={sailing} />
      <SectionTitle
        title={text.labels.vehicle}
        spoken={text.review.editVehicle}
        locked={locked}
        onEdit={() => onEdit('Vehicle')}
      />
      <VehicleRows vehicle={fields} />
      <Hint>{text.review.payLater}</Hint>
      <BringLink operator={operator} />
    </Ticket>
  );
}

// The edit link's touch target is taller than the line that it stands on.
const styles = StyleSheet.create({ title: { marginVertical: -space.s } });
