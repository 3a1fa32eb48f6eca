import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../stores/language';
import { colours, space } from '../../styles/theme';
import { groundOf } from '../../styles/variants';
import { IconDisc } from '../kit/Icon';
import { useTextColumn } from '../kit/measures';
import { Text } from '../kit/Text';

const PORT_WIDTH = 92;
const CROSSING_WIDTH = 56;

const Port = ({ label, name, align, ...props }) => (
  <View style={useTextColumn(PORT_WIDTH)} {...props}>
    <Text variant="caption" colour={colours.label} style={align}>
      {label}
    </Text>
    <Text variant="strong" style={align}>
      {name}
    </Text>
  </View>
);

/**
 * Origin on the left, destination on the right, and a ringed boat on the line between. With large
 * text the destination wraps, and then stands under the origin.
 */
export function RouteLine({ routeId, muted }) {
  const text = useText();
  const [wrapped, setWrapped] = useState(false);
  const ink = muted ? colours.fieldBorder : colours.brand;
  return (
    <View style={styles.route}>
      <View style={[useTextColumn(PORT_WIDTH + CROSSING_WIDTH), styles.departure]}>
        <Port label={text.labels.from} name={text.origin(routeId)} />
        {!wrapped && (
          <View style={styles.crossing}>
            <View style={[styles.line, groundOf(ink)]} />
            <IconDisc
              name="ferry"
              size={32}
              colour={ink}
              ground={colours.card}
              style={[styles.ring, { borderColor: ink }]}
            />
          </View>
        )}
      </View>
      <Port
        label={text.labels.to}
        name={text.destination(routeId)}
        align={!wrapped && styles.right}
        onLayout={({ nativeEvent }) => setWrapped(nativeEvent.layout.y > 0)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  route: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.s },
  departure: { flexDirection: 'row' },
  right: { textAlign: 'right' },
  crossing: { width: CROSSING_WIDTH, alignItems: 'center', justifyContent: 'center' },
  line: { position: 'absolute', width: CROSSING_WIDTH - space.s, height: 2, borderRadius: 1 },
  ring: { borderWidth: 2 },
});
