import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import { AppRoot } from '../../src/app-root';
import { deviceAppLifecycle } from '../../src/platform/device/app-lifecycle';
import type { OpenKeyValueStore } from '../../src/platform/key-value-store';
import { createDevConfig } from '../dev-config';
import { createFakeServices } from '../fakes/services';
import { DevMenu } from '../menu/dev-menu';
import { browserFileExchange } from './browser-file-exchange';
import { browserNetwork } from './browser-network';
import { persistClockGain } from './persist-clock-gain';

const PHONE_WIDTH = 430;

export function createBrowserRoot(openKeyValueStore: OpenKeyValueStore): ComponentType {
  const services = {
    ...createFakeServices(openKeyValueStore),
    config: createDevConfig(location.hostname),
    network: browserNetwork,
    fileExchange: browserFileExchange,
    appLifecycle: deviceAppLifecycle,
  };
  persistClockGain(services.clock);
  return function BrowserRoot(): ReactNode {
    return (
      <View style={{ flex: 1, alignItems: 'center', backgroundColor: '#24282B' }}>
        <View style={{ flex: 1, width: '100%', maxWidth: PHONE_WIDTH, overflow: 'hidden' }}>
          <AppRoot services={services} />
        </View>
        <DevMenu fakes={services} phoneWidth={PHONE_WIDTH} />
      </View>
    );
  };
}
