import type {ExpoConfig} from 'expo/config';

const applicationId = process.env.APP_ID ?? 'app.staffroom';

const config: ExpoConfig = {
  name: 'Staffroom',
  slug: 'staffroom',
  version: '0.1.0',
  scheme: 'staffroom',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  ios: {bundleIdentifier: applicationId, supportsTablet: true},
  // A backup would carry one person's chats to whoever restores a shared phone.
  android: {package: applicationId, allowBackup: false},
  web: {bundler: 'metro', output: 'single'},
  experiments: {baseUrl: '/app'},
  extra: {
    /** Without it, the phone app asks for the company's server at sign-in. */
    serverUrl: process.env.APP_SERVER_URL,
  },
};

export default config;
