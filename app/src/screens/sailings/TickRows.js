import { memo } from 'react';
import { View } from 'react-native';
import { useText } from '../../stores/language';
import { tick, useMark } from '../../stores/ticks';
import { layout } from '../../styles/layout';
import { colours } from '../../styles/theme';
import { rowStyle } from '../../components/desk/QueueRow';
import { Icon } from '../../components/kit/Icon';
import { List } from '../../components/kit/List';
import { Pill } from '../../components/kit/Pill';
import { Hint, Text } from '../../components/kit/Text';
import { Touchable } from '../../components/kit/Touchable';

const TickRow = memo(function TickRow({ listKey, vehicle }) {
  const text = useText();
  const { id, plate, booking_code, customer } = vehicle;
  const ticked = useMark(listKey, id);
  const name = text.vehicleName(vehicle);
  const newcomer = ticked === undefined && text.sailingVehicles.isNew;
  return (
    <Touchable
      role="checkbox"
      aria-label={[plate, name, booking_code, customer.full_name, newcomer]
        .filter(Boolean)
        .join(', ')}
      aria-checked={Boolean(ticked)}
      onPress={() => tick(listKey, [id], !ticked)}
      style={[rowStyle, layout.row]}
    >
      <Icon
        name={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
        colour={ticked ? colours.accent : colours.secondary}
      />
      <View style={layout.fill}>
        <Text variant="strong" numberOfLines={1}>
          {`${plate} · ${name}`}
        </Text>
        <Hint numberOfLines={1}>{`${booking_code} · ${customer.full_name}`}</Hint>
      </View>
      {newcomer && <Pill label={newcomer} tone="warning" />}
    </Touchable>
  );
});

/** The vehicles of a tick list. Its other props are a `List`'s. */
export function TickRows({ listKey, ...list }) {
  const renderItem = ({ item }) => <TickRow listKey={listKey} vehicle={item} />;
  return <List dense renderItem={renderItem} {...list} />;
}
