import Database from 'better-sqlite3';
import {parentPort, workerData} from 'node:worker_threads';

import type {ReadRequest, ReadResult} from './sqliteReader';

const file = new Database(workerData as string, {readonly: true});

parentPort?.on('message', ({sql, parameters}: ReadRequest) => {
  let result: ReadResult;
  try {
    result = {rows: file.prepare(sql).all(parameters)};
  } catch (error) {
    result = {error: String(error)};
  }
  parentPort?.postMessage(result);
});
