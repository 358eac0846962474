import {
  type Task,
  type TaskDetails,
  type User,
  obstacleTo,
} from '@staffroom/protocol';

type Editable = TaskDetails & Pick<Task, 'assigneeId'>;
export type Changes = Partial<Editable>;

const FIELD_NAMES: Record<keyof Editable, string> = {
  title: 'title',
  description: 'description',
  assigneeId: 'assignee',
  dueAt: 'due date',
  priority: 'priority',
  proofRequired: 'proof setting',
  checklist: 'checklist',
  referenceKeys: 'photos',
};
const FIELDS = Object.keys(FIELD_NAMES) as (keyof Editable)[];

const editableOf = (task: Task): Editable => ({
  ...task,
  checklist: task.checklist.map(step => step.text),
});

export function changesTo(task: Task, wanted: Editable): Changes {
  const saved = editableOf(task);
  return Object.fromEntries(
    FIELDS.filter(
      field => JSON.stringify(wanted[field]) !== JSON.stringify(saved[field]),
    ).map(field => [field, wanted[field]]),
  );
}

export function whyNotEditable(task: Task, me: User) {
  const obstacle = obstacleTo('edit', task, me);
  if (obstacle === 'actor')
    return 'Only the manager in charge of a task can edit it.';
  return (
    obstacle && `This task is ${task.status}, so it can no longer be edited.`
  );
}

/** What happened to the task while it was being edited, and what saving again will do. */
export function describeConflict(seen: Task, fresh: Task, mine: Changes) {
  const theirs = changesTo(seen, editableOf(fresh));
  const changed = FIELDS.filter(field => field in theirs);
  const clashing = changed.filter(field => field in mine);
  const list = (fields: typeof FIELDS) =>
    fields.map(field => FIELD_NAMES[field]).join(', ');
  return [
    'Not saved yet: the task changed while you were editing.',
    fresh.status !== seen.status && `It is now ${fresh.status}.`,
    changed.length > 0 && `Changed: ${list(changed)}.`,
    clashing.length > 0
      ? `Saving again replaces the ${list(clashing)} with yours.`
      : 'Save again to add your changes.',
  ]
    .filter(Boolean)
    .join(' ');
}
