import AsyncStorage from '@react-native-async-storage/async-storage';
import {combineReducers} from '@reduxjs/toolkit';
import {createTransform, persistReducer} from 'redux-persist';

import {api} from './api';
import {authSlice} from './authSlice';
import {callSlice} from './calls/callSlice';
import {liveReducers} from './live';
import {locationSlice} from './location/locationSlice';
import {photoDraftsSlice} from './photoDraftsSlice';
import {searchApi} from './searchApi';
import {repliesToStore} from './storedReplies';
import {taskWorkSlice} from './taskWork/taskWorkSlice';
import {topicChanges} from './topicChanges';

// With a timeout, slow storage would start the app empty and then be overwritten.
const stored = {storage: AsyncStorage, timeout: 0};

// RTK Query drops an outdated reply that no screen is showing. Offline it is better than nothing,
// and a screen that opens asks again anyway.
const keepOutdatedReplies: typeof api.reducer = (state, action) =>
  state && api.internalActions.removeQueryResult.match(action)
    ? state
    : api.reducer(state, action);

export const rootReducer = combineReducers({
  auth: persistReducer(
    {...stored, key: 'auth', whitelist: ['user', 'serverUrl']},
    authSlice.reducer,
  ),
  [api.reducerPath]: persistReducer(
    {
      ...stored,
      key: 'replies',
      whitelist: ['queries'],
      transforms: [
        createTransform(repliesToStore, null, {whitelist: ['queries']}),
      ],
    },
    keepOutdatedReplies,
  ),
  [searchApi.reducerPath]: searchApi.reducer,
  topicChanges,
  call: callSlice.reducer,
  location: locationSlice.reducer,
  photoDrafts: persistReducer(
    {...stored, key: 'photoDrafts'},
    photoDraftsSlice.reducer,
  ),
  taskWork: persistReducer(
    {...stored, key: 'taskWork', whitelist: ['byUser']},
    taskWorkSlice.reducer,
  ),
  ...liveReducers,
});
