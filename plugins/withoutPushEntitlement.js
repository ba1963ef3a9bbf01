const { withEntitlementsPlist } = require('expo/config-plugins');

/** Installing expo-notifications adds the push entitlement, but Fardial's alerts are all local. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
