import {type TaskFilter, taskEndpoints} from '@staffroom/protocol';
import {apiClient} from 'src/apis/client';

/** What must go to others when this person leaves. */
export const workLeftBy = (userId: string) =>
  ({
    toDo: {view: 'team', assigneeId: userId, status: 'open'},
    handedOut: {view: 'team', creatorId: userId, status: 'unfinished'},
  }) satisfies Record<string, TaskFilter>;

export type WorkKind = keyof ReturnType<typeof workLeftBy>;

export async function readWorkLeft(userId: string, kind: WorkKind) {
  const query = workLeftBy(userId)[kind];
  return (await apiClient.request(taskEndpoints.list, {query})).items;
}

/** The first kind of which there is any. */
export async function findWorkLeft(userId: string) {
  for (const kind of ['toDo', 'handedOut'] as const) {
    if ((await readWorkLeft(userId, kind)).length > 0) return kind;
  }
  return undefined;
}
