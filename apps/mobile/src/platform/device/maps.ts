import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { RouteDrawing } from '../../ui/route/route-drawing';
import type { Maps } from '../maps';
import { NativeRouteMap } from './native-route-map';

function hasGoogleMapsKey(): boolean {
  const plugin = Constants.expoConfig?.plugins?.find((entry) => entry[0] === 'react-native-maps');
  const options = plugin?.[1] as { androidGoogleMapsApiKey?: string } | undefined;
  return Boolean(options?.androidGoogleMapsApiKey);
}

/** Google Maps crashes an Android build that has no API key, so that build draws the route without tiles. */
export function createDeviceMaps(): Maps {
  return { RouteMap: Platform.OS === 'android' && !hasGoogleMapsKey() ? RouteDrawing : NativeRouteMap };
}
