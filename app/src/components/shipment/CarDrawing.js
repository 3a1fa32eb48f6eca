import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colours } from '../../styles/theme';
import { CAR_SHAPES, LONGEST, ROAD } from './carShapes';

/** A disc at each axle, as one path: a drawing costs by its number of elements. */
const discs = ({ radius, at }, r) =>
  at
    .map(
      (x) => `M${x - r} ${ROAD - radius} a${r} ${r} 0 1 0 ${2 * r} 0 a${r} ${r} 0 1 0 ${-2 * r} 0`,
    )
    .join('');

/** One car as SVG elements, for use inside a larger picture. */
export function Car({ sizeClass, paint = colours.brand }) {
  const { body, windows, lamps, trim, wheel } = CAR_SHAPES[sizeClass];
  return (
    <>
      <Path d={body} fill={paint} />
      <Path d={trim} fill="none" stroke={colours.navy} strokeOpacity={0.25} strokeWidth={4} />
      <Path d={discs(wheel, wheel.radius)} fill={colours.heading} />
      <Path d={windows + lamps + discs(wheel, wheel.radius / 2)} fill={colours.glass} />
    </>
  );
}

/** A class of car on a road as long as the longest class, so that the three can be compared. */
export const CarDrawing = memo(function CarDrawing({ sizeClass, width, paint }) {
  return (
    <Svg aria-hidden width={width} height={(width * 200) / LONGEST} viewBox={`0 0 ${LONGEST} 200`}>
      <Path d={`M0 ${ROAD} h${LONGEST} v7 H0Z`} fill={colours.muted} />
      <Car sizeClass={sizeClass} paint={paint} />
    </Svg>
  );
});
