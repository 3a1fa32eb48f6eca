import { memo, useCallback } from 'react';
import { View } from 'react-native';
import { useTickRow } from './useTickRow';
import { layout } from '../../styles/layout';
import { colours } from '../../styles/theme';
import { rowStyle } from '../../components/desk/QueueRow';
import { Icon } from '../../components/kit/Icon';
import { List } from '../../components/kit/List';
import { Pill } from '../../components/kit/Pill';
import { Hint, Text } from '../../components/kit/Text';
import { Touchable } from '../../components/kit/Touchable';

const TickRow = memo(function TickRow({ listKey, vehicle }) {
  const row = useTickRow(listKey, vehicle);
  return (
    <Touchable
      role="checkbox"
      aria-label={row.spoken}
      aria-checked={row.ticked}
      onPress={row.toggle}
      style={[rowStyle, layout.row]}
    >
      <Icon name={row.icon} size={26} colour={row.ticked ? colours.accent : colours.secondary} />
      <View style={layout.fill}>
        <Text variant="strong" numberOfLines={1}>
          {row.title}
        </Text>
        <Hint numberOfLines={1}>{row.detail}</Hint>
      </View>
      {row.isNew && <Pill label={row.isNew} tone="warning" />}
    </Touchable>
  );
});

/** The vehicles of a tick list. Its other props are a `List`'s. */
export function TickRows({ listKey, ...list }) {
  const renderItem = useCallback(
    ({ item }) => <TickRow listKey={listKey} vehicle={item} />,
    [listKey],
  );
  return <List dense renderItem={renderItem} {...list} />;
}
