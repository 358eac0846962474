import {useAppSelector} from 'src/redux/hooks';
import {selectServerUnreachable} from 'src/redux/live';

/** True with no network, and with one that does not lead to the server. */
export const useIsOffline = () =>
  useAppSelector(
    state => !state.api.config.online || selectServerUnreachable(state),
  );
