import {
  AndroidConfig,
  type ConfigPlugin,
  withGradleProperties,
} from 'expo/config-plugins';

/** Android gives AsyncStorage 6 MB unless told otherwise, and a full store could not queue a message. */
const withLargerStorage: ConfigPlugin = config =>
  withGradleProperties(config, gradle => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      '100',
    );
    return gradle;
  });

export default withLargerStorage;
