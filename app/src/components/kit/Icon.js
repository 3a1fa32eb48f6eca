import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { colours } from '../../styles/theme';
import { Glyph } from './Glyph';

/** Decoration only: the control or text beside it carries the meaning. */
export const Icon = ({ name, size = 20, colour = colours.brand }) => (
  <Glyph name={name} size={size} color={colour} aria-hidden />
);

export function IconDisc({ name, size = 40, colour, ground = colours.tint, tile, style }) {
  const shape = { width: size, height: size, borderRadius: size * (tile ? 0.3 : 0.5) };
  return (
    <View style={[layout.centre, shape, { backgroundColor: ground }, style]}>
      <Icon name={name} size={Math.round(size * 0.55)} colour={colour} />
    </View>
  );
}
