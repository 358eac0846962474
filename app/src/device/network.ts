import NetInfo from '@react-native-community/netinfo';

// The probe would call Google, and a company's server may be reachable where the internet is not.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Tells whether the device has any network, now and at each change. Returns the way to stop. */
export const watchNetwork = (listener: (isConnected: boolean) => void) =>
  NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false));
