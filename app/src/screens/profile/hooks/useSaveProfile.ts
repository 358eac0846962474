import {type InputOf, userEndpoints} from '@staffroom/protocol';
import {apiClient} from 'src/apis/client';
import {useToast} from 'src/contexts/ToastContext';
import {useAppDispatch} from 'src/redux/hooks';
import {peopleReceived} from 'src/redux/live/peopleSlice';

type Change = InputOf<typeof userEndpoints.changeMe>['body'];

/** Rejects when the change was not saved. */
export function useSaveProfile() {
  const dispatch = useAppDispatch();
  const toast = useToast();
  return async (body: Change, confirmation: string) => {
    const user = await apiClient.request(userEndpoints.changeMe, {body});
    dispatch(peopleReceived([user]));
    toast.show(confirmation);
  };
}
