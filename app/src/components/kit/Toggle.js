import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { colours } from '../../styles/theme';
import { Icon } from './Icon';
import { Hint, Text } from './Text';
import { Touchable } from './Touchable';

/** A switch with its `label` and an optional `hint`. The whole row turns it on or off. */
export const Toggle = ({ label, hint, value, onChange }) => (
  <Touchable
    role="checkbox"
    aria-label={label}
    aria-checked={value}
    accessibilityHint={hint}
    onPress={() => onChange(!value)}
    style={layout.row}
  >
    <View style={layout.fill}>
      <Text variant="strong">{label}</Text>
      {hint && <Hint>{hint}</Hint>}
    </View>
    <Icon
      name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
      size={44}
      colour={value ? colours.accent : colours.secondary}
    />
  </Touchable>
);
