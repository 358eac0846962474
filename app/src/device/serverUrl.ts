import Constants from 'expo-constants';
import {Platform} from 'react-native';

const builtIn: unknown = Constants.expoConfig?.extra?.serverUrl;

function findServerUrl() {
  if (typeof builtIn === 'string' && builtIn)
    return builtIn.replace(/\/+$/, '');
  return Platform.OS === 'web' ? window.location.origin : null;
}

/** Null on a phone whose build names no server: the address is then typed at sign-in. */
export const fixedServerUrl = findServerUrl();
