import {useState} from 'react';

/** A list's refresh props. They spin for the user's own pull, not for every background read. */
export function usePullToRefresh(refetch: () => PromiseLike<unknown>) {
  const [refreshing, setRefreshing] = useState(false);
  const stop = () => setRefreshing(false);
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      refetch().then(stop, stop);
    },
  };
}
