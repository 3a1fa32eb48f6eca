import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { colours } from '../../styles/theme';
import { groundOf, variants } from '../../styles/variants';
import { Glyph } from './Glyph';

const shape = (roundness) =>
  variants(
    (size) => ({ width: size, height: size, borderRadius: size * roundness }),
    [32, 40, 44, 72],
  );
const discOf = shape(0.5);
const tileOf = shape(0.3);

/** A Material Design icon by `name`. Decoration only: what stands beside it carries the meaning. */
export const Icon = ({ name, size = 20, colour = colours.brand }) => (
  <Glyph name={name} size={size} color={colour} aria-hidden />
);

/** An icon on a disc of `size` and `ground`, or on a rounded square if `tile`. */
export function IconDisc({ name, size = 40, colour, ground = colours.tint, tile, style }) {
  return (
    <View style={[layout.centre, (tile ? tileOf : discOf)(size), groundOf(ground), style]}>
      <Icon name={name} size={Math.round(size * 0.55)} colour={colour} />
    </View>
  );
}
