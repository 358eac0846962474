import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '../..');

/** A failure whose message tells the reader all there is to know. */
export class CommandError extends Error {}

/**
 * Runs a program to its end, showing its output and passing on a request to stop.
 * @param {string} program
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options] `env` adds to our own.
 */
export async function run(program, args, options = {}) {
  const child = spawn(program, args, {
    cwd: ROOT,
    stdio: 'inherit',
    ...options,
    env: {...process.env, ...options.env},
  });
  /** @param {NodeJS.Signals} signal */
  const forward = signal => child.kill(signal);
  process.on('SIGINT', forward).on('SIGTERM', forward);
  try {
    await once(child, 'exit');
  } finally {
    process.off('SIGINT', forward).off('SIGTERM', forward);
  }
  if (child.exitCode !== 0 || child.killed) {
    const outcome = child.killed ? 'was stopped' : 'failed';
    throw new CommandError(
      `"${[path.basename(program), ...args].join(' ')}" ${outcome}.`,
    );
  }
}

/**
 * Runs the body of a script, ending on an expected failure without a stack trace.
 * @param {() => Promise<void>} body
 */
export async function main(body) {
  try {
    await body();
  } catch (error) {
    console.error(error instanceof CommandError ? error.message : error);
    process.exitCode = 1;
  }
}
