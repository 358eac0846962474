import {tasksApi} from 'src/redux/tasksApi';

/** Being read by the tab bar, this also keeps one's own tasks stored for use offline. */
export function useAwaitingCount() {
  const {data} = tasksApi.useTasksInfiniteQuery({view: 'mine'});
  return data?.pages[0]?.awaitingYou ?? 0;
}
