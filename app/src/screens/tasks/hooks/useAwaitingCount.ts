import {tasksApi} from 'src/redux/tasksApi';

/** Being read by the tab bar, this also keeps one's own tasks stored for use offline. */
export function useAwaitingCount() {
  tasksApi.useTasksInfiniteQuery({view: 'mine'});
  const {data} = tasksApi.useTaskCountsQuery();
  return data ? data.toAnswer + data.toApprove + data.toReassign : 0;
}
