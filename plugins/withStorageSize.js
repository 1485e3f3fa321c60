const { withGradleProperties } = require('expo/config-plugins');

// AsyncStorage on Android allows 6 MB by default, and 30,000 leads take about 29 MB.
const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' };

module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [...gradleConfig.modResults.filter((item) => item.key !== PROPERTY.key), PROPERTY];
    return gradleConfig;
  });
};
