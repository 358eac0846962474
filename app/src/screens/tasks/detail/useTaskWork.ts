import {useMemo} from 'react';
import {useMe} from 'src/hooks/account/useMe';
import {useAppSelector} from 'src/redux/hooks';
import {selectTaskWork} from 'src/redux/taskWork/taskWorkSlice';

/** One's own unsent work on a task, and the place to name when changing it. */
export function useTaskWork(taskId: string) {
  const userId = useMe().id;
  const place = useMemo(() => ({userId, taskId}), [userId, taskId]);
  return {place, ...useAppSelector(state => selectTaskWork(state, taskId))};
}
