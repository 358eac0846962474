import {
  OPEN_STATUSES,
  type Task,
  type TaskFilter,
  UNFINISHED_STATUSES,
  type User,
  matchesSearch,
} from '@staffroom/protocol';

type People = Record<string, User | undefined>;

export const isNarrowed = ({view, ...parts}: TaskFilter) =>
  Object.values(parts).some(Boolean);

function hasStatus(task: Task, wanted: TaskFilter['status'], people: People) {
  const isOpen = OPEN_STATUSES.includes(task.status);
  switch (wanted) {
    case 'open':
      return isOpen;
    case 'unfinished':
      return UNFINISHED_STATUSES.includes(task.status);
    case 'needsReassigning':
      return (
        task.status === 'rejected' ||
        (isOpen && people[task.assigneeId]?.active === false)
      );
    default:
      return !wanted || task.status === wanted;
  }
}

/** Narrows a stored view as the server would, for when its answer is slow or out of reach. */
export const matchesFilter = (task: Task, filter: TaskFilter, people: People) =>
  hasStatus(task, filter.status, people) &&
  (['priority', 'assigneeId', 'creatorId'] as const).every(
    part => !filter[part] || filter[part] === task[part],
  ) &&
  (!filter.q || matchesSearch(`${task.title} ${task.description}`, filter.q));
