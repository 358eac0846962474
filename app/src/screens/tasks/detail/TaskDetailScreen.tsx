import {failureOf} from 'src/apis/ApiError';
import {Screen} from 'src/components/layout/Screen';
import {ScreenHeader} from 'src/components/layout/ScreenHeader';
import {ListState} from 'src/components/lists/ListState';
import {useFollowTopic} from 'src/hooks/requests/useFollowTopic';
import {useIsOffline} from 'src/hooks/requests/useIsOffline';
import type {ScreenProps} from 'src/navigation/types';
import {useAppSelector} from 'src/redux/hooks';
import {selectTask, tasksApi} from 'src/redux/tasksApi';

import {TaskDetail} from './TaskDetail';

export function TaskDetailScreen({
  navigation,
  route,
}: ScreenProps<'TaskDetail'>) {
  const {taskId} = route.params;
  const query = tasksApi.useTaskQuery(taskId);
  useFollowTopic('tasks', query);
  const {error, isFetching, refetch} = query;
  const task = useAppSelector(state => selectTask(state, taskId));
  const offline = useIsOffline();
  const failure = error && failureOf(error);

  return (
    <Screen>
      <ScreenHeader title="Task" onBack={() => navigation.goBack()} />
      {task ? (
        <TaskDetail key={taskId} stored={task} />
      ) : (
        <ListState
          loading={isFetching}
          offline={offline}
          error={failure?.code === 'not_found' ? undefined : failure?.message}
          onRetry={() => void refetch()}
          empty={{
            icon: 'clipboard-remove-outline',
            title: 'No such task',
            message: 'The link may be incomplete. Go back and look under Team.',
          }}
        />
      )}
    </Screen>
  );
}
