const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/** The first statement of `application(_:didFinishLaunchingWithOptions:)`. */
const LAUNCH_ANCHOR = /let delegate = ReactNativeDelegate\(\)/;

// Excluding the directory also covers the journal files that SQLite creates later.
const EXCLUSION_SOURCE = `    do {
      var databaseDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Could not exclude Documents/SQLite from backup: %@", error.localizedDescription)
    }`;

/**
 * Keeps expo-sqlite's directory out of iCloud and computer backups, for which Expo has no API.
 * The build fails if the AppDelegate template no longer contains `LAUNCH_ANCHOR`.
 */
module.exports = function withDatabaseExcludedFromBackup(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      tag: 'exclude-database-from-backup',
      anchor: LAUNCH_ANCHOR,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
