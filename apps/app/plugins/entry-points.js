const { withAppDelegate, withMainActivity } = require('expo/config-plugins');
const insertBefore = require('./insert-before');

const ON_CREATE = `incoming.onCreate(savedInstanceState)
    `;

const onNewIntent = (scheme) => `private val incoming =
    org.selfhostednotes.system.IncomingIntents(this, "${scheme}")

  override fun onNewIntent(intent: android.content.Intent) {
    incoming.onNewIntent(intent)
    super.onNewIntent(intent)
  }

  `;

const onShortcut = (scheme) => `public override func application(
    _ application: UIApplication,
    performActionFor shortcutItem: UIApplicationShortcutItem,
    completionHandler: @escaping (Bool) -> Void
  ) {
    guard let url = URL(string: "${scheme}://new?kind=" + shortcutItem.type) else {
      return completionHandler(false)
    }
    completionHandler(self.application(application, open: url, options: [:]))
  }

  `;

/**
 * Makes shortcuts and shares arrive however the app was started. A shortcut becomes a link to
 * `/new`: under the scene life cycle, expo-quick-actions announces one that starts the app before
 * any JavaScript listens, whereas a link is kept for the router. Android's half is in
 * `modules/android-system`.
 */
module.exports = function withEntryPoints(config) {
  const { scheme } = config;
  withAppDelegate(config, (mod) => insertBefore(mod, '// Linking API', onShortcut(scheme)));
  return withMainActivity(config, (mod) => {
    insertBefore(mod, 'super.onCreate(', ON_CREATE);
    return insertBefore(mod, 'override fun onCreate(', onNewIntent(scheme));
  });
};
