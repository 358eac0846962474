import {sql} from 'kysely';

import {type Migration, primary, refersTo, required} from './migration';

export const calls: Migration = async ({schema}) => {
  await schema
    .createTable('calls')
    .addColumn('id', 'text', primary)
    .addColumn('conversationId', 'text', refersTo('conversations.id'))
    .addColumn('callerId', 'text', refersTo('users.id'))
    .addColumn('kind', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('startedAt', 'bigint', required)
    .addColumn('answeredAt', 'bigint')
    .addColumn('endedAt', 'bigint')
    .addColumn('version', 'integer', required)
    .execute();

  await schema
    .createTable('callSeats')
    .addColumn('callId', 'text', refersTo('calls.id'))
    .addColumn('userId', 'text', refersTo('users.id'))
    .addColumn('state', 'text', required)
    .addColumn('peerId', 'text')
    .addColumn('expiresAt', 'bigint')
    .addPrimaryKeyConstraint('callSeatsKey', ['callId', 'userId'])
    .execute();
  await schema
    .createIndex('callSeatsHeld')
    .on('callSeats')
    .columns(['userId', 'expiresAt'])
    .where(sql.ref('expiresAt'), 'is not', null)
    .execute();
};
