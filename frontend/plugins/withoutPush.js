const { withEntitlementsPlist } = require('expo/config-plugins');

/** Prebuild runs expo-notifications' plugin unasked, which adds the push entitlement. Ours are all local. */
module.exports = (config) =>
  withEntitlementsPlist(config, (plist) => {
    delete plist.modResults['aps-environment'];
    return plist;
  });
