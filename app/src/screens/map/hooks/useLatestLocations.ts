import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useFollowTopic} from 'src/hooks/requests/useFollowTopic';
import {locationsApi} from 'src/redux/locationsApi';

const REST_MS = 3_000;
/** The server announces neither a shift that runs out nor a sign-out. */
const POLL_MS = 60_000;

/** Keeps the positions current while the screen is in view, with a rest between reads. */
export function useLatestLocations() {
  const isFocused = useIsFocused();
  const {error, isFetching, refetch, requestId} =
    locationsApi.useLatestLocationsQuery(undefined, {
      refetchOnFocus: isFocused,
      refetchOnReconnect: isFocused,
      pollingInterval: isFocused ? POLL_MS : 0,
      skipPollingIfUnfocused: true,
    });
  const [restedAfter, setRestedAfter] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setRestedAfter(requestId), REST_MS);
    return () => clearTimeout(timer);
  }, [requestId]);

  useFollowTopic('locations', {
    isFetching: isFetching || restedAfter !== requestId,
    refetch,
  });
  return {error, refetch};
}
