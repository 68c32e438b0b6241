const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Removes Google's ML Kit document scanner, for which expo-camera's plugin has no option. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'expo.camera.document-scanner-enabled',
      'false',
    );
    return mod;
  });
