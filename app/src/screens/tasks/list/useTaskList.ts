import {skipToken} from '@reduxjs/toolkit/query';
import type {TaskFilter} from '@staffroom/protocol';
import {useMemo} from 'react';
import {useFollowTopic} from 'src/hooks/requests/useFollowTopic';
import {useAppSelector} from 'src/redux/hooks';
import {selectPeopleById} from 'src/redux/live/peopleSlice';
import {taskSearchApi, tasksApi} from 'src/redux/tasksApi';

import {isNarrowed, matchesFilter} from './matchesFilter';

export function useTaskList(filter: TaskFilter) {
  const {view} = filter;
  const narrowed = isNarrowed(filter);
  const whole = tasksApi.useTasksInfiniteQuery(narrowed ? skipToken : {view});
  const found = taskSearchApi.useMatchingTasksInfiniteQuery(
    narrowed ? filter : skipToken,
  );
  const query = narrowed ? found : whole;
  // One's own views are kept fresh wherever one is in the app.
  useFollowTopic('tasks', query, narrowed || view === 'team');

  const {currentData: stored} = tasksApi.endpoints.tasks.useInfiniteQueryState({
    view,
  });
  const people = useAppSelector(selectPeopleById);
  const answer = query.currentData;
  const tasks = useMemo(
    () =>
      answer?.pages.flatMap(page => page.items) ??
      stored?.pages
        .flatMap(page => page.items)
        .filter(task => matchesFilter(task, filter, people)) ??
      [],
    [answer, stored, filter, people],
  );

  // A stored view that ends on its last page leaves nothing for the server to add.
  const isKnown = !!answer || (!!stored && !stored.pages.at(-1)?.next);
  return {query, tasks, isKnown};
}
