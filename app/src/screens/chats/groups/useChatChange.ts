import {useState} from 'react';
import {failureOf} from 'src/apis/ApiError';
import {useToast} from 'src/contexts/ToastContext';
import {useIsOffline} from 'src/hooks/requests/useIsOffline';

/** Sends a change that cannot wait in the outbox, and says so if it fails. */
export function useChatChange() {
  const toast = useToast();
  const isOffline = useIsOffline();
  const [isSending, setSending] = useState(false);

  /** Resolves to whether the change was made. */
  async function send(request: () => Promise<unknown>) {
    setSending(true);
    try {
      await request();
      return true;
    } catch (error) {
      toast.error(failureOf(error).message);
      return false;
    } finally {
      setSending(false);
    }
  }

  return {send, isSending, isBlocked: isOffline || isSending};
}
