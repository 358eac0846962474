import {CommonActions} from '@react-navigation/native';

import {navigationRef} from './navigationRef';
import type {RootParamList} from './types';

/** Opens a chat straight over the tabs, so that Back skips the screens that led to it. */
export function showConversation(params: RootParamList['Conversation']) {
  const root = navigationRef.getRootState();
  if (!root) return;
  navigationRef.dispatch({
    ...CommonActions.reset({
      ...root,
      index: 1,
      routes: [...root.routes.slice(0, 1), {name: 'Conversation', params}],
    }),
    target: root.key,
  });
}
