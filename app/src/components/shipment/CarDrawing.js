import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colours } from '../../styles/theme';
import { CAR_SHAPES, ROAD } from './carShapes';

const LONGEST = CAR_SHAPES.big_car.length;

/** One car as SVG elements, for use inside a larger picture. */
export function Car({ sizeClass, paint = colours.brand, transform }) {
  const { body, windows, doors, headlamp, tailLamp, wheel } = CAR_SHAPES[sizeClass];
  const axle = ROAD - wheel.radius;
  return (
    <G transform={transform}>
      <Path d={body} fill={paint} />
      <Path d={windows} fill={colours.glass} />
      <Path
        d={doors}
        fill="none"
        stroke={colours.navy}
        strokeOpacity={0.25}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path d={headlamp} fill={colours.tint} />
      <Path d={tailLamp} fill={colours.navy} fillOpacity={0.35} />
      {wheel.at.map((x) => (
        <G key={x}>
          <Circle cx={x} cy={axle} r={wheel.radius} fill={colours.heading} />
          <Circle cx={x} cy={axle} r={wheel.radius * 0.5} fill={colours.muted} />
        </G>
      ))}
    </G>
  );
}

/** A class of car on a road as long as the longest class, so that the three can be compared. */
export const CarDrawing = ({ sizeClass, width, paint }) => (
  <Svg aria-hidden width={width} height={(width * 200) / LONGEST} viewBox={`0 0 ${LONGEST} 200`}>
    <Rect y={ROAD} width={LONGEST} height={7} rx={3.5} fill={colours.muted} />
    <Car sizeClass={sizeClass} paint={paint} />
  </Svg>
);
