const { withAppDelegate } = require('expo/config-plugins');
const insertBefore = require('./insert-before');

const START = `DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      guard application.connectedScenes.isEmpty else { return }
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())
    }

    `;

/**
 * Expo starts JavaScript when a scene connects, and iOS connects none when it launches the app for
 * background sync. So if none has come, this starts it; a later scene uses the same runtime.
 */
module.exports = function withBackgroundLaunch(config) {
  return withAppDelegate(config, (mod) =>
    insertBefore(mod, 'return super.application(application, didFinishLaunchingWithOptions', START),
  );
};
