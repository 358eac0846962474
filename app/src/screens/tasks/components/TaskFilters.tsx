import {
  TASK_PRIORITIES,
  TASK_STATUSES,
  type TaskFilter,
} from '@staffroom/protocol';
import {StyleSheet, View} from 'react-native';
import {FilterPill} from 'src/components/buttons/FilterPill';
import {spacing} from 'src/theme';

import {PRIORITY_LOOKS, STATUS_LOOKS, optionsOf} from '../labels';

type Props = {
  filter: TaskFilter;
  onChange: (part: Partial<TaskFilter>) => void;
};

export function TaskFilters({filter, onChange}: Props) {
  return (
    <View style={styles.filters}>
      <FilterPill
        label="Status"
        options={optionsOf(TASK_STATUSES, STATUS_LOOKS)}
        value={TASK_STATUSES.find(status => status === filter.status)}
        onChange={status => onChange({status})}
      />
      <FilterPill
        label="Priority"
        options={optionsOf(TASK_PRIORITIES, PRIORITY_LOOKS)}
        value={filter.priority || undefined}
        onChange={priority => onChange({priority})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
});
