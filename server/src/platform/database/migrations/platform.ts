import {type Migration, primary, required} from './migration';

export const platform: Migration = async db => {
  await db.schema
    .createTable('counter')
    .addColumn('epoch', 'text', required)
    .addColumn('version', 'bigint', required)
    .execute();
  await db.insertInto('counter').values({epoch: 'empty', version: 0}).execute();

  await db.schema
    .createTable('pastEpochs')
    .addColumn('epoch', 'text', primary)
    .addColumn('lastVersion', 'bigint', required)
    .execute();

  await db.schema
    .createTable('idempotencyKeys')
    .addColumn('userId', 'text', required)
    .addColumn('key', 'text', required)
    .addColumn('requestHash', 'text', required)
    .addColumn('reply', 'text', required)
    .addColumn('at', 'bigint', required)
    .addPrimaryKeyConstraint('idempotencyKeysKey', ['userId', 'key'])
    .execute();
  await db.schema
    .createIndex('idempotencyKeysByAge')
    .on('idempotencyKeys')
    .column('at')
    .execute();
};
