import type {Task, TaskCommand} from '@staffroom/protocol';
import {failureOf} from 'src/apis/ApiError';
import {useToast} from 'src/contexts/ToastContext';
import {useIdempotencyKey} from 'src/hooks/requests/useIdempotencyKey';
import {useAppDispatch} from 'src/redux/hooks';
import {storeTask, taskInConflict, tasksApi} from 'src/redux/tasksApi';

const CONFIRMATIONS: Partial<Record<TaskCommand['action'], string>> = {
  accept: 'Task accepted',
  reject: 'Task rejected',
  done: 'Sent for approval',
  approve: 'Task approved',
  reopen: 'Task reopened',
  cancel: 'Task cancelled',
  reassign: 'Task reassigned',
  handOver: 'Task handed over',
};

/** Resolves to false when the task had moved on, which it then shows. Any other failure is thrown. */
export type SendCommand = (command: TaskCommand) => Promise<boolean>;

/** Sends the version that was on screen when the action was begun. */
export function useTaskCommand({id, version}: Task): SendCommand {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const withKey = useIdempotencyKey();
  const [act] = tasksApi.useActOnTaskMutation();

  return async wanted => {
    // A comment suits any version, and its retry must keep its key though the task changes.
    const command = wanted.action === 'comment' ? wanted : {...wanted, version};
    try {
      const task = await withKey({id, command}, key =>
        act({id, command, key}).unwrap(),
      );
      dispatch(storeTask(task));
      const confirmation = CONFIRMATIONS[command.action];
      if (confirmation) toast.show(confirmation);
      return true;
    } catch (error) {
      const fresh = taskInConflict(error);
      if (!fresh) throw error;
      dispatch(storeTask(fresh));
      toast.error(failureOf(error).message);
      return false;
    }
  };
}
