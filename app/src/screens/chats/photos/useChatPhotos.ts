import {type User, messageTextField} from '@staffroom/protocol';
import {useToast} from 'src/contexts/ToastContext';
import {usePhotoDraft} from 'src/hooks/photos/usePhotoDraft';
import {live} from 'src/redux/live';

import {mentionedIds} from '../conversation/mentions';

const PHOTOS_AT_ONCE = 10;

export type PhotoTarget = {
  conversationId: string;
  /** Those whom a caption can mention. */
  colleagues: User[];
  replyToId?: string;
  onSent?: () => void;
};

export function useChatPhotos({
  conversationId,
  colleagues,
  replyToId,
  onSent,
}: PhotoTarget) {
  const toast = useToast();
  const place = `chat/${conversationId}`;
  const draft = usePhotoDraft(place);
  const problem = messageTextField.safeParse(draft.caption).error?.issues[0]
    ?.message;

  /** One message for each photo: the first is the reply, and the last carries the caption. */
  async function send() {
    // Taken first, so that a double tap sends once.
    const {photos, caption} = draft.take();
    for (const [index, photo] of photos.entries()) {
      try {
        const text =
          index === photos.length - 1 ? messageTextField.parse(caption) : '';
        await live().queue({
          kind: 'message',
          conversationId,
          photo,
          text,
          mentionIds: mentionedIds(text, colleagues),
          replyToId: index === 0 ? replyToId : undefined,
        });
      } catch {
        draft.change({photos: photos.slice(index), caption});
        toast.error(
          'Not sent: the photos could not be queued on this device. Free some space and try again.',
        );
        return;
      }
    }
    onSent?.();
  }

  return {
    draft,
    problem,
    send,
    place,
    room: PHOTOS_AT_ONCE - draft.photos.length,
  };
}
