const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications always asks for push, which local reminders do not need.
// Plugins apply last to first, so this one must stand before it in app.json.
module.exports = config =>
  withEntitlementsPlist(config, mod => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
