// Adds the platform `web` to the app's configuration, so that one Metro serves devices and the preview.
const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../metro.config');

const WEB_MODULE_NAMES = new Map([
  ['react-native', 'react-native-web'],
  [
    appConfig.transformer.assetRegistryPath,
    'react-native-web/dist/modules/AssetRegistry',
  ],
]);

function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  const webContext = {
    ...context,
    mainFields: ['browser', 'module', 'main'],
    preferNativePlatform: false,
    unstable_conditionNames: ['browser'],
  };
  const webModuleName = WEB_MODULE_NAMES.get(moduleName) ?? moduleName;
  return context.resolveRequest(webContext, webModuleName, platform);
}

module.exports = mergeConfig(appConfig, {
  resolver: {
    platforms: [...appConfig.resolver.platforms, 'web'],
    resolveRequest,
  },
});
