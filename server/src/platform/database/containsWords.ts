import {searchWords} from '@staffroom/protocol';
import {type SqlBool, sql} from 'kysely';

/** Whether a column of folded text holds every word of a search. Wildcards in it stay text. */
export function containsWords(column: string, query: string) {
  const tests = searchWords(query).map(
    word =>
      sql`${sql.ref(column)} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`,
  );
  return sql<SqlBool>`(${sql.join([sql`true`, ...tests], sql` and `)})`;
}
