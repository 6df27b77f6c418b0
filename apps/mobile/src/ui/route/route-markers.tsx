import type { Coordinate, MapRoute } from '@tracker/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../text';
import { RADII } from '../theme/metrics';
import { createStyles } from '../theme/theme';

/** Every marker is centred in a square of this size. */
export const MARKER_SIZE = 40;

export interface RouteMarkerSpec {
  /** `start`, `position`, or the label of a distance mark. */
  id: string;
  coordinate: Coordinate;
}

/** Returns the markers from bottom to top. */
export function listRouteMarkers({ coordinates, markers }: MapRoute, isLive: boolean): RouteMarkerSpec[] {
  const start = coordinates[0];
  const position = isLive ? coordinates.at(-1) : undefined;
  return [
    ...(start ? [{ id: 'start', coordinate: start }] : []),
    ...markers.map((marker) => ({ id: marker.label, coordinate: marker })),
    ...(position ? [{ id: 'position', coordinate: position }] : []),
  ];
}

export function RouteMarker({ id }: Pick<RouteMarkerSpec, 'id'>): ReactNode {
  const styles = useStyles();
  return (
    <View collapsable={false} style={[styles.frame, id === 'position' && styles.halo]}>
      {id === 'start' || id === 'position' ? (
        <View style={[styles.dot, styles[id]]} />
      ) : (
        <View style={styles.distanceMark}>
          <Text variant="captionStrong" color="background" maxFontSizeMultiplier={1}>
            {id}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { width: MARKER_SIZE, height: MARKER_SIZE, alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: RADII.pill, backgroundColor: `${colors.accent}38` },
  dot: { borderRadius: RADII.pill, borderWidth: 3, borderColor: colors.textPrimary },
  start: { width: 14, height: 14, backgroundColor: colors.background },
  position: { width: 20, height: 20, backgroundColor: colors.accent },
  distanceMark: {
    minWidth: 19,
    height: 19,
    paddingHorizontal: 3,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.textPrimary,
  },
}));
