const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// AsyncStorage's default on Android is 6 MB, which 30,000 solves would fill.
const STORAGE_LIMIT_MB = 512;

module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_LIMIT_MB),
    );
    return mod;
  });
