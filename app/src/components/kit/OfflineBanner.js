import { StyleSheet, View } from 'react-native';
import { useText } from '../../stores/language';
import { useOffline } from '../../stores/connection';
import { layout } from '../../styles/layout';
import { space, tones } from '../../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Shown only while offline. `message` replaces its usual words. */
export function OfflineBanner({ message }) {
  const text = useText();
  if (!useOffline()) return null;
  return (
    <View role="alert" aria-live="polite" style={[layout.tightRow, styles.banner]}>
      <Icon name="wifi-off" size={18} colour={tones.warning.ink} />
      <Text variant="label" colour={tones.warning.ink} style={layout.shrink}>
        {message ?? text.offline}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    backgroundColor: tones.warning.ground,
  },
});
