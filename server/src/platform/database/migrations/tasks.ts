import {sql} from 'kysely';

import {type Migration, primary, refersTo, required} from './migration';

// Each view reads its page straight off an index, whatever the status and priority.
const LIST_INDEXES = {
  tasksOfTeam: [],
  tasksOfAssignee: ['assigneeId'],
  tasksOfCreator: ['creatorId'],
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
    .addColumn('referenceKeys', 'text', required)
    .addColumn('checklist', 'text', required)
    .addColumn('repeatId', 'text')
    .addColumn('repeatRhythm', 'text')
    .addColumn('doneAt', 'bigint')
    .addColumn('remindAt', 'bigint')
    .addColumn('position', 'bigint', required)
    .addColumn('searchText', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('updatedAt', 'bigint', required)
    .addColumn('version', 'integer', required)
    .execute();
  for (const [name, filters] of Object.entries(LIST_INDEXES)) {
    await schema
      .createIndex(name)
      .on('tasks')
      .columns([...filters, 'status', 'priority', 'position', 'id'])
      .execute();
  }
  for (const [name, column] of Object.entries({
    tasksToRemind: 'remindAt',
    tasksOfRepeat: 'repeatId',
  })) {
    await schema
      .createIndex(name)
      .on('tasks')
      .column(column)
      .where(sql.ref(column), 'is not', null)
      .execute();
  }

  await schema
    .createTable('taskRepeats')
    .addColumn('id', 'text', primary)
    .addColumn('creatorId', 'text', refersTo('users.id'))
    .addColumn('assigneeId', 'text', refersTo('users.id'))
    .addColumn('rhythm', 'text', required)
    .addColumn('details', 'text', required)
    .addColumn('latestDueAt', 'bigint', required)
    .execute();
  await schema
    .createIndex('taskRepeatsByDue')
    .on('taskRepeats')
    .column('latestDueAt')
    .execute();

  await schema
    .createTable('taskEvents')
    .addColumn('id', 'bigint', primary)
    .addColumn('taskId', 'text', refersTo('tasks.id'))
    .addColumn('actorId', 'text', refersTo('users.id'))
    .addColumn('action', 'text', required)
    .addColumn('note', 'text')
    .addColumn('particulars', 'text', required)
    .addColumn('at', 'bigint', required)
    .execute();
  await schema
    .createIndex('taskEventsByTask')
    .on('taskEvents')
    .columns(['taskId', 'id'])
    .execute();
};
