import type {TaskCommand} from '@staffroom/protocol';
import {useState} from 'react';
import {failureOf} from 'src/apis/ApiError';
import {useToast} from 'src/contexts/ToastContext';
import {problemLabel} from 'src/helpers/problemLabel';
import {useIdempotencyKey} from 'src/hooks/requests/useIdempotencyKey';
import {useAppDispatch} from 'src/redux/hooks';
import {storeTask, taskInConflict, tasksApi} from 'src/redux/tasksApi';

import {STATUS_LOOKS} from '../labels';

export function useTaskCommand(id: string) {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const withKey = useIdempotencyKey();
  const [act, {isLoading: isSending}] = tasksApi.useActOnTaskMutation();
  const [problem, setProblem] = useState<string>();

  /** Resolves to false when the command is worth sending again. */
  async function send(command: TaskCommand) {
    setProblem(undefined);
    try {
      const task = await withKey({id, command}, key =>
        act({id, command, key}).unwrap(),
      );
      dispatch(storeTask(task));
      toast.show(`Task ${STATUS_LOOKS[task.status].label.toLowerCase()}`);
      return true;
    } catch (error) {
      const fresh = taskInConflict(error);
      if (fresh) {
        dispatch(storeTask(fresh));
        toast.error(failureOf(error).message);
      } else {
        setProblem(problemLabel(error));
      }
      return fresh !== undefined;
    }
  }

  return {send, isSending, problem};
}
