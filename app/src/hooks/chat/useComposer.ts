import {messageTextField} from '@staffroom/protocol';
import {useToast} from 'src/contexts/ToastContext';
import {useMe} from 'src/hooks/account/useMe';
import {useAppSelector, useAppStore} from 'src/redux/hooks';
import {live} from 'src/redux/live';
import {draftChanged, selectDraft} from 'src/redux/live/draftsSlice';

export function useComposer(conversationId: string, onQueued: () => void) {
  const store = useAppStore();
  const toast = useToast();
  const userId = useMe().id;
  const draft = useAppSelector(
    state => selectDraft(state, conversationId)?.text ?? '',
  );
  const checked = messageTextField.safeParse(draft);

  const currentDraft = () =>
    selectDraft(store.getState(), conversationId)?.text ?? '';
  const setDraft = (text: string) =>
    void store.dispatch(draftChanged({userId, conversationId, text}));

  async function send() {
    const {data: text} = messageTextField.safeParse(currentDraft());
    if (!text) return;
    // Cleared first, so that a double tap sends once and the next words start afresh.
    setDraft('');
    try {
      await live().queue({kind: 'message', conversationId, text});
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
