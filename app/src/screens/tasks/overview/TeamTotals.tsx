import {OVERVIEW_DAYS, type Workload} from '@staffroom/protocol';
import {StyleSheet, View} from 'react-native';
import {Text} from 'src/components/text/Text';
import {radii, spacing, tones} from 'src/theme';

import {onTimeShare} from './onTimeShare';

type Props = {workloads: Workload[]};

export function TeamTotals({workloads}: Props) {
  const sum = (figure: Exclude<keyof Workload, 'userId'>) =>
    workloads.reduce((total, workload) => total + workload[figure], 0);
  const overdue = sum('overdue');
  const done = sum('done');
  const totals = [
    {label: 'Open', figure: sum('open'), ...tones.info},
    {
      label: 'Overdue',
      figure: overdue,
      ...tones[overdue > 0 ? 'danger' : 'neutral'],
    },
    {
      label: 'On time',
      figure: onTimeShare({done, doneOnTime: sum('doneOnTime')}),
      ...tones[done > 0 ? 'success' : 'neutral'],
    },
  ];
  return (
    <View style={styles.summary}>
      <View style={styles.totals}>
        {totals.map(({label, figure, fill, ink}) => (
          <View
            key={label}
            accessible
            style={[styles.total, {backgroundColor: fill}]}>
            <Text variant="title" style={{color: ink}}>
              {figure}
            </Text>
            <Text variant="captionStrong" style={{color: ink}}>
              {label}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        On time counts the work done in the last {OVERVIEW_DAYS} days.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.sm, padding: spacing.gutter},
  totals: {flexDirection: 'row', gap: spacing.sm},
  total: {flex: 1, padding: spacing.md, borderRadius: radii.field},
});
