import {
  OPEN_STATUSES,
  TASK_PRIORITIES,
  type Task,
  isOverdue,
} from '@staffroom/protocol';
import {isSameDay} from 'date-fns';

const OPEN_GROUPS = ['Overdue', 'Today', 'Upcoming'] as const;
const OTHER_GROUPS = ['Awaiting approval', 'Rejected', 'Finished'] as const;

export interface Heading {
  group: (typeof OPEN_GROUPS | typeof OTHER_GROUPS)[number];
  count: number;
  /** The next page may bring more of this group. */
  isPartial: boolean;
}

function groupOf(task: Task, now: number): Heading['group'] {
  if (isOverdue(task, now)) return 'Overdue';
  if (OPEN_STATUSES.includes(task.status)) {
    return isSameDay(task.dueAt, now) ? 'Today' : 'Upcoming';
  }
  if (task.status === 'done') return 'Awaiting approval';
  return task.status === 'rejected' ? 'Rejected' : 'Finished';
}

const mostUrgentFirst = (a: Task, b: Task) =>
  TASK_PRIORITIES.indexOf(b.priority) - TASK_PRIORITIES.indexOf(a.priority) ||
  Date.parse(a.dueAt) - Date.parse(b.dueAt);

/** Headings and their tasks, by the phone's clock, which has moved on since the server sorted them. */
export function groupTasks(tasks: Task[], now: number, hasMore: boolean) {
  // A task that changed between two pages is on both, and the later copy is the newer.
  const distinct = [...new Map(tasks.map(task => [task.id, task])).values()];
  const last = tasks.at(-1);
  const section = (group: Heading['group'], members: Task[]) => {
    const isPartial = hasMore && !!last && groupOf(last, now) === group;
    return members.length > 0
      ? [{group, count: members.length, isPartial}, ...members]
      : [];
  };
  const among = (group: Heading['group']) =>
    distinct.filter(task => groupOf(task, now) === group);
  return [
    ...OPEN_GROUPS.flatMap<Heading | Task>(group =>
      section(group, among(group).sort(mostUrgentFirst)),
    ),
    ...OTHER_GROUPS.flatMap<Heading | Task>(group =>
      section(group, among(group)),
    ),
  ];
}
