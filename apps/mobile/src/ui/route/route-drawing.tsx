import type { MapRoute } from '@tracker/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { useColors } from '../theme/theme';
import { listRouteMarkers, MARKER_SIZE, RouteMarker } from './route-markers';
import { createRouteProjection, type MapInsets, type RouteProjection } from './route-projection';

export interface RouteViewProps {
  /** Has at least one coordinate. */
  route: MapRoute;
  /** The margins that the route stays clear of. */
  insets: MapInsets;
  /** Marks the last coordinate as the current position. */
  isLive?: boolean;
}

interface RouteDrawingProps extends RouteViewProps {
  /** Returns the SVG elements behind the route. */
  renderBackdrop?: (projection: RouteProjection) => ReactNode;
}

/** Draws a route without map tiles. It fills its parent. */
export function RouteDrawing({
  route,
  insets,
  isLive = false,
  renderBackdrop,
}: RouteDrawingProps): ReactNode {
  const colors = useColors();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const projection = createRouteProjection(route.coordinates, size, insets);
  const line = {
    points: route.coordinates
      .map(projection.projectCoordinate)
      .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
      .join(' '),
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.surface }]}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      <Svg width={size.width} height={size.height}>
        {renderBackdrop?.(projection)}
        <Polyline {...line} stroke={colors.background} strokeWidth={8} strokeOpacity={0.6} />
        <Polyline {...line} stroke={colors.accent} strokeWidth={4} />
      </Svg>
      {size.width > 0 &&
        listRouteMarkers(route, isLive).map(({ id, coordinate }) => {
          const { x, y } = projection.projectCoordinate(coordinate);
          return (
            <View
              key={id}
              style={{ position: 'absolute', left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE / 2 }}
            >
              <RouteMarker id={id} />
            </View>
          );
        })}
    </View>
  );
}
