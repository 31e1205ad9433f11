import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

/** On Android, AsyncStorage refuses writes past 6 MB, which years of history would reach. */
const withAsyncStorageSize: ConfigPlugin<{ megabytes: number }> = (config, { megabytes }) =>
  withGradleProperties(config, (properties) => {
    properties.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      properties.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return properties;
  });

export default withAsyncStorageSize;
