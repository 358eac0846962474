import {
  LIMITS,
  type Task,
  type TaskAction,
  completionProblem,
} from '@staffroom/protocol';
import {failureOf} from 'src/apis/ApiError';
import {usePhotoPicker} from 'src/hooks/photos/usePhotoPicker';
import {useAppStore} from 'src/redux/hooks';
import {uploadedProof} from 'src/redux/taskWork/proof';
import {proofAdded, proofLost} from 'src/redux/taskWork/taskWorkSlice';

import {tickedSteps} from './tickedSteps';
import type {SendCommand} from './useTaskCommand';
import {useTaskWork} from './useTaskWork';

/** Collecting a task's proof, and handing it in. */
export function useProof(
  task: Task,
  actions: TaskAction[],
  onAdded: () => void,
) {
  const store = useAppStore();
  const {place, photos} = useTaskWork(task.id);
  const room = LIMITS.taskPhotos - photos.length;
  const picker = usePhotoPicker({
    place: `task/${task.id}`,
    max: room,
    onPicked: added => {
      store.dispatch(proofAdded({...place, photos: added}));
      onAdded();
    },
  });

  async function handIn(send: SendCommand) {
    const checked = tickedSteps(task.checklist);
    const markDone = async () =>
      send({
        action: 'done',
        checked,
        proofKeys: await uploadedProof(store, task.id),
      });
    try {
      await markDone();
    } catch (error) {
      if (failureOf(error).field !== 'proofKeys') throw error;
      // The server has lost an upload, as after a restore, and does not say which.
      store.dispatch(proofLost(place));
      await markDone();
    }
  }

  return {
    // Accepting needs a connection, and the photo cannot always wait for one.
    isWanted: actions.includes('done') || actions.includes('accept'),
    hasRoom: room > 0,
    isPreparing: picker.isPreparing,
    add: picker.open,
    obstacle: completionProblem(task, photos.length)?.message,
    handIn,
  };
}

export type Proof = ReturnType<typeof useProof>;
