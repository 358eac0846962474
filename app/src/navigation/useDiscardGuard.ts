import {usePreventRemove} from '@react-navigation/native';
import {useDialog} from 'src/contexts/DialogContext';

import {useAppNavigation} from './useAppNavigation';

/** Asks before a screen with unsaved text is left, by any way back. */
export function useDiscardGuard(hasUnsavedText: boolean) {
  const navigation = useAppNavigation();
  const dialog = useDialog();
  usePreventRemove(hasUnsavedText, ({data}) => {
    void dialog
      .confirm({
        title: 'Discard what you typed?',
        message: 'It has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        danger: true,
      })
      .then(confirmed => confirmed && navigation.dispatch(data.action));
  });
}
