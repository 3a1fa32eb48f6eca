import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { colours, tones } from '../../styles/theme';
import { Icon, IconDisc } from './Icon';
import { Hint, Text } from './Text';
import { Touchable } from './Touchable';

/** A row that leads somewhere: an `icon` in a `tone`, a `label` and an optional `detail`. */
export const MenuRow = ({ icon, label, detail, tone = 'brand', onPress }) => (
  <Touchable
    aria-label={detail ? `${label}, ${detail}` : label}
    onPress={onPress}
    style={layout.row}
  >
    <IconDisc name={icon} colour={tones[tone].ink} ground={tones[tone].ground} />
    <View style={layout.fill}>
      <Text variant="strong">{label}</Text>
      {detail && <Hint>{detail}</Hint>}
    </View>
    <Icon name="chevron-right" size={24} colour={colours.secondary} />
  </Touchable>
);
