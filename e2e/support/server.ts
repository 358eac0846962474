import {expect} from '@playwright/test';
import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '../..');
export const DEMO_CODE = '000000';

const READY = /Staffroom is running at (http:\/\/\S+)\/app\//;
const SET_UP_LINK = /(http:\/\/\S+\/app\/set-up\?token=\S+)/;

export type ServerOptions = {
  args?: string[];
  settings?: Record<string, string>;
};

/** Starts the built server as a child process, on a fresh folder and a free port. */
export async function startServer({args = [], settings}: ServerOptions = {}) {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'staffroom-e2e-'));
  let output = '';
  let child: ChildProcess;
  const isRunning = () => child.exitCode === null && child.signalCode === null;

  /** Waits for a match in what is printed from `from` on, and gives its group. */
  async function printed(pattern: RegExp, from = 0) {
    const find = () => pattern.exec(output.slice(from))?.[1];
    await expect
      .poll(() => find() !== undefined || !isRunning(), {
        message: `The server prints ${String(pattern)}`,
        intervals: [50],
        timeout: 60_000,
      })
      .toBe(true);
    const found = find();
    if (found === undefined) throw new Error(`The server ended:\n${output}`);
    return found;
  }

  function launch(port: string) {
    // Our own settings stay out, so a developer's database or mail is never used.
    child = spawn(process.execPath, ['server/dist/main.js', ...args], {
      cwd: ROOT,
      env: {TZ: process.env.TZ, DATA_DIR: dataDir, PORT: port, ...settings},
    });
    for (const stream of [child.stdout, child.stderr]) {
      stream
        ?.setEncoding('utf8')
        .on('data', (text: string) => (output += text));
    }
    return printed(READY, output.length);
  }

  /** Gives the exit code, or null if the signal was not handled. */
  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    if (isRunning()) {
      child.kill(signal);
      await once(child, 'close');
    }
    return child.exitCode;
  }

  async function dispose() {
    await stop();
    rmSync(dataDir, {recursive: true, force: true});
  }

  const url = await launch('0').catch(async (error: unknown) => {
    await dispose();
    throw error;
  });

  return {
    /** The origin, without `/app/`. */
    url,
    output: () => output,
    printed,
    stop,
    dispose,
    /** Comes back on the same port and data, whether it was running or stopped. */
    async restart() {
      await stop();
      await launch(new URL(url).port);
    },
    setUpLink: () => printed(SET_UP_LINK),
    /** The code that is mailed to `email` because of what `ask` does. */
    async mailedCode(email: string, ask: () => Promise<unknown>) {
      const from = output.length;
      await ask();
      const address = email.replace(/\W/g, '\\$&');
      return printed(new RegExp(`Mail to ${address}: .*?(\\d{6})`), from);
    },
  };
}

export type Server = Awaited<ReturnType<typeof startServer>>;
