import {type Migration, primary, refersTo, required} from './migration';

export const calendar: Migration = async ({schema}) => {
  await schema
    .createTable('events')
    .addColumn('id', 'text', primary)
    .addColumn('type', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('startAt', 'bigint', required)
    .addColumn('endAt', 'bigint', required)
    .addColumn('location', 'text')
    .addColumn('reminderMinutes', 'integer')
    .addColumn('createdBy', 'text', refersTo('users.id'))
    .addColumn('cancelled', 'smallint', required)
    .addColumn('inviteeIds', 'text', required)
    .execute();

  await schema
    .createTable('eventListings')
    .addColumn('eventId', 'text', refersTo('events.id'))
    .addColumn('audience', 'text', required)
    .addColumn('mostDays', 'smallint', required)
    .addColumn('startAt', 'bigint', required)
    .addColumn('endAt', 'bigint', required)
    .addPrimaryKeyConstraint('eventListingsKey', ['eventId', 'audience'])
    .execute();
  await schema
    .createIndex('eventListingsByTime')
    .on('eventListings')
    .columns(['audience', 'mostDays', 'startAt', 'eventId', 'endAt'])
    .execute();

  await schema
    .createTable('rsvps')
    .addColumn('eventId', 'text', refersTo('events.id'))
    .addColumn('userId', 'text', refersTo('users.id'))
    .addColumn('answer', 'text', required)
    .addColumn('at', 'bigint', required)
    .addPrimaryKeyConstraint('rsvpsKey', ['eventId', 'userId'])
    .execute();
};
