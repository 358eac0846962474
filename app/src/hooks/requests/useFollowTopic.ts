import {useIsFocused} from '@react-navigation/native';
import type {Topic} from '@staffroom/protocol';
import {useEffect, useRef} from 'react';
import {useAppSelector} from 'src/redux/hooks';

type Query = {isFetching: boolean; refetch: () => unknown};

/**
 * Reads a query again after its topic changes, but only once it is in view. It is for a query
 * without that tag, which would have every phone in the company ask the server at each change.
 */
export function useFollowTopic(
  topic: Topic,
  {isFetching, refetch}: Query,
  enabled = true,
) {
  const changes = useAppSelector(state => state.topicChanges[topic]);
  const isInFront = useAppSelector(state => state.api.config.focused);
  const isInView = useIsFocused() && isInFront;
  const seen = useRef(changes);

  useEffect(() => {
    if (!enabled) seen.current = changes;
    // A read already under way may have left before the change.
    if (seen.current === changes || !isInView || isFetching) return;
    seen.current = changes;
    refetch();
  }, [changes, enabled, isInView, isFetching, refetch]);
}
