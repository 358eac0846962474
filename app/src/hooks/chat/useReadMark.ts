import {useEffect} from 'react';
import {live} from 'src/redux/live';

export function useReadMark(
  conversationId: string,
  seenId: string | undefined,
) {
  useEffect(() => {
    if (seenId === undefined) return;
    live()
      .queue({kind: 'read', conversationId, lastReadMessageId: seenId})
      // A mark that could not be stored is covered by the next one.
      .catch(() => undefined);
  }, [conversationId, seenId]);
}
