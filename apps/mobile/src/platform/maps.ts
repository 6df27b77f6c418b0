import type { ComponentType } from 'react';
import type { RouteViewProps } from '../ui/route/route-drawing';

export interface RouteMapProps extends RouteViewProps {
  /** Makes the map interactive, and is called when the user moves it. */
  onPan?: () => void;
  /** Stops the camera from fitting the route. */
  isPanned?: boolean;
}

export interface Maps {
  /** Fills its parent. */
  RouteMap: ComponentType<RouteMapProps>;
}
