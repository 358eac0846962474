import {useDialog} from 'src/contexts/DialogContext';
import {useAppDispatch, useAppSelector} from 'src/redux/hooks';
import {selectUnsentCount} from 'src/redux/live';
import {signOut} from 'src/redux/session';

function questionFor(unsent: number) {
  if (unsent === 0) {
    return {
      title: 'Sign out?',
      message:
        'Your chats, tasks and drafts will be cleared from this device. Everything that you sent is kept.',
      confirmLabel: 'Sign out',
    };
  }
  return {
    title:
      unsent === 1
        ? '1 message is not sent yet'
        : `${unsent} messages are not sent yet`,
    message:
      'Signing out deletes what has not been sent. Stay signed in until you are connected, and it will go.',
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    danger: true,
  };
}

export function useSignOut() {
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const unsent = useAppSelector(selectUnsentCount);
  return async () => {
    if (await dialog.confirm(questionFor(unsent))) await dispatch(signOut());
  };
}
