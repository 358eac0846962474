import {FlashList} from '@shopify/flash-list';
import type {TaskFilter} from '@staffroom/protocol';
import {StyleSheet} from 'react-native';
import {failureOf} from 'src/apis/ApiError';
import {Banner} from 'src/components/feedback/Banner';
import {Spinner} from 'src/components/feedback/Spinner';
import {ListState} from 'src/components/lists/ListState';
import {useIsOffline} from 'src/hooks/requests/useIsOffline';
import {useNow} from 'src/hooks/ui/useNow';
import {usePullToRefresh} from 'src/hooks/ui/usePullToRefresh';
import {useAppNavigation} from 'src/navigation/useAppNavigation';
import {tasksApi} from 'src/redux/tasksApi';
import {sizes, spacing} from 'src/theme';

import {TaskCard} from './TaskCard';

const NOTHING_YET = {
  mine: {
    title: 'Nothing to do',
    message: 'When a manager gives you a task, it appears here.',
  },
  assignedByMe: {
    title: 'Nothing handed out',
    message: 'Tap the pink button to give a colleague a task.',
  },
  team: {
    title: 'No tasks yet',
    message: 'Every task that a manager hands out appears here.',
  },
};

type Props = {filter: TaskFilter; onClearFilters: () => void};

export function TaskList({filter, onClearFilters}: Props) {
  const navigation = useAppNavigation();
  const offline = useIsOffline();
  const now = useNow();
  const {
    data,
    error,
    refetch,
    fetchNextPage,
    hasNextPage,
    isFetching,
    isFetchingNextPage,
  } = tasksApi.useTasksInfiniteQuery(filter);
  const pullToRefresh = usePullToRefresh(refetch);
  const tasks = data?.pages.flatMap(page => page.items) ?? [];
  const retry = () => void refetch();

  const empty =
    filter.status || filter.priority
      ? ({
          icon: 'filter-variant',
          title: 'No tasks match',
          message: 'Nothing here has that status and priority.',
          action: {label: 'Clear filters', onPress: onClearFilters},
        } as const)
      : ({
          icon: 'clipboard-check-outline',
          ...NOTHING_YET[filter.view],
        } as const);

  return (
    <>
      {error && !offline && tasks.length > 0 && (
        <Banner
          message="This list may be out of date."
          action={{label: 'Try again', onPress: retry}}
        />
      )}
      <FlashList
        {...pullToRefresh}
        data={tasks}
        keyExtractor={task => task.id}
        renderItem={({item: task}) => (
          <TaskCard
            task={task}
            now={now}
            shows={filter.view === 'mine' ? 'creator' : 'assignee'}
            onPress={() => navigation.navigate('TaskDetail', {taskId: task.id})}
          />
        )}
        onEndReached={() => {
          if (hasNextPage) void fetchNextPage();
        }}
        // A task that arrives at the top must be seen, not pushed out of view.
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.list}
        ListFooterComponent={isFetchingNextPage ? <Spinner /> : null}
        ListEmptyComponent={
          <ListState
            loading={!data && isFetching}
            offline={!data && offline}
            error={error && !data ? failureOf(error).message : undefined}
            onRetry={retry}
            empty={empty}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: sizes.floatingClearance,
  },
});
