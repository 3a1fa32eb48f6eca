import { StyleSheet, View } from 'react-native';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours } from '../../styles/theme';
import { Icon } from '../../components/kit/Icon';
import { Text } from '../../components/kit/Text';

// A row to each port keeps its mark beside the first line of a name that wraps.
const Port = ({ name, children }) => (
  <View style={styles.port}>
    <View style={styles.rail}>{children}</View>
    <Text variant="strong" style={layout.fill}>
      {name}
    </Text>
  </View>
);

/** The origin above the destination. Unlike RouteLine, it leaves room for a control beside it. */
export function RoutePorts({ routeId, muted }) {
  const text = useText();
  return (
    <View style={layout.fill}>
      <Port name={text.origin(routeId)}>
        <View style={[styles.dot, muted && styles.muted]} />
        <View style={[styles.link, muted && styles.muted]} />
      </Port>
      <Port name={text.destination(routeId)}>
        <Icon name="map-marker" size={16} colour={muted ? colours.fieldBorder : colours.brand} />
      </Port>
    </View>
  );
}

const styles = StyleSheet.create({
  port: { flexDirection: 'row', gap: 10 },
  rail: { alignItems: 'center', paddingTop: 3, width: 16 },
  dot: {
    marginTop: 3,
    width: 10,
    height: 10,
    borderRadius: 5,
    borderWidth: 2,
    borderColor: colours.brand,
  },
  link: { flex: 1, marginBottom: -4, borderLeftWidth: 2, borderColor: colours.brand },
  muted: { borderColor: colours.fieldBorder },
});
