import {messageTextField} from '@staffroom/protocol';
import {useToast} from 'src/contexts/ToastContext';
import {useMe} from 'src/hooks/account/useMe';
import {useAppSelector, useAppStore} from 'src/redux/hooks';
import {live} from 'src/redux/live';
import {draftChanged} from 'src/redux/live/draftsSlice';

export function useComposer(conversationId: string, onQueued: () => void) {
  const store = useAppStore();
  const toast = useToast();
  // With the user in it, text that is put back after a sign-out cannot reach the next person.
  const key = `${useMe().id}/${conversationId}`;
  const draft = useAppSelector(state => state.drafts[key] ?? '');
  const checked = messageTextField.safeParse(draft);

  const currentDraft = () => store.getState().drafts[key] ?? '';
  const setDraft = (text: string) =>
    void store.dispatch(draftChanged({key, text}));

  async function send() {
    const {data: text} = messageTextField.safeParse(currentDraft());
    if (!text) return;
    // Cleared first, so that a double tap sends once and the next words start afresh.
    setDraft('');
    try {
      await live().queue({kind: 'text', conversationId, text});
      onQueued();
    } catch {
      setDraft([text, currentDraft()].filter(Boolean).join('\n'));
      toast.error(
        'Not sent: it could not be saved on this device. Free some space and try again.',
      );
    }
  }

  return {
    draft,
    setDraft,
    send,
    canSend: Boolean(checked.data),
    problem: checked.error?.issues[0]?.message,
  };
}
