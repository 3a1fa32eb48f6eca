import { StyleSheet, View } from 'react-native';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours, radius, space } from '../../styles/theme';
import { BookingFrame } from '../../components/booking/BookingFrame';
import { IconButton } from '../../components/kit/Button';
import { Placeholder } from '../../components/kit/EmptyState';
import { onDark } from '../../components/kit/Header';
import { IconDisc } from '../../components/kit/Icon';
import { LastUpdated } from '../../components/kit/LastUpdated';
import { ScrollArea } from '../../components/kit/ScrollArea';
import { Text } from '../../components/kit/Text';

/** Staff Update as a screen of its own. */
export const PageFrame = ({ resource, footer, children }) => (
  <BookingFrame title={useText().staffUpdate.title} resource={resource} footer={footer}>
    {() => children}
  </BookingFrame>
);

/** Staff Update beside the queue's table. */
export function PanelFrame({ resource, footer, onClose, children }) {
  const text = useText();
  return (
    <View role="region" aria-label={text.staffUpdate.title} style={styles.panel}>
      <View style={[layout.row, styles.bar]}>
        <Text variant="lead" heading={2} colour={colours.onDark} style={layout.fill}>
          {text.staffUpdate.title}
        </Text>
        <IconButton icon="close" label={text.close} onPress={onClose} {...onDark} />
      </View>
      <ScrollArea>
        <LastUpdated resource={resource} />
        {children ?? <Placeholder resource={resource} />}
      </ScrollArea>
      {footer && <View style={styles.bar}>{footer}</View>}
    </View>
  );
}

/** Holds the panel's place, so that the table does not shift when a booking opens. */
export const EmptyPanel = () => (
  <View style={[styles.panel, layout.centre, styles.empty]}>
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
  bar: { paddingHorizontal: space.gutter, paddingVertical: space.s },
  empty: { gap: space.m, padding: 32, backgroundColor: colours.track },
});
