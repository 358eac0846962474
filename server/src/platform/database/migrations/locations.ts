import {type Migration, primary, refersTo, required} from './migration';

export const locations: Migration = async ({schema}) => {
  await schema
    .createTable('locationPings')
    .addColumn('userId', 'text', refersTo('users.id'))
    .addColumn('at', 'bigint', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('accuracyM', 'double precision', required)
    .addPrimaryKeyConstraint('locationPingsKey', ['userId', 'at'])
    .execute();
  await schema
    .createIndex('locationPingsByAge')
    .on('locationPings')
    .column('at')
    .execute();

  await schema
    .createTable('shifts')
    .addColumn('userId', 'text', column =>
      primary(column).references('users.id'),
    )
    .addColumn('sessionId', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('endsAt', 'bigint', required)
    .execute();
};
