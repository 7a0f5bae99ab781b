const { withEntitlementsPlist, withInfoPlist, withPlugins } = require('expo/config-plugins');

/** expo-notifications adds the push entitlement, but every notification is local. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** expo-task-manager adds the `fetch` mode, but expo-background-task uses only `processing`. */
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const modes = modConfig.modResults.UIBackgroundModes ?? [];
    modConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
}

/** List this plugin before the libraries' plugins: Expo runs mods in reverse order. */
module.exports = function withoutUnusedIosCapabilities(config) {
  return withPlugins(config, [withoutPushEntitlement, withoutBackgroundFetch]);
};
