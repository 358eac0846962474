import {
  type Task,
  type TaskEvent,
  type TaskPriority,
  type TaskStatus,
  isOverdue,
} from '@staffroom/protocol';
import {differenceInCalendarDays, format, isSameYear} from 'date-fns';
import {failureOf} from 'src/apis/ApiError';
import type {IconName} from 'src/components/text/Icon';
import type {Tone} from 'src/theme';

type Look = {label: string; tone: Tone; icon: IconName};

export const PRIORITY_LOOKS: Record<TaskPriority, Look> = {
  low: {label: 'Low', tone: 'neutral', icon: 'chevron-down'},
  normal: {label: 'Normal', tone: 'info', icon: 'equal'},
  high: {label: 'High', tone: 'warning', icon: 'chevron-up'},
  urgent: {label: 'Urgent', tone: 'danger', icon: 'chevron-double-up'},
};

export const STATUS_LOOKS: Record<TaskStatus, Look> = {
  assigned: {label: 'Assigned', tone: 'accent', icon: 'circle-outline'},
  accepted: {label: 'Accepted', tone: 'success', icon: 'circle-half-full'},
  rejected: {label: 'Rejected', tone: 'warning', icon: 'undo-variant'},
  done: {label: 'Done', tone: 'info', icon: 'check'},
  approved: {label: 'Approved', tone: 'success', icon: 'check-all'},
  cancelled: {label: 'Cancelled', tone: 'neutral', icon: 'cancel'},
};

export const EVENT_PHRASES: Record<TaskEvent['action'], string> = {
  create: 'assigned the task',
  accept: 'accepted it',
  reject: 'rejected it',
};

/** For the moment before a person's record has reached this phone. */
export const UNKNOWN_PERSON = 'A colleague';

export const optionsOf = <Value extends string>(
  values: readonly Value[],
  looks: Record<Value, Look>,
) => values.map(value => ({value, label: looks[value].label}));

const NEAR_DAYS: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** "Tomorrow, 5:00 PM", by the phone's own day. */
export function momentLabel(time: string, now: number) {
  const day =
    NEAR_DAYS[differenceInCalendarDays(time, now)] ??
    format(time, isSameYear(time, now) ? 'EEE d MMM' : 'd MMM yyyy');
  return `${day}, ${format(time, 'p')}`;
}

export const NEEDS_CONNECTION = 'Needs connection';

export function problemLabel(error: unknown) {
  const {code, message} = failureOf(error);
  return code === 'offline'
    ? `${NEEDS_CONNECTION}. Try again when you are back online.`
    : message;
}

export const dueLabel = (task: Task, now: number) =>
  `${isOverdue(task, now) ? 'Overdue · ' : ''}${momentLabel(task.dueAt, now)}`;
