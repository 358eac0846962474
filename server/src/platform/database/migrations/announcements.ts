import {type Migration, primary, refersTo, required} from './migration';

export const announcements: Migration = async ({schema}) => {
  await schema
    .createTable('announcements')
    .addColumn('id', 'text', primary)
    .addColumn('position', 'bigint', column => column.notNull().unique())
    .addColumn('authorId', 'text', refersTo('users.id'))
    .addColumn('pinned', 'smallint', required)
    .addColumn('publishedAt', 'bigint', required)
    .addColumn('imageKey', 'text')
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .execute();
  await schema
    .createIndex('announcementsByPin')
    .on('announcements')
    .columns(['pinned', 'position'])
    .execute();
};
