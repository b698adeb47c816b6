const { withAppDelegate } = require('expo/config-plugins');
const insertBefore = require('./insert-before');

const LAUNCH = 'return super.application(application, didFinishLaunchingWithOptions';
const EXCLUDE = `var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)

    `;

/** Keeps the folder with the notes and their files out of iCloud. Android has `allowBackup`. */
module.exports = function withoutCloudBackup(config) {
  return withAppDelegate(config, (mod) => insertBefore(mod, LAUNCH, EXCLUDE));
};
