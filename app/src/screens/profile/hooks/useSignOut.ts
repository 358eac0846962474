import {useDialog} from 'src/contexts/DialogContext';
import {useAppDispatch, useAppSelector} from 'src/redux/hooks';
import {selectUnsentCount} from 'src/redux/live';
import {signOut} from 'src/redux/session';
import {selectUnsentProofCount} from 'src/redux/taskWork/taskWorkSlice';

const counted = (count: number, noun: string) =>
  count === 0 ? [] : [`${count} ${noun}${count === 1 ? '' : 's'}`];

function questionFor(messages: number, photos: number) {
  const unsent = messages + photos;
  if (unsent === 0) {
    return {
      title: 'Sign out?',
      message:
        'Your chats, tasks and drafts will be cleared from this device. Everything that you sent is kept.',
      confirmLabel: 'Sign out',
    };
  }
  const things = [
    ...counted(messages, 'message'),
    ...counted(photos, 'proof photo'),
  ];
  const advice =
    photos > 0
      ? 'Proof is sent when you mark its task done.'
      : 'Stay signed in until you are connected, and it will go.';
  return {
    title: `${things.join(' and ')} ${unsent === 1 ? 'is' : 'are'} not sent yet`,
    message: `Signing out deletes what has not been sent. ${advice}`,
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    danger: true,
  };
}

export function useSignOut() {
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const messages = useAppSelector(selectUnsentCount);
  const photos = useAppSelector(selectUnsentProofCount);
  return async () => {
    if (await dialog.confirm(questionFor(messages, photos)))
      await dispatch(signOut());
  };
}
