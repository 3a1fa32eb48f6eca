// The library's web version measures itself and renders twice. CSS needs neither.
import { View } from 'react-native';
import { gradients } from '../../styles/theme';
import { variants } from '../../styles/variants';

function cssOf(name) {
  const { colors, locations, start = { x: 0, y: 0 }, end = { x: 0, y: 1 } } = gradients[name];
  // The angle that the gradient has on a screen twice as tall as it is wide.
  const angle = Math.PI / 2 + Math.atan2(2 * (end.y - start.y), end.x - start.x);
  const stops = colors.map((colour, at) =>
    locations ? `${colour} ${locations[at] * 100}%` : colour,
  );
  return { backgroundImage: `linear-gradient(${angle}rad, ${stops.join(', ')})` };
}

const gradientOf = variants(cssOf, Object.keys(gradients));

export const Gradient = ({ name, style, ...props }) => (
  <View style={[gradientOf(name), style]} {...props} />
);
