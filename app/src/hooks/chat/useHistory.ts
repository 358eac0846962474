import {useEffect, useState} from 'react';
import {failureOf} from 'src/apis/ApiError';
import {useIsOffline} from 'src/hooks/requests/useIsOffline';
import {useAppSelector} from 'src/redux/hooks';
import {live} from 'src/redux/live';
import {selectHasOlder} from 'src/redux/live/chatSelectors';

/** Enough to fill a screen, so that there is something to scroll before more is asked for. */
const SCREENFUL = 20;

/** Pages older messages in: by itself until the screen is full, and then on request. */
export function useHistory(conversationId: string, shownCount: number) {
  const hasOlder = useAppSelector(state =>
    selectHasOlder(state, conversationId),
  );
  const isOffline = useIsOffline();
  const [isAsked, setAsked] = useState(false);
  const [error, setError] = useState<string>();
  const [pagesLoaded, setPagesLoaded] = useState(0);
  const isWanted =
    hasOlder && !isOffline && !error && (isAsked || shownCount < SCREENFUL);

  useEffect(() => {
    if (!isWanted) return;
    live()
      .loadOlder(conversationId)
      .then(
        () => {
          setAsked(false);
          setPagesLoaded(count => count + 1);
        },
        (failure: unknown) => setError(failureOf(failure).message),
      );
  }, [isWanted, conversationId, pagesLoaded]);

  return {
    hasOlder,
    isOffline,
    error,
    loadOlder: () => {
      setError(undefined);
      setAsked(true);
    },
  };
}

export type History = ReturnType<typeof useHistory>;
