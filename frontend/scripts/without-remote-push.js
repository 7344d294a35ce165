const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications asks for Apple's push service, and this app shows local notifications only.
// List it first among the plugins, so that it runs last.
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
