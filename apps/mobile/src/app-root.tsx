import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { ServicesContext } from './platform/services-context';
import type { Services } from './platform/services';

export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={require.context('./app', true, /\.tsx$/)} />
    </ServicesContext>
  );
}
