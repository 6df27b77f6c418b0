import { useId, type ReactNode } from 'react';
import {
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
  Text as SvgText,
} from 'react-native-svg';
import { TEXT_VARIANTS } from '../theme/typography';
import {
  AXIS_Y,
  FACE_RATIO,
  getCylinderPath,
  projectPosition,
  type PlateLayout,
  type Span,
} from './barbell-geometry';
import { shadeColor } from './plate-styles';

const STEEL_SIDE = ['#69727A', '#F4F7F9', '#A4ADB4', '#4A5258', '#7B848B'];
const STEEL_FACE = ['#E9EDF0', '#727B82'];

/** Spaces `colors` evenly from top to bottom, skewed right by `skew`. */
function Gradient({ id, colors, skew }: { id: string; colors: readonly string[]; skew: number }): ReactNode {
  return (
    <Defs>
      <LinearGradient id={id} x1={0} y1={0} x2={skew} y2={1}>
        {colors.map((color, index) => (
          <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
        ))}
      </LinearGradient>
    </Defs>
  );
}

interface FaceProps {
  position: number;
  radius: number;
  colors: readonly string[];
}

export function Face({ position, radius, colors }: FaceProps): ReactNode {
  const id = useId();
  const { x, scale } = projectPosition(position);
  return (
    <G>
      <Gradient id={id} colors={colors} skew={0.5} />
      <Ellipse
        cx={x}
        cy={AXIS_Y}
        rx={radius * scale * FACE_RATIO}
        ry={radius * scale}
        fill={`url(#${id})`}
        stroke="white"
        strokeOpacity={0.28}
        strokeWidth={0.7}
      />
    </G>
  );
}

interface CylinderProps extends Span {
  radius: number;
  sideColors?: readonly string[];
  faceColors?: readonly string[];
}

export function Cylinder({
  from,
  to,
  radius,
  sideColors = STEEL_SIDE,
  faceColors = STEEL_FACE,
}: CylinderProps): ReactNode {
  const id = useId();
  return (
    <G>
      <Gradient id={id} colors={sideColors} skew={0} />
      <Path d={getCylinderPath({ from, to }, radius)} fill={`url(#${id})`} />
      <Face position={to} radius={radius} colors={faceColors} />
    </G>
  );
}

export function Plate({ plate }: { plate: PlateLayout }): ReactNode {
  const {
    from,
    to,
    weight,
    style: { color, labelColor, radius },
  } = plate;
  const getShades = (...amounts: number[]): string[] => amounts.map((amount) => shadeColor(color, amount));
  const middle = projectPosition((from + to) / 2);
  const sideWidth = projectPosition(to).x - projectPosition(from).x;
  const fontSize = Math.min(14, (1.85 * sideWidth) / String(weight).length);
  return (
    <G>
      <Cylinder
        from={from}
        to={to}
        radius={radius}
        sideColors={getShades(-0.22, 0.2, -0.06, -0.28, -0.6)}
        faceColors={getShades(0.14, -0.26)}
      />
      <Face position={to} radius={0.86 * radius} colors={getShades(-0.34, -0.15, -0.08)} />
      <Face position={to} radius={Math.max(34, 0.3 * radius)} colors={STEEL_FACE} />
      {from > 0 && fontSize >= 9 && (
        <SvgText
          x={middle.x - radius * middle.scale * FACE_RATIO}
          y={AXIS_Y + fontSize / 3}
          fontSize={fontSize}
          fontFamily={TEXT_VARIANTS.title3.style.fontFamily}
          textAnchor="middle"
          fill={labelColor}
        >
          {weight}
        </SvgText>
      )}
    </G>
  );
}

export function FloorShadows(): ReactNode {
  const id = useId();
  return (
    <G>
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0} stopColor="black" stopOpacity={0.4} />
          <Stop offset={1} stopColor="black" stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse cx={70} cy={170} rx={52} ry={9} fill={`url(#${id})`} />
      <Ellipse cx={300} cy={194} rx={80} ry={13} fill={`url(#${id})`} />
    </G>
  );
}
