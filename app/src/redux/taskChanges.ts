import type {UnknownAction} from '@reduxjs/toolkit';

import {api} from './api';

/** Rises whenever anybody's task has changed, or may have while the socket was down. */
export const taskChanges = (count = 0, action: UnknownAction) =>
  api.util.invalidateTags.match(action) && action.payload.includes('tasks')
    ? count + 1
    : count;
