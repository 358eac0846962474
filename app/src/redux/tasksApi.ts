import {
  type Page,
  type Task,
  type TaskCommand,
  type TaskEvent,
  type TaskFilter,
  type TaskInput,
  type TaskPage,
  taskConflictSchema,
  taskEndpoints,
} from '@staffroom/protocol';
import {failureOf} from 'src/apis/ApiError';

import {api, byCursor, call} from './api';
import type {RootState} from './store';

export const tasksApi = api.injectEndpoints({
  endpoints: build => ({
    tasks: build.infiniteQuery<TaskPage, TaskFilter, string | null>({
      infiniteQueryOptions: byCursor,
      query: ({queryArg, pageParam}) =>
        call(taskEndpoints.list, {
          query: {...queryArg, cursor: pageParam ?? undefined},
        }),
      providesTags: ['tasks'],
    }),
    task: build.query<Task, string>({
      query: id => call(taskEndpoints.get, {params: {id}}),
      providesTags: ['tasks'],
    }),
    taskHistory: build.infiniteQuery<Page<TaskEvent>, string, string | null>({
      infiniteQueryOptions: byCursor,
      query: ({queryArg: id, pageParam}) =>
        call(taskEndpoints.history, {
          params: {id},
          query: {cursor: pageParam ?? undefined},
        }),
      providesTags: ['tasks'],
    }),
    createTask: build.mutation<Task, {input: TaskInput; key: string}>({
      query: ({input, key}) => call(taskEndpoints.create, {body: input}, key),
      invalidatesTags: task => (task ? ['tasks'] : []),
    }),
    actOnTask: build.mutation<
      Task,
      {id: string; command: TaskCommand; key: string}
    >({
      query: ({id, command, key}) =>
        call(taskEndpoints.act, {params: {id}, body: command}, key),
      // Invalidating drops the copies that are not on screen, so a lost connection must not.
      invalidatesTags: (task, error) =>
        task || error?.code === 'conflict' ? ['tasks'] : [],
    }),
  }),
});

/** Shows a task that a reply brought, without waiting for it to be read again. */
export const storeTask = (task: Task) =>
  tasksApi.util.upsertQueryEntries([
    {endpointName: 'task', arg: task.id, value: task},
  ]);

export const taskInConflict = (error: unknown) =>
  taskConflictSchema.safeParse(failureOf(error).body).data?.task;

/** The newest copy held, so that a task seen only in a list opens at once, and offline. */
export function selectTask(state: RootState, id: string) {
  const {endpoints, util} = tasksApi;
  return util
    .selectCachedArgsForQuery(state, 'tasks')
    .flatMap(filter => endpoints.tasks.select(filter)(state).data?.pages ?? [])
    .flatMap(page => page.items.filter(task => task.id === id))
    .reduce(
      (newest, task) =>
        newest && newest.version >= task.version ? newest : task,
      endpoints.task.select(id)(state).data,
    );
}
