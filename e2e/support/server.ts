import {type ChildProcessWithoutNullStreams, spawn} from 'node:child_process';
import {EventEmitter, once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';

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
  const lines: string[] = [];
  const news = new EventEmitter().setMaxListeners(0);
  let child: ChildProcessWithoutNullStreams;
  const isRunning = () => child.exitCode === null && child.signalCode === null;

  /** Waits for a match in what is printed from line `from` on, and gives its group. */
  async function printed(pattern: RegExp, from = 0) {
    const deadline = Date.now() + 60_000;
    for (let next = from; ;) {
      while (next < lines.length) {
        const found = pattern.exec(lines[next++] ?? '')?.[1];
        if (found !== undefined) return found;
      }
      if (!isRunning() || Date.now() > deadline) {
        throw new Error(
          `The server did not print ${String(pattern)}:\n${lines.slice(-50).join('\n')}`,
        );
      }
      await once(news, 'news', {signal: AbortSignal.timeout(1000)}).catch(
        () => {},
      );
    }
  }

  function launch(port: string) {
    // Our own settings stay out, so a developer's database or mail is never used.
    child = spawn(process.execPath, ['server/dist/main.js', ...args], {
      cwd: ROOT,
      env: {TZ: process.env.TZ, DATA_DIR: dataDir, PORT: port, ...settings},
    });
    child.on('close', () => news.emit('news'));
    for (const input of [child.stdout, child.stderr]) {
      createInterface({input}).on('line', line => {
        lines.push(line);
        news.emit('news');
      });
    }
    return printed(READY, lines.length);
  }

  /** Gives the exit code, or null if the signal was not handled. */
  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    if (isRunning()) {
      child.kill(signal);
      await once(child, 'close');
    }
    return child.exitCode;
  }

  const killAtExit = () => child.kill('SIGKILL');
  process.on('exit', killAtExit);

  async function dispose() {
    process.off('exit', killAtExit);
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
    dataDir,
    pid: () => child.pid ?? 0,
    output: () => lines.join('\n'),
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
      const from = lines.length;
      await ask();
      const address = email.replace(/\W/g, '\\$&');
      return printed(new RegExp(`Mail to ${address}: .*?(\\d{6})`), from);
    },
  };
}

export type Server = Awaited<ReturnType<typeof startServer>>;
