const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications always asks for Apple's push entitlement, which local notices don't need.
 * Remove this plug-in when a delivery service is attached.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (modded) => {
    delete modded.modResults['aps-environment'];
    return modded;
  });
