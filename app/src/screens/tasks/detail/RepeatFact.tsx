import {type Task, hasRole} from '@staffroom/protocol';
import {Button} from 'src/components/buttons/Button';
import {Icon} from 'src/components/text/Icon';
import {useDialog} from 'src/contexts/DialogContext';
import {useToast} from 'src/contexts/ToastContext';
import {problemLabel} from 'src/helpers/problemLabel';
import {useMe} from 'src/hooks/account/useMe';
import {tasksApi} from 'src/redux/tasksApi';

import {RHYTHM_LOOKS} from '../labels';
import {Fact} from './Fact';

type Props = {repeat: NonNullable<Task['repeat']>; creatorId: string};

export function RepeatFact({repeat, creatorId}: Props) {
  const me = useMe();
  const dialog = useDialog();
  const toast = useToast();
  const [stopRepeat, {isLoading}] = tasksApi.useStopRepeatMutation();

  async function stop() {
    const isSure = await dialog.confirm({
      title: 'Stop repeating?',
      message: 'No more tasks will be made. Those already made stay.',
      confirmLabel: 'Stop',
      cancelLabel: 'Keep repeating',
    });
    if (!isSure) return;
    const {error} = await stopRepeat(repeat.id);
    if (error) toast.error(problemLabel(error));
    else toast.show('It no longer repeats');
  }

  return (
    <Fact
      label="Repeats"
      value={RHYTHM_LOOKS[repeat.rhythm].label}
      picture={<Icon name="repeat" color="textSecondary" />}
      right={
        (me.id === creatorId || hasRole(me, 'superAdmin')) && (
          <Button
            compact
            variant="text"
            label="Stop repeating"
            loading={isLoading}
            onPress={() => void stop()}
          />
        )
      }
    />
  );
}
