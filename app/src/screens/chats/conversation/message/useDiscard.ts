import {useDialog} from 'src/contexts/DialogContext';
import {useToast} from 'src/contexts/ToastContext';
import {live} from 'src/redux/live';

export const NOT_STORED = 'That could not be saved on this device. Try again.';

/** Drops a queued item. It asks first where that loses something that was written. */
export function useDiscard() {
  const {confirm} = useDialog();
  const toast = useToast();

  return async (clientId: string, what?: 'message' | 'edit') => {
    const isSure =
      !what ||
      (await confirm({
        title: `Discard this ${what}?`,
        message: 'It was never sent, and it will be gone.',
        confirmLabel: 'Discard',
        danger: true,
      }));
    if (!isSure) return;
    await live()
      .discard(clientId)
      .then(
        isDropped =>
          isDropped ||
          toast.error('It has just been sent. You can still delete it.'),
        () => toast.error(NOT_STORED),
      );
  };
}
