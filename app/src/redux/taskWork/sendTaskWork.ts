import {failureOf, mayPass} from 'src/apis/ApiError';
import {apiClient} from 'src/apis/client';
import {uploadPhoto} from 'src/apis/photos';
import {photoFiles} from 'src/device/photoFiles';
import {scheduleWithTimeout} from 'src/socket/platformPorts';
import {backoffMs, createAlarm} from 'src/socket/timing';

import {selectUser} from '../authSlice';
import {selectIsOffline} from '../connectivity';
import type {AppStore, RootState} from '../store';
import {selectTask, storeTask, tasksApi} from '../tasksApi';
import {discardProof} from './proof';
import {
  type ProofPhoto,
  type WorkPlace,
  proofStored,
  selectTaskWork,
  selectUploads,
  selectWorkByTask,
  ticksSent,
  uploadChanged,
  uploadsRetried,
} from './taskWorkSlice';

/** Read from the task and not from the reply to "done", since that reply can be lost. */
function handedInKeys(state: RootState, taskId: string) {
  const {data} = tasksApi.endpoints.taskHistory.select(taskId)(state);
  const events = data?.pages.flatMap(page => page.items) ?? [];
  return [selectTask(state, taskId), ...events].flatMap(
    round => round?.proofKeys ?? [],
  );
}

/** Sends proof photos and ticks whenever it can, whichever screen is open. */
export function sendTaskWork(store: AppStore) {
  const {dispatch} = store;
  const getState = () => store.getState();
  const photoPause = createAlarm(scheduleWithTimeout);
  const tickPause = createAlarm(scheduleWithTimeout);
  let photoFailures = 0;
  let tickFailures = 0;
  let uploading: {id: string; taskId: string; stop: () => void} | undefined;
  let isTicking = false;
  let wasOffline = false;

  async function upload(place: WorkPlace, photo: ProofPhoto) {
    const {id} = photo;
    const request = new AbortController();
    uploading = {id, taskId: place.taskId, stop: () => request.abort()};
    const onProgress = (progress: number) =>
      dispatch(uploadChanged({id, upload: {progress}}));
    let problem: string | undefined;
    try {
      onProgress(0);
      const {key} = await uploadPhoto(apiClient, photoFiles, photo, {
        onProgress,
        signal: request.signal,
      });
      photoFailures = 0;
      dispatch(proofStored({...place, id, key}));
    } catch (error) {
      if (!request.signal.aborted) problem = failureOf(error).message;
      if (problem && mayPass(error))
        photoPause.set(backoffMs(photoFailures++), () =>
          dispatch(uploadsRetried()),
        );
    }
    dispatch(uploadChanged({id, upload: problem ? {problem} : undefined}));
    uploading = undefined;
    carryOn();
  }

  async function tick(place: WorkPlace, checked: string[]) {
    const {userId, taskId} = place;
    isTicking = true;
    try {
      const task = await dispatch(
        tasksApi.endpoints.tickTask.initiate(
          {id: taskId, checked},
          {track: false},
        ),
      ).unwrap();
      tickFailures = 0;
      if (selectUser(getState())?.id === userId) dispatch(storeTask(task));
    } catch (error) {
      if (mayPass(error)) tickPause.set(backoffMs(tickFailures++), carryOn);
    }
    // Refused ticks go too: the task has moved on.
    if (!tickPause.isSet()) dispatch(ticksSent({...place, checked}));
    isTicking = false;
    carryOn();
  }

  function sendNext(place: WorkPlace) {
    const {photos, checked} = selectTaskWork(getState(), place.taskId);
    const uploads = selectUploads(getState());
    const waiting = photos.find(photo => !photo.storedAs && !uploads[photo.id]);
    if (waiting && !uploading) void upload(place, waiting);
    if (checked && !isTicking && !tickPause.isSet()) void tick(place, checked);
  }

  function discardHandedIn(place: WorkPlace) {
    const {photos} = selectTaskWork(getState(), place.taskId);
    if (photos.length === 0) return;
    const keys = handedInKeys(getState(), place.taskId);
    const done = photos.filter(({storedAs = ''}) => keys.includes(storedAs));
    if (done.length > 0) dispatch(discardProof(place, done));
  }

  function carryOn() {
    const state = getState();
    if (uploading) {
      const {id, taskId, stop} = uploading;
      const {photos} = selectTaskWork(state, taskId);
      if (!photos.some(photo => photo.id === id)) stop();
    }
    const isOffline = selectIsOffline(state);
    const isBack = wasOffline && !isOffline;
    wasOffline = isOffline;
    if (isBack) dispatch(uploadsRetried());

    const userId = selectUser(state)?.id;
    if (!userId) return;
    for (const taskId of Object.keys(selectWorkByTask(state))) {
      discardHandedIn({userId, taskId});
      if (!isOffline) sendNext({userId, taskId});
    }
  }

  store.subscribe(carryOn);
  carryOn();
}
