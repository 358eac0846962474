import type {ExpoConfig} from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
} from 'expo/config-plugins';

const applicationId = process.env.APP_ID ?? 'app.staffroom';

const cameraPermission =
  'Staffroom uses the camera for photos in chats and tasks, and for video calls.';
const microphonePermission = 'Staffroom uses the microphone for calls.';
const locationPermission =
  'Staffroom shares the location of field staff with their super admins, only during a shift.';

/** Google restricts a key to one platform. */
const mapsKeys = {
  android: process.env.GOOGLE_MAPS_KEY_ANDROID,
  ios: process.env.GOOGLE_MAPS_KEY_IOS,
};

const config: ExpoConfig = {
  name: 'Staffroom',
  slug: 'staffroom',
  version: '0.1.0',
  scheme: 'staffroom',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  ios: {bundleIdentifier: applicationId, supportsTablet: true},
  // A backup would carry one person's chats to whoever restores a shared phone.
  android: {
    package: applicationId,
    allowBackup: false,
    // Without it, Android may deliver a reminder late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  },
  web: {bundler: 'metro', output: 'single'},
  plugins: [
    'expo-notifications',
    [
      'expo-calendar',
      {
        calendarPermission:
          'Staffroom adds the events that you choose to your calendar.',
      },
    ],
    [
      'expo-camera',
      {cameraPermission, microphonePermission, barcodeScannerEnabled: false},
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Staffroom sends the photos that you choose to your colleagues.',
        cameraPermission,
        microphonePermission,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: locationPermission,
        locationAlwaysAndWhenInUsePermission: locationPermission,
        locationAlwaysPermission: locationPermission,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: mapsKeys.android,
        iosGoogleMapsApiKey: mapsKeys.ios,
      },
    ],
  ],
  experiments: {baseUrl: '/app'},
  extra: {
    /** Without it, the phone app asks for the company's server at sign-in. */
    serverUrl: process.env.APP_SERVER_URL,
    mapPlatforms: Object.entries(mapsKeys).flatMap(([platform, key]) =>
      key ? [platform] : [],
    ),
  },
};

// expo-notifications links Firebase Messaging, which would register with Google unasked.
const withoutHostedPush = withAndroidManifest(config, manifest => {
  AndroidConfig.Manifest.addMetaDataItemToMainApplication(
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults),
    'firebase_messaging_auto_init_enabled',
    'false',
  );
  return manifest;
});

// Android gives AsyncStorage 6 MB unless told otherwise, and a full store could not queue a message.
export default withGradleProperties(withoutHostedPush, gradle => {
  AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    gradle.modResults,
    'AsyncStorage_db_size_in_MB',
    '100',
  );
  return gradle;
});
