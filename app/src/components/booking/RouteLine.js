import { StyleSheet, View } from 'react-native';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours, space } from '../../styles/theme';
import { IconDisc } from '../kit/Icon';
import { useTextColumn } from '../kit/measures';
import { Text } from '../kit/Text';

const Port = ({ label, name, textAlign }) => (
  <View style={[useTextColumn(92), styles.port]}>
    <Text variant="caption" colour={colours.label} style={{ textAlign }}>
      {label}
    </Text>
    <Text variant="strong" style={{ textAlign }}>
      {name}
    </Text>
  </View>
);

/** Origin on the left, destination on the right, and a ringed boat on the line between. */
export function RouteLine({ routeId, muted }) {
  const text = useText();
  const ink = muted ? colours.fieldBorder : colours.brand;
  const line = <View style={[styles.line, { backgroundColor: ink }]} />;
  return (
    <View style={[layout.row, styles.route]}>
      <Port label={text.labels.from} name={text.origin(routeId)} textAlign="left" />
      <View style={styles.crossing}>
        {line}
        <IconDisc
          name="ferry"
          size={34}
          colour={ink}
          ground={colours.card}
          style={[styles.ring, { borderColor: ink }]}
        />
        {line}
      </View>
      <Port label={text.labels.to} name={text.destination(routeId)} textAlign="right" />
    </View>
  );
}

const styles = StyleSheet.create({
  route: { flexWrap: 'wrap', gap: space.xs },
  port: { alignSelf: 'flex-start' },
  crossing: { flexGrow: 0.5, flexBasis: 48, flexDirection: 'row', alignItems: 'center' },
  line: { flex: 1, height: 2, borderRadius: 1 },
  ring: { borderWidth: 2 },
});
