import { StyleSheet, View } from 'react-native';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours } from '../../styles/theme';
import { Text } from '../../components/kit/Text';

/** "Origin → destination", which wraps at the arrow. Unlike RouteLine, it leaves room for a control. */
export function RoutePorts({ routeId }) {
  const text = useText();
  return (
    <View style={[layout.fill, styles.ports]}>
      <Text variant="strong" style={layout.shrink}>
        {text.origin(routeId)}
      </Text>
      <View style={styles.destination}>
        <Text variant="strong" colour={colours.accent}>
          {text.routeStep.arrow}
        </Text>
        <Text variant="strong" style={layout.shrink}>
          {text.destination(routeId)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ports: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 5, rowGap: 2 },
  // A long name wraps beside the arrow, which keeps the two ports apart in large text.
  destination: { flexDirection: 'row', flexShrink: 1, gap: 5 },
});
