import type {TaskEvent, TaskPriority, TaskStatus} from '@staffroom/protocol';

import type {Flag} from '../platform/database/tables';

export interface TaskRow {
  id: string;
  title: string;
  description: string;
  creatorId: string;
  assigneeId: string;
  priority: TaskPriority;
  dueAt: number;
  proofRequired: Flag;
  status: TaskStatus;
  rejectReason: string | null;
  /** A JSON list. */
  proofKeys: string;
  createdAt: number;
  updatedAt: number;
  /** Counts this task's own changes, from 1. */
  version: number;
}

export interface TaskEventRow {
  /** From the store's counter, so it orders the history whatever the clock did. */
  id: number;
  taskId: string;
  actorId: string;
  action: TaskEvent['action'];
  note: string | null;
  at: number;
}

declare module '../platform/database/tables' {
  interface Tables {
    tasks: TaskRow;
    taskEvents: TaskEventRow;
  }
}
