import type { Maps } from '../../src/platform/maps';
import { SampleMap } from './sample-map';

export function createFakeMaps(): Maps {
  return { RouteMap: SampleMap };
}
