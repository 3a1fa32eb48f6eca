import Svg, { Path } from 'react-native-svg';
import { colours } from '../../styles/theme';
import { BIKE_SHAPES, CAR_SHAPES, LONGEST, ROAD } from './shapes';

const USUAL_BODY = { small_car: 'hatchback', sedan: 'saloon', big_car: 'suv' };

// Motorcycles have a scale of their own, or they would be too small to tell apart.
const CAR_VIEW = `0 0 ${LONGEST} 200`;
const BIKE_VIEW = '-58 58 336 140';

/** A disc at each axle, as one path: a drawing costs by its number of elements. */
const discs = ({ radius, at }, r) =>
  at
    .map(
      (x) => `M${x - r} ${ROAD - radius} a${r} ${r} 0 1 0 ${2 * r} 0 a${r} ${r} 0 1 0 ${-2 * r} 0`,
    )
    .join('');

/** One car as SVG elements, for use inside a larger picture. */
export function Car({ sizeClass, body: shape, paint = colours.brand }) {
  const { body, windows, lamps, trim, wheel } =
    CAR_SHAPES[shape] ?? CAR_SHAPES[USUAL_BODY[sizeClass]];
  return (
    <>
      <Path d={body} fill={paint} />
      <Path d={trim} fill="none" stroke={colours.navy} strokeOpacity={0.25} strokeWidth={4} />
      <Path d={discs(wheel, wheel.radius)} fill={colours.heading} />
      <Path d={windows + lamps + discs(wheel, wheel.radius / 2)} fill={colours.glass} />
    </>
  );
}

function Bike({ sizeClass, paint = colours.brand }) {
  const { body, parts, frame, glass, wheel } = BIKE_SHAPES[sizeClass];
  const tyre = wheel.radius / 4;
  return (
    <>
      <Path
        d={discs(wheel, wheel.radius - tyre / 2)}
        fill={colours.glass}
        stroke={colours.heading}
        strokeWidth={tyre}
      />
      <Path d={frame} fill="none" stroke={colours.ahead} strokeWidth={7} strokeLinecap="round" />
      <Path d={body} fill={paint} />
      <Path d={parts} fill={colours.heading} />
      <Path d={glass} fill={colours.muted} />
    </>
  );
}

/** A class of vehicle, or one `body` of it, to the same scale as the others of its type. */
export function VehicleDrawing({ width, ...vehicle }) {
  const isBike = vehicle.sizeClass in BIKE_SHAPES;
  const road = isBike ? `M-58 ${ROAD} h336 v5 h-336Z` : `M0 ${ROAD} h${LONGEST} v7 H0Z`;
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * 200) / LONGEST}
      viewBox={isBike ? BIKE_VIEW : CAR_VIEW}
    >
      <Path d={road} fill={colours.muted} />
      {isBike ? <Bike {...vehicle} /> : <Car {...vehicle} />}
    </Svg>
  );
}
