import type {ComponentProps} from 'react';
import {failureOf} from 'src/apis/ApiError';
import {Banner} from 'src/components/feedback/Banner';
import {useIsOffline} from 'src/hooks/requests/useIsOffline';

import {ListState} from './ListState';

type Query = {error?: unknown; refetch: () => unknown};

type Props = {
  query: Query;
  /** The list has been read, now or earlier, so having no rows means that it is empty. */
  isKnown: boolean;
  empty: ComponentProps<typeof ListState>['empty'];
  compact?: boolean;
};

/** Stands in for the rows of a query that has none to show. */
export function ReadState({query: {error, refetch}, isKnown, ...look}: Props) {
  const offline = useIsOffline();
  if (isKnown) return <ListState {...look} />;
  return (
    <ListState
      loading={!error && !offline}
      offline={offline}
      error={error ? failureOf(error).message : undefined}
      onRetry={() => void refetch()}
      {...look}
    />
  );
}

/** For rows that are shown although their last read failed. */
export function OutOfDate({error, refetch}: Query) {
  const offline = useIsOffline();
  if (!error || offline) return null;
  return (
    <Banner
      message="This list may be out of date."
      action={{label: 'Try again', onPress: () => void refetch()}}
    />
  );
}
