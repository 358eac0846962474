import {configureStore} from '@reduxjs/toolkit';
import {PERSIST, REGISTER} from 'redux-persist';

import {api} from './api';
import {rootReducer} from './rootReducer';
import {searchApi} from './searchApi';
import {sessionListener} from './sessionListener';

export const createStore = () =>
  configureStore({
    reducer: rootReducer,
    // The development checks walk the whole state on each action, which a long chat makes slow.
    middleware: defaults =>
      defaults({
        immutableCheck: false,
        serializableCheck: {
          ignoreState: true,
          ignoredActions: [PERSIST, REGISTER],
        },
      }).concat(
        api.middleware,
        searchApi.middleware,
        sessionListener.middleware,
      ),
  });

export type AppStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = AppStore['dispatch'];
