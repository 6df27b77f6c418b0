const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const OBSERVER_SOURCE = `    UserDefaults.standard.removeObject(forKey: "lastLiveActivityPress")
    _ = NotificationCenter.default.addObserver(
      forName: Notification.Name("onExpoWidgetsUserInteraction"), object: nil, queue: nil
    ) { notification in
      guard let event = notification.userInfo?["eventData"] as? [String: Any],
        let target = event["target"] as? String, let timestamp = event["timestamp"] as? Int
      else { return }
      let press: [String: Any] = ["target": target, "timestamp": timestamp]
      UserDefaults.standard.set(press, forKey: "lastLiveActivityPress")
    }`;

/**
 * expo-widgets drops the press of a Live Activity button that launches the app, because JavaScript is not listening
 * yet. This saves it for `live-activities.ios.ts`. Remove it when expo-widgets buffers its events.
 */
function withLaunchPress(appConfig) {
  return withAppDelegate(appConfig, (config) => {
    config.modResults.contents = CodeGenerator.mergeContents({
      tag: 'launch-press',
      src: config.modResults.contents,
      newSrc: OBSERVER_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return config;
  });
}

module.exports = { withLaunchPress };
