import { StyleSheet, View } from 'react-native';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { Text } from '../../components/kit/Text';

/** "Origin → destination", which wraps at the arrow. Unlike RouteLine, it leaves room for a control. */
export function RoutePorts({ routeId }) {
  const text = useText();
  return (
    <View style={[layout.fill, styles.ports]}>
      <Text variant="strong" style={layout.shrink}>
        {text.origin(routeId)}
      </Text>
      <Text variant="strong" style={layout.shrink}>
        {text.routeStep.towards(text.destination(routeId))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ports: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 5 },
});
