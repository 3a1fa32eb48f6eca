import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { radius, tones } from '../../styles/theme';
import { groundOf } from '../../styles/variants';
import { Icon } from './Icon';
import { Text } from './Text';

/** A short `label` and an `icon` in a `tone`. `ground` replaces the tone's own. */
export function Pill({ label, icon, tone = 'brand', ground = tones[tone].ground }) {
  const { ink } = tones[tone];
  return (
    <View style={[layout.tightRow, styles.pill, groundOf(ground)]}>
      {icon && <Icon name={icon} size={14} colour={ink} />}
      <Text variant="caption" colour={ink} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.pill, paddingHorizontal: 10, paddingVertical: 5, maxWidth: '100%' },
});
