import {useIsFocused} from '@react-navigation/native';
import {useEffect, useSyncExternalStore} from 'react';
import {isInForeground, watchForeground} from 'src/device/foreground';
import {useAppDispatch} from 'src/redux/hooks';
import {chatClosed, chatOpened, messageSeen} from 'src/redux/live/chatSlice';

/** Tells the store which chat is on screen, and up to which message it has been seen. */
export function useOpenChat(
  conversationId: string,
  seenId: string | null | undefined,
) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isInFront = useSyncExternalStore(watchForeground, isInForeground);

  useEffect(() => {
    if (!isFocused) return;
    dispatch(chatOpened(conversationId));
    return () => void dispatch(chatClosed(conversationId));
  }, [dispatch, conversationId, isFocused]);

  useEffect(() => {
    if (seenId && isFocused && isInFront) {
      dispatch(messageSeen({conversationId, id: seenId}));
    }
  }, [dispatch, conversationId, seenId, isFocused, isInFront]);
}
