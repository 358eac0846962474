import {waitFor} from '@testing-library/react-native';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

export const ADMIN_EMAIL = 'admin@example.com';

const MOVABLE_CLOCK = `data:text/javascript,
  import {isMainThread} from 'node:worker_threads';
  const realNow = Date.now;
  let offset = 0;
  Date.now = () => realNow() + offset;
  process.on('message', ms => process.send(offset += ms));
  if (isMainThread) process.channel.unref();`;

/** The real server as a child process, since Jest's phone environment cannot load it. */
export async function startBuiltServer(settings = {}) {
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'staffroom-screens-'));
  const child = spawn(
    process.execPath,
    [
      '--import',
      MOVABLE_CLOCK,
      path.join(__dirname, '../../../server/dist/main.js'),
    ],
    {
      env: {DATA_DIR, ADMIN_EMAIL, PORT: '0', ...settings},
      stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
    },
  );
  let output = '';
  child.stdout!.on('data', text => (output += text));
  child.stderr!.on('data', text => (output += text));

  const printed = (pattern: RegExp) =>
    waitFor(() => {
      expect(output).toMatch(pattern);
      return pattern.exec(output)![1]!;
    });

  return {
    url: await printed(/running at (\S+)\/app\//),
    /** Each code is given once. */
    async nextCode() {
      const code = await printed(/Mail to \S+: .*?(\d{6})/);
      output = '';
      return code;
    },
    async advanceClock(ms: number) {
      child.send(ms);
      await once(child, 'message');
    },
    async stop() {
      child.kill();
      await once(child, 'close');
      rmSync(DATA_DIR, {recursive: true, force: true});
    },
  };
}
