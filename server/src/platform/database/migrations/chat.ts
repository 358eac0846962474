import {sql} from 'kysely';

import {type Migration, primary, refersTo, required} from './migration';

export const chat: Migration = async ({schema}, dialect) => {
  await schema
    .createTable('conversations')
    .addColumn('id', 'text', primary)
    .addColumn('name', 'text')
    .addColumn('directPair', 'text', column => column.unique())
    .addColumn('createdBy', 'text', refersTo('users.id'))
    .execute();

  await schema
    .createTable('members')
    .addColumn('conversationId', 'text', refersTo('conversations.id'))
    .addColumn('userId', 'text', refersTo('users.id'))
    .addColumn('isAdmin', 'smallint', required)
    .addColumn('muted', 'smallint', required)
    .addColumn('joinedAt', 'bigint', required)
    .addColumn('joinedAfterId', 'bigint', required)
    .addColumn('lastReadId', 'bigint', required)
    .addColumn('readAt', 'bigint')
    .addColumn('readVersion', 'bigint')
    .addColumn('version', 'bigint', required)
    .addPrimaryKeyConstraint('membersKey', ['conversationId', 'userId'])
    .execute();
  await schema
    .createIndex('membersByUser')
    .on('members')
    .column('userId')
    .execute();

  await schema
    .createTable('departures')
    .addColumn('userId', 'text', refersTo('users.id'))
    .addColumn('conversationId', 'text', refersTo('conversations.id'))
    .addColumn('version', 'bigint', required)
    .addPrimaryKeyConstraint('departuresKey', ['userId', 'conversationId'])
    .execute();

  // No foreign keys: each send has just checked its membership, and they would repeat that per row.
  await schema
    .createTable('messages')
    // SQLite stores rows in key order only if the key's type is spelt "integer".
    .addColumn('id', dialect === 'sqlite' ? 'integer' : 'bigint', primary)
    .addColumn('conversationId', 'text', required)
    .addColumn('senderId', 'text', required)
    .addColumn('clientId', 'text', required)
    .addColumn('sentAt', 'bigint', required)
    .addColumn('changedVersion', 'bigint')
    .addColumn('editedAt', 'bigint')
    .addColumn('deletedAt', 'bigint')
    .addColumn('line', 'text')
    .addColumn('extras', 'text')
    .addColumn('reactions', 'text')
    .addColumn('searchText', 'text')
    .addColumn('text', 'text')
    .execute();
  await schema
    .createIndex('messagesByConversation')
    .on('messages')
    .columns(['conversationId', 'id'])
    .execute();
  await schema
    .createIndex('messagesByClientId')
    .unique()
    .on('messages')
    .columns(['clientId', 'senderId'])
    .execute();
  await schema
    .createIndex('messagesByChange')
    .on('messages')
    .columns(['conversationId', 'changedVersion'])
    .where(sql.ref('changedVersion'), 'is not', null)
    .execute();
};
