import type { Coordinate } from '@tracker/core';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, type LatLng } from 'react-native-maps';
import { listRouteMarkers, RouteMarker } from '../../ui/route/route-markers';
import { getRouteBounds } from '../../ui/route/route-projection';
import { useColors, useIsDarkTheme } from '../../ui/theme/theme';
import type { RouteMapProps } from '../maps';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function convertToLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

export function NativeRouteMap({ route, insets, isLive = false, isPanned, onPan }: RouteMapProps): ReactNode {
  const colors = useColors();
  const isDarkTheme = useIsDarkTheme();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const { center, latSpan, lonSpan } = getRouteBounds(route.coordinates);
  const { lat, lon } = center;
  const { top, right, bottom, left } = insets;

  useEffect(() => {
    if (!isReady || isPanned) return;
    const corners = [-0.5, 0.5].map((side) => ({
      latitude: lat + side * latSpan,
      longitude: lon + side * lonSpan,
    }));
    mapRef.current?.fitToCoordinates(corners, {
      edgePadding: { top, right, bottom, left },
      animated: isLive,
    });
  }, [isReady, isPanned, isLive, lat, lon, latSpan, lonSpan, top, right, bottom, left]);

  return (
    <MapView
      ref={mapRef}
      style={[StyleSheet.absoluteFill, { pointerEvents: onPan ? 'auto' : 'none' }]}
      initialRegion={{ ...convertToLatLng(center), latitudeDelta: 2 * latSpan, longitudeDelta: 2 * lonSpan }}
      userInterfaceStyle={isDarkTheme ? 'dark' : 'light'}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onMapReady={() => setIsReady(true)}
      onPanDrag={onPan}
    >
      <Polyline
        coordinates={route.coordinates.map(convertToLatLng)}
        strokeColor={colors.accent}
        strokeWidth={4}
      />
      {listRouteMarkers(route, isLive).map(({ id, coordinate }, index) => (
        <Marker key={id} coordinate={convertToLatLng(coordinate)} anchor={CENTER_ANCHOR} zIndex={index}>
          <RouteMarker id={id} />
        </Marker>
      ))}
    </MapView>
  );
}
