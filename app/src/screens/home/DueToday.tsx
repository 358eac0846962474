import {isSameDay, startOfDay} from 'date-fns';
import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {ListRow} from 'src/components/lists/ListRow';
import {Icon} from 'src/components/text/Icon';
import {useNow} from 'src/hooks/ui/useNow';
import {useAppNavigation} from 'src/navigation/useAppNavigation';
import {tasksApi} from 'src/redux/tasksApi';
import {colors, radii, spacing} from 'src/theme';

function countLabel(count: number) {
  if (count === 0) return 'No tasks due today';
  return count === 1 ? '1 task due today' : `${count} tasks due today`;
}

export function DueToday() {
  const navigation = useAppNavigation();
  const today = startOfDay(useNow()).getTime();
  const {data, fulfilledTimeStamp = 0, refetch} = tasksApi.useTaskCountsQuery();
  // A count from an earlier day says nothing about this one.
  const counts = isSameDay(fulfilledTimeStamp, today) ? data : undefined;

  const dayCounted = useRef(today);
  useEffect(() => {
    if (dayCounted.current !== today) void refetch();
    dayCounted.current = today;
  }, [today, refetch]);

  return (
    <ListRow
      filled
      chevron
      title={counts ? countLabel(counts.dueToday) : 'Tasks due today'}
      subtitle={
        counts?.overdue ? `${counts.overdue} overdue` : 'Open your tasks'
      }
      left={
        <View style={styles.disc}>
          <Icon name="clipboard-check-outline" color="accentText" />
        </View>
      }
      onPress={() =>
        navigation.navigate('Tabs', {screen: 'Tasks', params: {view: 'mine'}})
      }
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.md, paddingVertical: spacing.md},
  disc: {
    padding: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
});
