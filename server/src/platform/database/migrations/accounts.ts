import {type Migration, primary, refersTo, required} from './migration';

export const accounts: Migration = async ({schema}) => {
  await schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text', column => column.notNull().unique())
    .addColumn('displayName', 'text', required)
    .addColumn('searchText', 'text', required)
    .addColumn('photoKey', 'text')
    .addColumn('role', 'text', required)
    .addColumn('isFieldStaff', 'smallint', required)
    .addColumn('active', 'smallint', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('version', 'bigint', required)
    .execute();
  await schema
    .createIndex('usersByName')
    .on('users')
    .columns(['searchText', 'id'])
    .execute();
  await schema
    .createIndex('usersByVersion')
    .on('users')
    .column('version')
    .execute();

  await schema
    .createIndex('usersByStanding')
    .on('users')
    .columns(['active', 'role', 'id'])
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', refersTo('users.id'))
    .addColumn('generation', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema
    .createIndex('sessionsByUser')
    .on('sessions')
    .column('userId')
    .execute();

  await schema
    .createTable('signInCodes')
    .addColumn('userId', 'text', column =>
      primary(column).references('users.id'),
    )
    .addColumn('codeHash', 'text', required)
    .addColumn('triesLeft', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();

  await schema
    .createTable('invitationMails')
    .addColumn('userId', 'text', column =>
      primary(column).references('users.id'),
    )
    .addColumn('invitedBy', 'text', required)
    .addColumn('tryAt', 'bigint', required)
    .execute();
  await schema
    .createIndex('invitationMailsByTry')
    .on('invitationMails')
    .column('tryAt')
    .execute();

  await schema
    .createTable('signInAttempts')
    .addColumn('key', 'text', primary)
    .addColumn('count', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
};
