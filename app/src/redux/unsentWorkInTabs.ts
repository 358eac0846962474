import {isAnyOf} from '@reduxjs/toolkit';
import {otherTabs} from 'src/device/otherTabs';

import {photoDraftChanged} from './photoDraftsSlice';
import {sessionListener} from './sessionListener';
import type {AppStore} from './store';
import {isWorkEdit} from './taskWork/taskWorkSlice';

const isShared = isAnyOf(isWorkEdit, photoDraftChanged);

/**
 * Each browser tab stores the whole of its task work and photo drafts, so one that had missed a
 * photo would erase it. They therefore all make each other's changes.
 */
export function shareUnsentWork(store: AppStore) {
  sessionListener.startListening({
    predicate: action => isShared(action) && !('meta' in action),
    effect: action => otherTabs.tell(action),
  });
  otherTabs.listen(action => {
    if (isShared(action)) store.dispatch({...action, meta: 'fromAnotherTab'});
  });
}
