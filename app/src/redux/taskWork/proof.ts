import {ApiError} from 'src/apis/ApiError';
import {photoFiles} from 'src/device/photoFiles';

import {selectIsOffline} from '../connectivity';
import type {AppDispatch, AppStore} from '../store';
import {
  type ProofPhoto,
  type WorkPlace,
  proofRemoved,
  selectTaskWork,
  selectUploads,
  uploadsRetried,
} from './taskWorkSlice';

/** Removes their files too. */
export const discardProof =
  (place: WorkPlace, photos: ProofPhoto[]) => (dispatch: AppDispatch) => {
    const ids = photos.map(({id}) => id);
    dispatch(proofRemoved({...place, ids}));
    // A file that will not go now goes at sign-out.
    void Promise.allSettled(ids.map(id => photoFiles.remove(id)));
  };

/** The keys of a task's proof, once all of it is uploaded. Fails as soon as a photo does. */
export function uploadedProof(store: AppStore, taskId: string) {
  store.dispatch(uploadsRetried());
  return new Promise<string[]>((resolve, reject) => {
    function look() {
      const state = store.getState();
      const {photos} = selectTaskWork(state, taskId);
      const keys = photos.flatMap(photo => photo.storedAs ?? []);
      const problem = photos
        .map(({id}) => selectUploads(state)[id]?.problem)
        .find(Boolean);
      if (keys.length === photos.length) resolve(keys);
      else if (selectIsOffline(state))
        reject(new ApiError({code: 'offline', message: 'No connection'}));
      else if (problem)
        reject(new ApiError({code: 'unavailable', message: problem}));
      else return;
      unsubscribe();
    }
    const unsubscribe = store.subscribe(look);
    look();
  });
}
