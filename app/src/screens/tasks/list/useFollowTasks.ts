import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useAppSelector} from 'src/redux/hooks';

type Query = {isFetching: boolean; refetch: () => unknown};

/**
 * Reads a query again after anybody's task changes, but only once it is in view: otherwise every
 * phone in the company would ask the server at each change.
 */
export function useFollowTasks({isFetching, refetch}: Query, enabled = true) {
  const changes = useAppSelector(state => state.taskChanges);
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
