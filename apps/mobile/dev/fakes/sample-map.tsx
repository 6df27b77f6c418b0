import { getDistanceBetweenM, type Coordinate } from '@tracker/core';
import type { ReactNode } from 'react';
import { G, Path, Text as SvgText } from 'react-native-svg';
import type { RouteMapProps } from '../../src/platform/maps';
import { RouteDrawing } from '../../src/ui/route/route-drawing';
import type { RouteProjection } from '../../src/ui/route/route-projection';
import { useIsDarkTheme } from '../../src/ui/theme/theme';
import { TEXT_VARIANTS } from '../../src/ui/theme/typography';
import { GRID_ROTATION_DEG, SAMPLE_ORIGIN } from './sample-route';

const TOWN_RADIUS_M = 6000;
/** On a long route the town is drawn larger than life, so that its streets stay apart. */
const MIN_POINTS_PER_METRE = 0.07;

const DARK_PALETTE = {
  street: '#1F2427',
  avenue: '#2E3539',
  park: '#13261D',
  path: '#23402F',
  water: '#0F2638',
  label: '#86A3A0',
};
const LIGHT_PALETTE = {
  street: '#ECEFED',
  avenue: '#DADFDC',
  park: '#D5EBD6',
  path: '#B5D6B8',
  water: '#C4DFF2',
  label: '#4C6B66',
};

// Paths are in metres along the street grid, with y pointing south.
function createGridPath(spacingM: number, offsetM: number): string {
  return Array.from({ length: (2 * TOWN_RADIUS_M) / spacingM }, (_, index) => {
    const position = index * spacingM - TOWN_RADIUS_M + offsetM;
    return `M${position} ${-TOWN_RADIUS_M}V${TOWN_RADIUS_M}M${-TOWN_RADIUS_M} ${-position}H${TOWN_RADIUS_M}`;
  }).join('');
}

const STREETS = createGridPath(100, 0);
const AVENUES = createGridPath(700, 600);
const RIVER = 'M-6000 -900C-3000 200 -1600 -300 -500 -520S700 -420 1500 -620S4000 -1400 6000 -600';
const PARKS =
  'M-270 -620V-1270H230V-1470H670V-620ZM-1180 -1580h360v260h-360ZM1020 20h360v260h-360ZM1220 -1880h260v360h-260ZM-1080 120h260v260h-260Z';
const PARK_PATHS =
  'M-230 -720C0 -760 40 -1200 260 -1180S420 -820 640 -760M-200 -1200C-40 -1000 160 -760 420 -700';

function SampleTown({ origin, projection }: { origin: Coordinate; projection: RouteProjection }): ReactNode {
  const palette = useIsDarkTheme() ? DARK_PALETTE : LIGHT_PALETTE;
  const { x, y } = projection.projectCoordinate(origin);
  const scale = Math.max(projection.pointsPerMetre, MIN_POINTS_PER_METRE);
  const label = {
    fill: palette.label,
    fontFamily: TEXT_VARIANTS.label.style.fontFamily,
    fontSize: 11 / scale,
    textAnchor: 'middle',
  } as const;
  return (
    <G transform={`translate(${x} ${y}) scale(${scale}) rotate(${-GRID_ROTATION_DEG})`} fill="none">
      <Path d={STREETS} stroke={palette.street} strokeWidth={12} />
      <Path d={AVENUES} stroke={palette.avenue} strokeWidth={26} />
      <Path d={PARKS} fill={palette.park} />
      <Path d={RIVER} stroke={palette.park} strokeWidth={340} />
      <Path d={PARK_PATHS} stroke={palette.path} strokeWidth={8} />
      <Path d={RIVER} stroke={palette.water} strokeWidth={200} />
      <Path d="M-500 -200V-900M900 -200V-900" stroke={palette.avenue} strokeWidth={26} />
      <SvgText {...label} x={220} y={-980}>
        Alder Park
      </SvgText>
      <SvgText {...label} x={220} y={-530}>
        Mill River
      </SvgText>
    </G>
  );
}

/** Draws the route over an invented town, which moves to the start of a route from elsewhere. */
export function SampleMap({ route, insets, isLive }: RouteMapProps): ReactNode {
  const [start = SAMPLE_ORIGIN] = route.coordinates;
  const origin = getDistanceBetweenM(start, SAMPLE_ORIGIN) < TOWN_RADIUS_M ? SAMPLE_ORIGIN : start;
  return (
    <RouteDrawing
      route={route}
      insets={insets}
      isLive={isLive}
      renderBackdrop={(projection) => <SampleTown origin={origin} projection={projection} />}
    />
  );
}
