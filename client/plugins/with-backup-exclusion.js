const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

// iOS backs up Documents to iCloud, and no Expo API sets isExcludedFromBackup.
// "SQLite" is expo-sqlite's directory and "calls" is clip-files.service.ts's.
const EXCLUSION_SOURCE = `    for directoryName in ["SQLite", "calls"] {
      var directoryUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent(directoryName, isDirectory: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      do {
        try FileManager.default.createDirectory(at: directoryUrl, withIntermediateDirectories: true)
        try directoryUrl.setResourceValues(resourceValues)
      } catch {
        NSLog("Setting isExcludedFromBackup on %@ failed: %@", directoryName, error.localizedDescription)
      }
    }`;

/** @type {import("expo/config-plugins").ConfigPlugin} */
const withBackupExclusion = (config) =>
  withAppDelegate(config, (modConfig) => {
    // Throws when the anchor is missing, so a changed template fails the prebuild.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "spoorlight-backup-exclusion",
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return modConfig;
  });

module.exports = { withBackupExclusion };
