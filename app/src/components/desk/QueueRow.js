import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { statusLooks } from '../../styles/symbols';
import { colours, space, tones } from '../../styles/theme';
import { variants } from '../../styles/variants';
import { Icon } from '../kit/Icon';
import { useTextColumn } from '../kit/measures';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';

const shareOf = variants((flex) => ({ flex }));

const Line = (props) => (
  <Text variant="small" colour={colours.label} numberOfLines={1} {...props} />
);

function Status({ status }) {
  const text = useText();
  const { icon, tone } = statusLooks[status];
  return (
    <View style={[layout.tightRow, layout.shrink]}>
      <Icon name={icon} size={14} colour={tones[tone].ink} />
      <Line variant="caption" colour={tones[tone].ink} numberOfLines={2} style={layout.shrink}>
        {text.statuses[status]}
      </Line>
    </View>
  );
}

function RowButton({ booking, open, onOpen, style, children }) {
  const text = useText();
  const spoken = [
    booking.plate,
    text.vehicleName(booking),
    booking.customer?.full_name,
    text.statuses[booking.status],
    `${text.labels.bookingId} ${booking.booking_code}`,
  ];
  return (
    <Touchable
      testID="queue-row"
      aria-label={spoken.filter(Boolean).join(', ')}
      aria-current={open || undefined}
      onPress={() => onOpen(booking)}
      style={[rowStyle, style, open && styles.open]}
    >
      {children}
    </Touchable>
  );
}

/** A booking in two lines, for a phone. */
export const QueueRow = memo(function QueueRow({ booking, onOpen }) {
  const text = useText();
  const rest = useTextColumn(60);
  return (
    <RowButton booking={booking} onOpen={onOpen}>
      <View style={styles.line}>
        <Text variant="strong">{booking.plate}</Text>
        <Line style={rest}>{text.vehicleName(booking)}</Line>
        <Status status={booking.status} />
      </View>
      <View style={styles.line}>
        <Line style={rest}>{booking.customer?.full_name}</Line>
        <Line>{booking.booking_code}</Line>
      </View>
    </RowButton>
  );
});

/** Each column's title, share of the width, and cell. The last two need a `roomy` table. */
function columnsOf(text, roomy) {
  const { labels, queue } = text;
  const columns = [
    [labels.plate, 12, ({ plate }) => <Text variant="label">{plate}</Text>],
    [labels.vehicle, 11, (booking) => <Line>{text.vehicleName(booking)}</Line>],
    [queue.customer, roomy ? 16 : 11, ({ customer }) => <Line>{customer?.full_name}</Line>],
    [labels.bookingId, 15, ({ booking_code }) => <Line>{booking_code}</Line>],
    [queue.state, 12, ({ status }) => <Status status={status} />],
    [labels.route, 9, ({ route_id }) => <Line>{route_id}</Line>],
    [labels.dropoff, 7, ({ dropoff_date }) => <Line>{text.shortDate(dropoff_date)}</Line>],
  ];
  return roomy ? columns : columns.slice(0, -2);
}

export function TableHead({ roomy }) {
  return (
    <View style={[styles.cells, styles.head]}>
      {columnsOf(useText(), roomy).map(([title, flex]) => (
        <Line key={title} variant="caption" style={shareOf(flex)}>
          {title}
        </Line>
      ))}
    </View>
  );
}

/** The same in one line of a table. */
export const TableRow = memo(function TableRow({ roomy, ...props }) {
  return (
    <RowButton {...props} style={styles.cells}>
      {columnsOf(useText(), roomy).map(([title, flex, cell]) => (
        <View key={title} style={shareOf(flex)}>
          {cell(props.booking)}
        </View>
      ))}
    </RowButton>
  );
});

export const { rowStyle } = StyleSheet.create({
  rowStyle: {
    paddingHorizontal: space.m,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
});

const styles = StyleSheet.create({
  open: { backgroundColor: colours.tint },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
  cells: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingVertical: 2 },
  head: { marginHorizontal: space.gutter, paddingHorizontal: space.m },
});
