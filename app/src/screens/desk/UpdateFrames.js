import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours, radius, space } from '../../styles/theme';
import { BookingFrame } from '../../components/booking/BookingFrame';
import { IconButton } from '../../components/kit/Button';
import { Placeholder } from '../../components/kit/EmptyState';
import { onDark } from '../../components/kit/Header';
import { IconDisc } from '../../components/kit/Icon';
import { LastUpdated } from '../../components/kit/LastUpdated';
import { Later } from '../../components/kit/Later';
import { useTextColumn } from '../../components/kit/measures';
import { ScrollArea } from '../../components/kit/ScrollArea';
import { Text } from '../../components/kit/Text';

/** From this width, the panel has the timeline beside the form. */
const TWO_COLUMNS_WIDTH = 1240;
const useTwoColumns = () => useWindowDimensions().width >= TWO_COLUMNS_WIDTH;

/** Staff Update as a screen of its own. */
export const PageFrame = ({ resource, footer, timeline, particulars, children }) => (
  <BookingFrame title={useText().staffUpdate.title} resource={resource} footer={footer}>
    {() => (
      <>
        {children}
        {timeline}
        <Later>{particulars}</Later>
      </>
    )}
  </BookingFrame>
);

/** Staff Update beside the queue's table. */
export function PanelFrame({ resource, footer, timeline, particulars, onClose, children }) {
  const text = useText();
  const twoColumns = useTwoColumns();
  const formColumn = useTextColumn(290);
  const recordColumn = useTextColumn(230);
  return (
    <View
      role="region"
      aria-label={text.staffUpdate.title}
      style={[styles.panel, twoColumns && styles.wide]}
    >
      <View style={[layout.row, styles.bar]}>
        <Text variant="lead" heading={2} colour={colours.onDark} style={layout.fill}>
          {text.staffUpdate.title}
        </Text>
        <IconButton icon="close" label={text.close} onPress={onClose} {...onDark} />
      </View>
      <ScrollArea>
        <LastUpdated resource={resource} />
        <View style={twoColumns ? styles.columns : styles.stack}>
          <View style={[styles.stack, twoColumns && formColumn]}>
            {children ?? <Placeholder resource={resource} />}
          </View>
          {timeline && (
            <View style={[styles.stack, twoColumns && recordColumn]}>
              {timeline}
              {particulars}
            </View>
          )}
        </View>
      </ScrollArea>
      {footer && <View style={styles.bar}>{footer}</View>}
    </View>
  );
}

/** Holds the panel's place, so that the table does not shift when a booking opens. */
export const EmptyPanel = () => (
  <View style={[styles.panel, useTwoColumns() && styles.wide, layout.centre, styles.empty]}>
    <IconDisc name="qrcode-scan" size={64} />
    <Text colour={colours.label} style={layout.centreText}>
      {useText().queue.noneOpen}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  panel: {
    width: '38%',
    maxWidth: 440,
    marginRight: space.gutter,
    marginBottom: space.s,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colours.navy,
  },
  wide: { width: '48%', maxWidth: 860 },
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.m },
  stack: { gap: space.m },
  bar: { paddingHorizontal: space.gutter, paddingVertical: space.s },
  empty: { gap: space.m, padding: 32, backgroundColor: colours.track },
});
