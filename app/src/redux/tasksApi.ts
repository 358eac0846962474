import {
  type DayQuery,
  type InputOf,
  type Page,
  type Task,
  type TaskBatch,
  type TaskCommand,
  type TaskCounts,
  type TaskEvent,
  type TaskFilter,
  type TaskRepeat,
  type Workload,
  taskConflictSchema,
  taskEndpoints,
} from '@staffroom/protocol';
import {startOfToday, startOfTomorrow} from 'date-fns';
import {type Failure, failureOf} from 'src/apis/ApiError';

import {api, byCursor, call} from './api';
import {searchApi} from './searchApi';
import type {RootState} from './store';

export type TaskEdit = InputOf<typeof taskEndpoints.edit>['body'];

// Read as each request leaves. In the cache key it would empty every list at midnight.
const phonesDay = (): DayQuery => ({
  dayStartsAt: startOfToday().toISOString(),
  dayEndsAt: startOfTomorrow().toISOString(),
});

const taskPages = {
  infiniteQueryOptions: byCursor,
  query: (page: {queryArg: TaskFilter; pageParam: string | null}) =>
    call(taskEndpoints.list, {
      query: {
        ...page.queryArg,
        ...phonesDay(),
        cursor: page.pageParam ?? undefined,
      },
    }),
};

/** A conflict also proves that what the phone holds is out of date. */
const afterChange = (_: unknown, error?: Failure) =>
  !error || error.code === 'conflict'
    ? (['taskActedOn', 'myTasks'] as const)
    : [];

/** What is about everybody's tasks has no topic's tag: it follows them only while it is in view. */
export const tasksApi = api.injectEndpoints({
  endpoints: build => ({
    /** A whole view. With any filter, use `taskSearchApi`. */
    tasks: build.infiniteQuery<
      Page<Task>,
      Pick<TaskFilter, 'view'>,
      string | null
    >({
      ...taskPages,
      providesTags: (_, __, {view}) => (view === 'team' ? [] : ['myTasks']),
    }),
    taskCounts: build.query<TaskCounts, void>({
      query: () => call(taskEndpoints.counts, {query: phonesDay()}),
      providesTags: ['myTasks'],
    }),
    taskOverview: build.query<Page<Workload>, void>({
      query: () => call(taskEndpoints.overview, {}),
    }),
    taskRepeats: build.infiniteQuery<Page<TaskRepeat>, void, string | null>({
      infiniteQueryOptions: byCursor,
      query: ({pageParam}) =>
        call(taskEndpoints.repeats, {query: {cursor: pageParam ?? undefined}}),
      providesTags: ['myTasks'],
    }),
    task: build.query<Task, string>({
      query: id => call(taskEndpoints.get, {params: {id}}),
      providesTags: ['taskActedOn'],
    }),
    taskHistory: build.infiniteQuery<Page<TaskEvent>, string, string | null>({
      infiniteQueryOptions: byCursor,
      query: ({queryArg: id, pageParam}) =>
        call(taskEndpoints.history, {
          params: {id},
          query: {cursor: pageParam ?? undefined},
        }),
      providesTags: ['taskActedOn'],
    }),
    createTasks: build.mutation<
      {items: Task[]},
      {input: TaskBatch; key: string}
    >({
      query: ({input, key}) =>
        call(taskEndpoints.createMany, {body: input}, key),
      invalidatesTags: afterChange,
    }),
    editTask: build.mutation<Task, {id: string; edit: TaskEdit; key: string}>({
      query: ({id, edit, key}) =>
        call(taskEndpoints.edit, {params: {id}, body: edit}, key),
      invalidatesTags: afterChange,
    }),
    tickTask: build.mutation<Task, {id: string; checked: string[]}>({
      query: ({id, checked}) =>
        call(taskEndpoints.tick, {params: {id}, body: {checked}}),
      invalidatesTags: afterChange,
    }),
    actOnTask: build.mutation<
      Task,
      {id: string; command: TaskCommand; key: string}
    >({
      query: ({id, command, key}) =>
        call(taskEndpoints.act, {params: {id}, body: command}, key),
      invalidatesTags: afterChange,
    }),
    stopRepeat: build.mutation<unknown, string>({
      query: id => call(taskEndpoints.stopRepeat, {params: {id}}),
      invalidatesTags: afterChange,
    }),
  }),
});

/** Never stored, and forgotten once off the screen, so that searches cannot crowd out own tasks. */
export const taskSearchApi = searchApi.injectEndpoints({
  endpoints: build => ({
    matchingTasks: build.infiniteQuery<Page<Task>, TaskFilter, string | null>(
      taskPages,
    ),
  }),
});

/** Shows a task that a reply brought, without waiting for it to be read again. */
export const storeTask = (task: Task) =>
  tasksApi.util.upsertQueryEntries([
    {endpointName: 'task', arg: task.id, value: task},
  ]);

export const taskInConflict = (error: unknown) =>
  taskConflictSchema.safeParse(failureOf(error).body).data?.task;

// A tick or a comment leaves the version as it was.
const isNewer = (task: Task, than: Task) =>
  task.version === than.version
    ? task.updatedAt > than.updatedAt
    : task.version > than.version;

/** The newest copy held, so that a task seen only in a list opens at once, and offline. */
export function selectTask(state: RootState, id: string) {
  const views = tasksApi.util
    .selectCachedArgsForQuery(state, 'tasks')
    .map(view => tasksApi.endpoints.tasks.select(view)(state).data);
  const searches = taskSearchApi.util
    .selectCachedArgsForQuery(state, 'matchingTasks')
    .map(
      filter =>
        taskSearchApi.endpoints.matchingTasks.select(filter)(state).data,
    );
  return [...views, ...searches]
    .flatMap(list => list?.pages ?? [])
    .flatMap(page => page.items.filter(task => task.id === id))
    .reduce(
      (newest, task) => (newest && !isNewer(task, newest) ? newest : task),
      tasksApi.endpoints.task.select(id)(state).data,
    );
}
