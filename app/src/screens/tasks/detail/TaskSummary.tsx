import type {Task} from '@staffroom/protocol';
import {StyleSheet, View} from 'react-native';
import {Tag} from 'src/components/badges/Tag';
import {Text} from 'src/components/text/Text';
import {spacing} from 'src/theme';

import {PRIORITY_LOOKS, STATUS_LOOKS} from '../labels';
import {TaskFacts} from './TaskFacts';

type Props = {task: Task; now: number};

export function TaskSummary({task, now}: Props) {
  return (
    <View style={styles.summary}>
      <Text role="heading" variant="title" selectable>
        {task.title}
      </Text>
      <View style={styles.tags}>
        <Tag {...STATUS_LOOKS[task.status]} />
        <Tag {...PRIORITY_LOOKS[task.priority]} />
        {task.proofRequired && (
          <Tag label="Photo required" tone="neutral" icon="camera-outline" />
        )}
      </View>
      {task.description !== '' && (
        <Text variant="input" color="textExplanatory" selectable>
          {task.description}
        </Text>
      )}
      <TaskFacts task={task} now={now} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.md},
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
