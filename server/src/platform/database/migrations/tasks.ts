import {type Migration, primary, refersTo, required} from './migration';

// Each view reads its page straight off an index, with or without a status filter.
const LIST_INDEXES = {
  tasksByDue: [],
  tasksByStatus: ['status'],
  tasksByAssignee: ['assigneeId'],
  tasksByAssigneeAndStatus: ['assigneeId', 'status'],
  tasksByCreator: ['creatorId'],
  tasksByCreatorAndStatus: ['creatorId', 'status'],
};

export const tasks: Migration = async ({schema}) => {
  await schema
    .createTable('tasks')
    .addColumn('id', 'text', primary)
    .addColumn('title', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('creatorId', 'text', refersTo('users.id'))
    .addColumn('assigneeId', 'text', refersTo('users.id'))
    .addColumn('priority', 'text', required)
    .addColumn('dueAt', 'bigint', required)
    .addColumn('proofRequired', 'smallint', required)
    .addColumn('status', 'text', required)
    .addColumn('rejectReason', 'text')
    .addColumn('proofKeys', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('updatedAt', 'bigint', required)
    .addColumn('version', 'integer', required)
    .execute();
  for (const [name, filters] of Object.entries(LIST_INDEXES)) {
    await schema
      .createIndex(name)
      .on('tasks')
      .columns([...filters, 'dueAt', 'id'])
      .execute();
  }

  await schema
    .createTable('taskEvents')
    .addColumn('id', 'bigint', primary)
    .addColumn('taskId', 'text', refersTo('tasks.id'))
    .addColumn('actorId', 'text', refersTo('users.id'))
    .addColumn('action', 'text', required)
    .addColumn('note', 'text')
    .addColumn('at', 'bigint', required)
    .execute();
  await schema
    .createIndex('taskEventsByTask')
    .on('taskEvents')
    .columns(['taskId', 'id'])
    .execute();
};
