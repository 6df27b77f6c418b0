import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { AppRoot } from './src/app-root';
import { startRecorderService } from './src/features/recorder/recorder-service';
import { retainCompanionService } from './src/features/shell/companion-service';
import { createDeviceServices } from './src/platform/device/services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

const services = createDeviceServices({
  apiUrl,
  termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
  privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
});

startRecorderService(services);
retainCompanionService(services);
registerRootComponent(() => createElement(AppRoot, { services }));
