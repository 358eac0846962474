import {sql} from 'kysely';

import {type Migration, primary, refersTo, required} from './migration';

export const media: Migration = async ({schema}) => {
  await schema
    .createTable('photos')
    .addColumn('key', 'text', primary)
    .addColumn('uploaderId', 'text', refersTo('users.id'))
    .addColumn('width', 'integer', required)
    .addColumn('height', 'integer', required)
    .addColumn('uploadedAt', 'bigint', required)
    .addColumn('discardAt', 'bigint')
    .execute();
  await schema
    .createIndex('photosToDiscard')
    .on('photos')
    .column('discardAt')
    .where(sql.ref('discardAt'), 'is not', null)
    .execute();

  await schema
    .createTable('attachments')
    .addColumn('key', 'text', refersTo('photos.key'))
    .addColumn('kind', 'text', required)
    .addColumn('recordId', 'text', required)
    .addPrimaryKeyConstraint('attachmentsKey', ['key', 'kind', 'recordId'])
    .execute();
};
