import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colours } from '../../styles/theme';
import { Car } from '../../components/vehicle/VehicleDrawing';

const DECK_CARS = [
  ['small_car', 46, colours.brand],
  ['sedan', 112, colours.ahead],
  ['big_car', 187, colours.accent],
];
const wave = (y, from) => `M${from} ${y} ${'q15 -10 30 0 t30 0 '.repeat(5)}`;

/** A car ferry with one car of each class on deck. */
export const Harbour = ({ height }) => (
  <Svg aria-hidden width="100%" height={height} viewBox="0 0 360 250">
    <Circle cx={180} cy={118} r={112} fill={colours.tintDeep} />
    <Circle cx={110} cy={70} r={26} fill={colours.brand} />
    <Rect x={272} y={72} width={16} height={26} rx={3} fill={colours.brand} />
    <Path
      d="M264 150 V100 q0 -6 6 -6 h32 q6 0 8 6 l14 50Z"
      fill={colours.card}
      stroke={colours.sea}
      strokeWidth={3}
    />
    <Path d="M273 106 h30 l4 14 h-34Z" fill={colours.sea} />
    {DECK_CARS.map(([sizeClass, x, paint]) => (
      <G key={sizeClass} transform={`translate(${x} 121.5) scale(0.15)`}>
        <Car sizeClass={sizeClass} paint={paint} />
      </G>
    ))}
    <Path d="M30 152 L14 116" stroke={colours.sea} strokeWidth={6} strokeLinecap="round" />
    <Path d="M28 150 H326 l22 -8 q-8 40 -38 60 H52 q-20 -18 -24 -52Z" fill={colours.sea} />
    <Path d="M33 172 H334 l-5 8 H36Z" fill={colours.brand} />
    <G fill="none" strokeWidth={5} strokeLinecap="round">
      <Path d={wave(212, 30)} stroke={colours.sea} />
      <Path d={wave(230, 30)} stroke={colours.sea} strokeOpacity={0.25} />
    </G>
  </Svg>
);
