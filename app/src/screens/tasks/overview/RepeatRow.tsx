import type {TaskRepeat} from '@staffroom/protocol';
import {StyleSheet} from 'react-native';
import {Button} from 'src/components/buttons/Button';
import {ListRow} from 'src/components/lists/ListRow';
import {momentLabel} from 'src/helpers/momentLabel';
import {usePerson} from 'src/hooks/people/usePerson';
import {spacing} from 'src/theme';

import {RHYTHM_LOOKS, UNKNOWN_PERSON} from '../labels';
import {useStopRepeat} from '../useStopRepeat';

type Props = {repeat: TaskRepeat; now: number};

export function RepeatRow({repeat, now}: Props) {
  const name = usePerson(repeat.assigneeId)?.displayName ?? UNKNOWN_PERSON;
  const {stop, isLoading} = useStopRepeat(
    repeat.id,
    `${name} gets no more of “${repeat.title}”.`,
  );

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
