import {skipToken} from '@reduxjs/toolkit/query';
import {UNFINISHED_STATUSES, hasRole} from '@staffroom/protocol';
import {startOfDay} from 'date-fns';
import {useEffect, useRef} from 'react';
import {useMe} from 'src/hooks/account/useMe';
import {useNow} from 'src/hooks/ui/useNow';
import {STORED_PAGES} from 'src/redux/storedReplies';
import {tasksApi} from 'src/redux/tasksApi';

/** Reads on until the unfinished tasks are all on the phone, as far as pages are stored. */
function useKeptForOffline(view: 'mine' | 'assignedByMe', enabled = true) {
  const {data, isError, isFetching, hasNextPage, fetchNextPage} =
    tasksApi.useTasksInfiniteQuery(enabled ? {view} : skipToken);
  const pages = data?.pages ?? [];
  const last = pages.at(-1)?.items.at(-1);
  const isShort =
    enabled &&
    hasNextPage &&
    pages.length < STORED_PAGES &&
    !!last &&
    UNFINISHED_STATUSES.includes(last.status);
  useEffect(() => {
    if (isShort && !isFetching && !isError) void fetchNextPage();
  }, [isShort, isFetching, isError, fetchNextPage, data]);
}

/** Being read by the tab bar, this also keeps one's own tasks stored for use offline. */
export function useAwaitingCount() {
  useKeptForOffline('mine');
  useKeptForOffline('assignedByMe', hasRole(useMe(), 'manager'));

  const {data, refetch} = tasksApi.useTaskCountsQuery();
  const today = startOfDay(useNow()).getTime();
  const countedOn = useRef(today);
  useEffect(() => {
    if (countedOn.current !== today) void refetch();
    countedOn.current = today;
  }, [today, refetch]);

  return data ? data.toAnswer + data.toApprove + data.toReassign : 0;
}
