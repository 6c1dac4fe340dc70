const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = '    let delegate = ReactNativeDelegate()';

// expo-sqlite keeps its files in Documents/SQLite. The flag on the directory covers all of them.
const EXCLUSION_CODE = `    do {
      var databaseDirectory = URL.documentsDirectory.appendingPathComponent("SQLite")
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to set isExcludedFromBackup on Documents/SQLite: %@", "\\(error)")
    }

`;

/** Excludes the database from iCloud and computer backups at every launch. */
module.exports = function withNoIosDatabaseBackup(config) {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(EXCLUSION_CODE)) return modConfig;
    if (!contents.includes(ANCHOR)) {
      throw new Error(`AppDelegate.swift does not contain the anchor "${ANCHOR.trim()}"`);
    }
    modConfig.modResults.contents = contents.replace(ANCHOR, EXCLUSION_CODE + ANCHOR);
    return modConfig;
  });
};
