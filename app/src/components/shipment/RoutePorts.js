import { StyleSheet, View } from 'react-native';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours } from '../../styles/theme';
import { Icon } from '../kit/Icon';
import { Text } from '../kit/Text';

/** The origin above the destination. Unlike RouteLine, it leaves room for a control beside it. */
export function RoutePorts({ routeId, muted }) {
  const text = useText();
  return (
    <View style={[layout.fill, styles.ports]}>
      <View style={styles.rail}>
        <View style={[styles.dot, muted && styles.muted]} />
        <View style={[styles.link, muted && styles.muted]} />
        <Icon name="map-marker" size={16} colour={muted ? colours.fieldBorder : colours.brand} />
      </View>
      <View style={layout.fill}>
        <Text variant="strong">{text.origin(routeId)}</Text>
        <Text variant="strong">{text.destination(routeId)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ports: { flexDirection: 'row', gap: 10 },
  rail: { alignItems: 'center', paddingTop: 6, paddingBottom: 3, width: 16 },
  dot: { width: 10, height: 10, borderRadius: 5, borderWidth: 2, borderColor: colours.brand },
  link: { flex: 1, borderLeftWidth: 2, borderColor: colours.brand },
  muted: { borderColor: colours.fieldBorder },
});
