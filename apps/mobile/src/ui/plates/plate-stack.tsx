import { getLoadedBar, isPlateLoaded, sum, type LoadContext, type WeightUnit } from '@tracker/core';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Icon } from '../icon';
import { useColors } from '../theme/theme';
import { getPlateStyle, MAX_PLATE_RADIUS, sortHeaviestFirst } from './plate-styles';

const VIEW_WIDTH = 46;
const VIEW_HEIGHT = 28;
const SLEEVE_START = 11;
const SLEEVE_LENGTH = 33;

interface PlateStackProps {
  plates: readonly number[];
  unit: WeightUnit;
  width?: number;
}

/** One sleeve seen from the side, heaviest plate innermost. */
export function PlateStack({ plates, unit, width = VIEW_WIDTH }: PlateStackProps): ReactNode {
  const { borderStrong } = useColors();
  const plateStyles = sortHeaviestFirst(plates).map((weight) => getPlateStyle(weight, unit));
  const thicknesses = plateStyles.map((style) => style.thickness);
  const scale = Math.min(0.1, SLEEVE_LENGTH / sum(thicknesses));
  return (
    <Svg
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 ${-VIEW_HEIGHT / 2} ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      <Rect y={-1.5} width={VIEW_WIDTH} height={3} rx={1.5} fill={borderStrong} />
      <Rect x={7} y={-4.5} width={3} height={9} rx={1} fill={borderStrong} />
      {plateStyles.map(({ color, radius, thickness }, index) => {
        const height = ((VIEW_HEIGHT - 1) * radius) / MAX_PLATE_RADIUS;
        const x = SLEEVE_START + scale * sum(thicknesses.slice(0, index));
        return (
          <Rect
            key={index}
            x={x}
            y={-height / 2}
            width={0.86 * scale * thickness}
            height={height}
            rx={1.5}
            fill={color}
            stroke={borderStrong}
            strokeWidth={radius < 120 ? 0.6 : 0}
          />
        );
      })}
    </Svg>
  );
}

interface LoadGlyphProps {
  kg: number;
  context: LoadContext;
  width?: number;
}

/** The plates that make `kg` for a barbell exercise; an icon of the same width for any other. */
export function LoadGlyph({ kg, context, width = VIEW_WIDTH }: LoadGlyphProps): ReactNode {
  if (isPlateLoaded(context.exercise))
    return <PlateStack plates={getLoadedBar(kg, context).plates} unit={context.unit} width={width} />;
  return (
    <View style={{ width, alignItems: 'center' }}>
      <Icon
        icon={context.exercise.tracking === 'weightReps' ? Dumbbell : PersonStanding}
        size={22}
        color="textTertiary"
      />
    </View>
  );
}
