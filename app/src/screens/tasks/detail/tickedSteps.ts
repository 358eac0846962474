import type {Task} from '@staffroom/protocol';

export const tickedSteps = (checklist: Task['checklist']) =>
  checklist.filter(step => step.done).map(step => step.text);
