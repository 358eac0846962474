import type {Task} from '@staffroom/protocol';
import {StyleSheet, View} from 'react-native';
import {Tag} from 'src/components/badges/Tag';
import {spacing} from 'src/theme';

import {PRIORITY_LOOKS, STATUS_LOOKS} from '../labels';

type Props = {task: Task};

export function TaskTags({task}: Props) {
  return (
    <View style={styles.tags}>
      <Tag {...STATUS_LOOKS[task.status]} />
      <Tag {...PRIORITY_LOOKS[task.priority]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
