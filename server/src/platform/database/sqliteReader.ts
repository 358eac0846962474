import type {Compilable} from 'kysely';
import {once} from 'node:events';
import {createRequire} from 'node:module';
import {Worker} from 'node:worker_threads';

export interface ReadRequest {
  sql: string;
  parameters: readonly unknown[];
}
export type ReadResult = {rows: unknown[]} | {error: string};

/** SQLite is synchronous, so slow reads take turns on a thread of their own, started when needed. */
export function createSqliteReader(path: string) {
  let worker: Worker | undefined;
  let queue: Promise<unknown> = Promise.resolve();

  async function run(request: ReadRequest) {
    worker ??= new Worker(
      createRequire(import.meta.url).resolve('#sqliteReader'),
      {workerData: path},
    ).on('error', () => (worker = undefined));
    worker.postMessage(request);
    const [result] = (await once(worker, 'message')) as [ReadResult];
    if ('error' in result) throw new Error(result.error);
    return result.rows;
  }

  return {
    read: <Row>(query: Compilable<Row>) => {
      const {sql, parameters} = query.compile();
      const rows = queue.then(() => run({sql, parameters}));
      queue = rows.catch(() => {});
      return rows as Promise<Row[]>;
    },
    async close() {
      await queue;
      await worker?.terminate();
    },
  };
}
