const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = 'return super.application(application, didFinishLaunchingWithOptions';
const EXCLUDE = `var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)

    `;

/** Keeps the folder with the notes and their files out of iCloud. Android has `allowBackup`. */
module.exports = function withoutCloudBackup(config) {
  return withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(LAUNCH)) throw new Error('The app delegate no longer starts as it did');
    if (!contents.includes(EXCLUDE))
      mod.modResults.contents = contents.replace(LAUNCH, EXCLUDE + LAUNCH);
    return mod;
  });
};
