import {type Migration, primary, refersTo, required} from './migration';

export const recognition: Migration = async ({schema}) => {
  await schema
    .createTable('pointAwards')
    .addColumn('id', 'bigint', primary)
    .addColumn('toUserId', 'text', refersTo('users.id'))
    .addColumn('fromUserId', 'text', refersTo('users.id'))
    .addColumn('points', 'integer', required)
    .addColumn('reason', 'text', required)
    .addColumn('at', 'bigint', required)
    .execute();
  await schema
    .createIndex('pointAwardsByReceiver')
    .on('pointAwards')
    .columns(['toUserId', 'id'])
    .execute();

  await schema
    .createTable('scores')
    .addColumn('period', 'text', required)
    .addColumn('userId', 'text', refersTo('users.id'))
    .addColumn('points', 'integer', required)
    .addColumn('lastAwardId', 'bigint', required)
    .addPrimaryKeyConstraint('scoresKey', ['period', 'userId'])
    .execute();
  await schema
    .createIndex('scoresByRank')
    .on('scores')
    .columns(['period', 'points desc', 'lastAwardId', 'userId'])
    .execute();

  await schema
    .createTable('employeesOfMonth')
    .addColumn('month', 'text', primary)
    .addColumn('userId', 'text', refersTo('users.id'))
    .addColumn('note', 'text')
    .addColumn('chosenBy', 'text', refersTo('users.id'))
    .execute();
};
