import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../stores/language';
import { tick, useMark } from '../../stores/ticks';
import { layout } from '../../styles/layout';
import { statusLooks } from '../../styles/symbols';
import { colours, space, tones } from '../../styles/theme';
import { rowStyle } from '../../components/desk/QueueRow';
import { Icon } from '../../components/kit/Icon';
import { useTextColumn } from '../../components/kit/measures';
import { Hint, Text } from '../../components/kit/Text';
import { Touchable } from '../../components/kit/Touchable';

/**
 * A vehicle in two lines, which wrap with large text. A `remark` leads the second. A customer's long
 * name is cut short, so that it does not cost a small phone a row.
 */
function Particulars({ vehicle, remark }) {
  const text = useText();
  const rest = useTextColumn(90);
  return (
    <View style={layout.fill}>
      <Text variant="strong" numberOfLines={2}>
        {`${vehicle.plate} · ${text.vehicleName(vehicle)}`}
      </Text>
      <View style={styles.details}>
        {remark && (
          <Text variant="label" colour={tones.warning.ink}>
            {remark}
          </Text>
        )}
        <Hint>{vehicle.booking_code}</Hint>
        <Hint numberOfLines={1} style={rest}>
          {vehicle.customer.full_name}
        </Hint>
      </View>
    </View>
  );
}

/** A vehicle that can be ticked. An `unexpected` one is waiting for another ship, or for none. */
export const TickRow = memo(function TickRow({ listKey, vehicle, unexpected }) {
  const text = useText();
  const words = text.sailingVehicles;
  const { id, plate, booking_code, customer } = vehicle;
  const ticked = useMark(listKey, id);
  const remark = ticked === undefined ? words.isNew : unexpected && words.unexpected;
  const spoken = [plate, text.vehicleName(vehicle), booking_code, customer.full_name, remark];
  return (
    <Touchable
      role="checkbox"
      aria-label={spoken.filter(Boolean).join(', ')}
      aria-checked={Boolean(ticked)}
      onPress={() => tick(listKey, [id], !ticked)}
      style={[rowStyle, layout.row]}
    >
      <Icon
        name={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
        colour={ticked ? colours.accent : colours.secondary}
      />
      <Particulars vehicle={vehicle} remark={remark} />
    </Touchable>
  );
});

/** A vehicle that is on the ship or expected for it, but that this move cannot take. */
export const FixedRow = memo(function FixedRow({ vehicle }) {
  const words = useText().sailingVehicles;
  const { status } = vehicle;
  const icon = status === 'confirmed' ? 'clock-outline' : statusLooks[status].icon;
  return (
    <View accessible style={[rowStyle, layout.row]}>
      <Icon name={icon} size={26} colour={colours.secondary} />
      <Particulars vehicle={vehicle} remark={words.whereabouts(status)} />
    </View>
  );
});

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
});
