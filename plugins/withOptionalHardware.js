const { withAndroidManifest } = require('expo/config-plugins');

const OPTIONAL = ['camera', 'camera.autofocus', 'microphone'];

/** Google Play takes a permission to mean that the hardware is required, unless it is told otherwise. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    mod.modResults.manifest['uses-feature'] = OPTIONAL.map((name) => ({
      $: { 'android:name': `android.hardware.${name}`, 'android:required': 'false' },
    }));
    return mod;
  });
