import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type * as PlistModule from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';
import { assertIncludesAll } from './assert-includes';

// An ES import would not unwrap this CommonJS package's default export.
const { parse: parsePlist } = (createRequire(import.meta.url)('@expo/plist') as typeof PlistModule).default;
const { Target, XcodeUtils } = configPlugins.IOSConfig;

const APP_GROUPS_KEY = 'com.apple.security.application-groups';
const HEALTHKIT_KEY = 'com.apple.developer.healthkit';
const HEALTH_USAGE_KEYS = ['NSHealthShareUsageDescription', 'NSHealthUpdateUsageDescription'];
const APP_USAGE_KEYS = [
  ...HEALTH_USAGE_KEYS,
  'NSBluetoothAlwaysUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSMotionUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];
const APP_ENTITLEMENT_KEYS = [
  APP_GROUPS_KEY,
  HEALTHKIT_KEY,
  'com.apple.developer.applesignin',
  'com.apple.developer.usernotifications.time-sensitive',
];

type Plist = Record<string, unknown>;

interface XcodeTarget {
  getSetting: (name: string) => string;
  infoPlist: Plist;
  entitlements: Plist;
}

/** Throws when the project has no target named `targetName`. */
function readTarget(appDirectory: string, targetName: string): XcodeTarget {
  const configuration = Target.getXCBuildConfigurationFromPbxproj(XcodeUtils.getPbxproj(appDirectory), {
    targetName,
  }) as {
    buildSettings: Record<string, string>;
  };
  const getSetting = (name: string): string => XcodeUtils.unquote(configuration.buildSettings[name] ?? '');
  const readPlist = (settingName: string): Plist =>
    parsePlist(readFileSync(join(appDirectory, 'ios', getSetting(settingName)), 'utf8')) as Plist;
  return {
    getSetting,
    infoPlist: readPlist('INFOPLIST_FILE'),
    entitlements: readPlist('CODE_SIGN_ENTITLEMENTS'),
  };
}

function listSetKeys(plist: Plist): string[] {
  return Object.keys(plist).filter((key) => plist[key]);
}

function checkApp({ infoPlist, entitlements }: XcodeTarget): void {
  assertIncludesAll(listSetKeys(entitlements), APP_ENTITLEMENT_KEYS, 'the app’s entitlements');
  assertIncludesAll(
    listSetKeys(infoPlist),
    [...APP_USAGE_KEYS, 'NSSupportsLiveActivities'],
    'the app’s Info.plist',
  );
  assertIncludesAll(
    infoPlist.UIBackgroundModes,
    ['audio', 'bluetooth-central', 'location'],
    'UIBackgroundModes',
  );
}

function checkWatchApp(watch: XcodeTarget, app: XcodeTarget): void {
  const appId = app.getSetting('PRODUCT_BUNDLE_IDENTIFIER');
  assert.equal(watch.getSetting('PRODUCT_BUNDLE_IDENTIFIER'), `${appId}.watchkitapp`);
  assert.equal(watch.getSetting('INFOPLIST_KEY_WKCompanionAppBundleIdentifier'), appId);
  // Xcode refuses to embed a watch app of another version.
  assert.equal(watch.getSetting('MARKETING_VERSION'), app.infoPlist.CFBundleShortVersionString);
  assertIncludesAll(listSetKeys(watch.entitlements), [HEALTHKIT_KEY], 'the watch app’s entitlements');
  assertIncludesAll(listSetKeys(watch.infoPlist), HEALTH_USAGE_KEYS, 'the watch app’s Info.plist');
  assertIncludesAll(watch.infoPlist.WKBackgroundModes, ['workout-processing'], 'WKBackgroundModes');
}

function checkWidgetNames(appDirectory: string): void {
  const adapterSource = readFileSync(join(appDirectory, 'src/platform/device/widgets.ios.ts'), 'utf8');
  const registeredNames = adapterSource.match(/(?<=createWidget\(')\w+/g) ?? [];
  const generatedFiles = readdirSync(join(appDirectory, 'ios/ExpoWidgetsTarget')).filter((name) =>
    name.endsWith('Widget.swift'),
  );
  assert.deepEqual(generatedFiles.sort(), registeredNames.map((name) => `${name}.swift`).sort());
}

/** Built as a framework, the pod of react-native-watch-connectivity shadows Apple's WatchConnectivity. */
function checkPodLinkage(appDirectory: string): void {
  const properties = JSON.parse(
    readFileSync(join(appDirectory, 'ios/Podfile.properties.json'), 'utf8'),
  ) as Record<string, string>;
  assert(
    !properties['ios.useFrameworks'],
    'react-native-watch-connectivity does not compile with ios.useFrameworks',
  );
}

/** Asserts the targets of the generated Xcode project, with their entitlements and Info.plist files. */
export async function checkIosProject(appDirectory: string): Promise<void> {
  const { dependencies = [] } = await Target.findApplicationTargetWithDependenciesAsync(
    appDirectory,
    'StrengthTracker',
  );
  assertIncludesAll(
    dependencies.map(({ name }) => name),
    ['ExpoWidgetsTarget', 'StrengthTrackerWatch'],
    'the app’s target dependencies',
  );

  const app = readTarget(appDirectory, 'StrengthTracker');
  checkApp(app);
  checkWatchApp(readTarget(appDirectory, 'StrengthTrackerWatch'), app);
  assert.deepEqual(
    readTarget(appDirectory, 'ExpoWidgetsTarget').entitlements[APP_GROUPS_KEY],
    app.entitlements[APP_GROUPS_KEY],
  );
  checkWidgetNames(appDirectory);
  checkPodLinkage(appDirectory);
}
