import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { AppRoot } from '../src/app-root';
import { startRecorderService } from '../src/features/recorder/recorder-service';
import { retainCompanionService } from '../src/features/shell/companion-service';
import { createDeviceServices } from '../src/platform/device/services';
import type { Services } from '../src/platform/services';
import { createDevConfig } from './dev-config';
import { fakeAppleSignIn } from './fakes/apple-sign-in';
import { createFakeAuthBrowser } from './fakes/auth-browser';
import { createFakePurchaseGateway } from './fakes/purchase-gateway';

const metroHostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

/** The device adapters, with fakes only for what needs an account with a store, Apple or a provider. */
const services: Services = {
  ...createDeviceServices(createDevConfig(metroHostname)),
  appleSignIn: fakeAppleSignIn,
  authBrowser: createFakeAuthBrowser(),
  purchaseGateway: createFakePurchaseGateway(),
};

startRecorderService(services);
retainCompanionService(services);

export default function PhoneRoot(): ReactNode {
  return <AppRoot services={services} />;
}
