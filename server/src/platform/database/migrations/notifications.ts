import {type Migration, primary, refersTo, required} from './migration';

export const notifications: Migration = async ({schema}) => {
  await schema
    .createTable('notifications')
    .addColumn('id', 'bigint', primary)
    .addColumn('audience', 'text', required)
    .addColumn('actorId', 'text')
    .addColumn('content', 'text', required)
    .addColumn('at', 'bigint', required)
    .execute();
  await schema
    .createIndex('notificationsByAudience')
    .on('notifications')
    .columns(['audience', 'id'])
    .execute();
  await schema
    .createIndex('notificationsByAge')
    .on('notifications')
    .column('at')
    .execute();

  await schema
    .createTable('silencedAlerts')
    .addColumn('userId', 'text', refersTo('users.id'))
    .addColumn('category', 'text', required)
    .addPrimaryKeyConstraint('silencedAlertsKey', ['userId', 'category'])
    .execute();
};
