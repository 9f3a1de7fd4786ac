const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Without this, a change of the system font size recreates the activity and closes every screen. */
module.exports = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const changes = new Set([...attributes['android:configChanges'].split('|'), 'fontScale']);
    attributes['android:configChanges'] = [...changes].join('|');
    return modConfig;
  });
