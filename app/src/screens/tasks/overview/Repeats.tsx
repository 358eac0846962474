import {hasRole} from '@staffroom/protocol';
import {LongList} from 'src/components/lists/LongList';
import {OutOfDate, ReadState} from 'src/components/lists/ReadState';
import {useMe} from 'src/hooks/account/useMe';
import {useFollowTopic} from 'src/hooks/requests/useFollowTopic';
import {useNow} from 'src/hooks/ui/useNow';
import {usePullToRefresh} from 'src/hooks/ui/usePullToRefresh';
import {tasksApi} from 'src/redux/tasksApi';

import {RepeatRow} from './RepeatRow';

export function Repeats() {
  const now = useNow();
  const query = tasksApi.useTaskRepeatsInfiniteQuery();
  // A super admin is shown everybody's.
  useFollowTopic('tasks', query, hasRole(useMe(), 'superAdmin'));
  const pullToRefresh = usePullToRefresh(query.refetch);
  return (
    <>
      {query.data && <OutOfDate {...query} />}
      <LongList
        {...pullToRefresh}
        data={query.data?.pages.flatMap(page => page.items) ?? []}
        keyExtractor={({id}) => id}
        renderItem={({item}) => <RepeatRow repeat={item} now={now} />}
        onEndReached={() => {
          if (query.hasNextPage) void query.fetchNextPage();
        }}
        ListEmptyComponent={
          <ReadState
            query={query}
            isKnown={!!query.data}
            empty={{
              icon: 'repeat',
              title: 'Nothing repeats',
              message:
                'Set a new task to repeat, and it is listed here until you stop it.',
            }}
          />
        }
      />
    </>
  );
}
