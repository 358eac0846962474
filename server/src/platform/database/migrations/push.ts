import {type Migration, primary, required} from './migration';

export const push: Migration = async ({schema}) => {
  await schema
    .createTable('pushTokens')
    .addColumn('token', 'text', primary)
    .addColumn('kind', 'text', required)
    .addColumn('platform', 'text', required)
    .addColumn('userId', 'text', required)
    .addColumn('sessionId', 'text', column =>
      column.notNull().references('sessions.id').onDelete('cascade'),
    )
    .execute();
  for (const column of ['userId', 'sessionId']) {
    await schema
      .createIndex(`pushTokensBy_${column}`)
      .on('pushTokens')
      .column(column)
      .execute();
  }

  await schema
    .createTable('pushes')
    .addColumn('id', 'text', primary)
    .addColumn('token', 'text', column =>
      column.notNull().references('pushTokens.token').onDelete('cascade'),
    )
    .addColumn('content', 'text', required)
    .addColumn('messageId', 'bigint')
    .addColumn('tries', 'integer', required)
    .addColumn('tryAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  for (const column of ['token', 'tryAt']) {
    await schema
      .createIndex(`pushesBy_${column}`)
      .on('pushes')
      .column(column)
      .execute();
  }

  await schema
    .createTable('pushProgress')
    .addColumn('source', 'text', primary)
    .addColumn('lastId', 'bigint', required)
    .execute();
};
