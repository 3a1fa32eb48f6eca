import { StyleSheet, View } from 'react-native';
import { useText } from '../../stores/language';
import { useNoNetwork, useOffline } from '../../stores/connection';
import { layout } from '../../styles/layout';
import { space, tones } from '../../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Shown while the server is out of reach. `message` replaces its words for a phone with no network. */
export function OfflineBanner({ message }) {
  const text = useText();
  const noNetwork = useNoNetwork();
  if (!useOffline()) return null;
  return (
    <View role="alert" aria-live="polite" style={[layout.tightRow, styles.banner]}>
      <Icon name={noNetwork ? 'wifi-off' : 'alert'} size={18} colour={tones.warning.ink} />
      <Text variant="label" colour={tones.warning.ink} style={layout.shrink}>
        {noNetwork ? (message ?? text.offline) : text.outOfReach}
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
