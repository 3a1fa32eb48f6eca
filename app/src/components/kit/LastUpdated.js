import { StyleSheet, View } from 'react-native';
import { useText } from '../../stores/language';
import { useOffline } from '../../stores/connection';
import { layout } from '../../styles/layout';
import { radius, space, tones } from '../../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Says how old the copy of a `resource` is, whenever it could not be refreshed. */
export function LastUpdated({ resource }) {
  const text = useText();
  const offline = useOffline();
  if (!resource.staleSince) return null;
  const { ink } = tones.neutral;
  return (
    <View style={[layout.tightRow, styles.line]}>
      <Icon name="history" size={16} colour={ink} />
      <Text variant="caption" colour={ink} style={layout.fill}>
        {(offline ? text.lastUpdated : text.failure.stale)(resource.staleSince)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.field,
    backgroundColor: tones.neutral.ground,
  },
});
