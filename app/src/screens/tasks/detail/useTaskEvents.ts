import {useEffect} from 'react';
import {useFollowTopic} from 'src/hooks/requests/useFollowTopic';
import {tasksApi} from 'src/redux/tasksApi';

/** The whole history, since what matters most is on its last page. */
export function useTaskEvents(taskId: string) {
  const query = tasksApi.useTaskHistoryInfiniteQuery(taskId);
  useFollowTopic('tasks', query);
  const {
    currentData,
    isError,
    isFetching,
    refetch,
    hasNextPage,
    fetchNextPage,
  } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  return {
    events: currentData?.pages.flatMap(page => page.items),
    isError,
    retry: () => void refetch(),
  };
}

export type TaskEvents = ReturnType<typeof useTaskEvents>;
