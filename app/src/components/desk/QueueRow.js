import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { statusLooks } from '../../styles/symbols';
import { colours, space, tones } from '../../styles/theme';
import { Icon } from '../kit/Icon';
import { useTextColumn, useTextColumns } from '../kit/measures';
import { Text } from '../kit/Text';
import { BookingButton } from '../booking/BookingButton';

const Line = (props) => (
  <Text variant="small" colour={colours.label} numberOfLines={2} {...props} />
);

function Status({ status, style }) {
  const text = useText();
  const { icon, tone } = statusLooks[status];
  return (
    <View style={[layout.tightRow, layout.shrink, style]}>
      <Icon name={icon} size={14} colour={tones[tone].ink} />
      <Line variant="caption" colour={tones[tone].ink} style={layout.shrink}>
        {text.statuses[status]}
      </Line>
    </View>
  );
}

/** `spoken` is the row's words in the order shown, so that voice control finds it by them. */
function RowButton({ spoken, open, style, ...props }) {
  return (
    <BookingButton
      testID="queue-row"
      aria-label={spoken.filter(Boolean).join(', ')}
      aria-current={open || undefined}
      style={[rowStyle, style, open && styles.open]}
      {...props}
    />
  );
}

/** A booking in two lines, for a phone. */
export const QueueRow = memo(function QueueRow({ booking, onDown, onOpen }) {
  const text = useText();
  const rest = useTextColumn(90);
  const { plate, status, customer, booking_code } = booking;
  const name = text.vehicleName(booking);
  const spoken = [plate, name, text.statuses[status], customer?.full_name, booking_code];
  return (
    <RowButton booking={booking} spoken={spoken} onDown={onDown} onOpen={onOpen}>
      <View style={styles.line}>
        <Text variant="strong">{plate}</Text>
        <Line style={rest}>{name}</Line>
        <Status status={status} />
      </View>
      <View style={styles.line}>
        <Line style={rest}>{customer?.full_name}</Line>
        <Line>{booking_code}</Line>
      </View>
    </RowButton>
  );
});

const PlainCell = ({ words, style }) => <Line style={style}>{words}</Line>;
const PlateCell = ({ words, style }) => (
  <Text variant="label" style={style}>
    {words}
  </Text>
);
const StatusCell = ({ booking, style }) => <Status status={booking.status} style={style} />;

/** Each column's title, least width, words and cell. The last two need a `roomy` table. */
function columnsOf(text, roomy) {
  const { labels, queue } = text;
  const columns = [
    [labels.plate, 72, ({ plate }) => plate, PlateCell],
    [labels.vehicle, roomy ? 86 : 74, text.vehicleName],
    [queue.customer, roomy ? 106 : 84, ({ customer }) => customer?.full_name],
    [labels.bookingId, 100, ({ booking_code }) => booking_code],
    [labels.status, 92, ({ status }) => text.statuses[status], StatusCell],
    [labels.route, 64, ({ route_id }) => route_id],
    [labels.dropoff, 52, ({ dropoff_date }) => text.shortDate(dropoff_date)],
  ];
  return roomy ? columns : columns.slice(0, -2);
}

export function TableHead({ roomy }) {
  const column = useTextColumns();
  return (
    <View style={[styles.cells, styles.head]}>
      {columnsOf(useText(), roomy).map(([title, width]) => (
        <Line key={title} variant="caption" style={[styles.cell, column(width)]}>
          {title}
        </Line>
      ))}
    </View>
  );
}

/** The same in one line of a table. With large text it wraps, where it would otherwise cut its words. */
export const TableRow = memo(function TableRow({ roomy, ...props }) {
  const columns = columnsOf(useText(), roomy);
  const column = useTextColumns();
  const spoken = columns.map(([, , wordsOf]) => wordsOf(props.booking));
  return (
    <RowButton {...props} spoken={spoken} style={styles.cells}>
      {columns.map(([title, width, , Cell = PlainCell], index) => (
        <Cell
          key={title}
          booking={props.booking}
          words={spoken[index]}
          style={[styles.cell, column(width)]}
        />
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
  cell: { minWidth: 0 },
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: space.s,
    paddingVertical: 2,
  },
  head: { marginHorizontal: space.gutter, paddingHorizontal: space.m },
});
