import type {TaskRepeat} from '@staffroom/protocol';
import {StyleSheet} from 'react-native';
import {Button} from 'src/components/buttons/Button';
import {ListRow} from 'src/components/lists/ListRow';
import {useDialog} from 'src/contexts/DialogContext';
import {useToast} from 'src/contexts/ToastContext';
import {momentLabel} from 'src/helpers/momentLabel';
import {problemLabel} from 'src/helpers/problemLabel';
import {usePerson} from 'src/hooks/people/usePerson';
import {tasksApi} from 'src/redux/tasksApi';
import {spacing} from 'src/theme';

import {RHYTHM_LOOKS, UNKNOWN_PERSON} from '../labels';

type Props = {repeat: TaskRepeat; now: number};

export function RepeatRow({repeat, now}: Props) {
  const dialog = useDialog();
  const toast = useToast();
  const [stopRepeat, {isLoading}] = tasksApi.useStopRepeatMutation();
  const name = usePerson(repeat.assigneeId)?.displayName ?? UNKNOWN_PERSON;

  async function stop() {
    const confirmed = await dialog.confirm({
      title: 'Stop repeating?',
      message: `${name} gets no more of “${repeat.title}”. The tasks already made stay.`,
      confirmLabel: 'Stop repeating',
    });
    if (!confirmed) return;
    const {error} = await stopRepeat(repeat.id);
    if (error) toast.error(problemLabel(error));
    else toast.show('Repeat stopped');
  }

  return (
    <ListRow
      filled
      style={styles.row}
      title={repeat.title}
      subtitle={`${RHYTHM_LOOKS[repeat.rhythm].label} · ${name}\nLatest: ${momentLabel(repeat.latestDueAt, now)}`}
      right={
        <Button
          compact
          variant="secondary"
          label="Stop"
          loading={isLoading}
          onPress={stop}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: spacing.gutter,
    marginTop: spacing.md,
    marginBottom: 0,
  },
});
