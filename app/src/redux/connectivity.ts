import {selectServerUnreachable} from './live';
import type {RootState} from './store';

/** True with no network, and with one that does not lead to the server. */
export const selectIsOffline = (state: RootState) =>
  !state.api.config.online || selectServerUnreachable(state);
