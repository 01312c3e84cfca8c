const { withInfoPlist } = require('expo/config-plugins');

/** A race needs fixes and the voice with the screen locked. expo-task-manager would add `fetch`, which nothing uses. */
module.exports = (config) =>
  withInfoPlist(config, (plist) => {
    plist.modResults.UIBackgroundModes = ['audio', 'location'];
    return plist;
  });
