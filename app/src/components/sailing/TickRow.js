import { memo } from 'react';
import { View } from 'react-native';
import { useText } from '../../stores/language';
import { tick, useMark } from '../../stores/ticks';
import { layout } from '../../styles/layout';
import { colours } from '../../styles/theme';
import { rowStyle } from '../desk/QueueRow';
import { Icon } from '../kit/Icon';
import { Pill } from '../kit/Pill';
import { Hint, Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';

export const TickRow = memo(function TickRow({ listKey, vehicle }) {
  const text = useText();
  const mark = useMark(listKey, vehicle.id);
  const { plate, booking_code, customer } = vehicle;
  const name = text.vehicleName(vehicle);
  const isNew = mark === undefined && text.cargo.isNew;
  return (
    <Touchable
      role="checkbox"
      aria-label={[plate, name, customer.full_name, isNew].filter(Boolean).join(', ')}
      aria-checked={Boolean(mark)}
      onPress={() => tick(listKey, [vehicle.id], !mark)}
      style={[rowStyle, layout.row]}
    >
      <Icon
        name={mark ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
        colour={mark ? colours.accent : colours.secondary}
      />
      <View style={layout.fill}>
        <Text variant="strong" numberOfLines={1}>
          {`${plate} · ${name}`}
        </Text>
        <Hint numberOfLines={1}>{`${booking_code} · ${customer.full_name}`}</Hint>
      </View>
      {isNew && <Pill label={isNew} tone="warning" />}
    </Touchable>
  );
});
