import {useEffect} from 'react';
import {tasksApi} from 'src/redux/tasksApi';

/** The whole history, since what matters most is on its last page. */
export function useTaskEvents(taskId: string) {
  const {
    currentData,
    isError,
    isFetching,
    refetch,
    hasNextPage,
    fetchNextPage,
  } = tasksApi.useTaskHistoryInfiniteQuery(taskId);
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
