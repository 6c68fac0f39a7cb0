const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const HANDLED = ['fontScale', 'fontWeightAdjustment', 'density', 'locale', 'layoutDirection'];

/** Unless the app handles these changes itself, Android makes its window anew, which stops the sound. */
module.exports = (config) =>
  withAndroidManifest(config, (project) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(project.modResults);
    const changes = new Set([...activity['android:configChanges'].split('|'), ...HANDLED]);
    activity['android:configChanges'] = [...changes].join('|');
    return project;
  });
