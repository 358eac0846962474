// Runs the server's tests on a throwaway PostgreSQL cluster. Arguments go to Vitest.
import {execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import fs from 'node:fs';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {CommandError, ROOT, main, run} from './lib/run.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function findPrograms() {
  if (process.env.POSTGRES_BIN) return process.env.POSTGRES_BIN;
  const installed = fs.existsSync(DEBIAN_VERSIONS)
    ? fs.readdirSync(DEBIAN_VERSIONS)
    : [];
  const newest = installed
    .sort((a, b) => Number(b) - Number(a))
    .map(version => path.join(DEBIAN_VERSIONS, version, 'bin'))
    .find(folder => fs.existsSync(path.join(folder, 'initdb')));
  if (newest) return newest;
  throw new CommandError(
    'PostgreSQL was not found. Install the postgresql package, or set POSTGRES_BIN to the folder that holds initdb.',
  );
}

/** PostgreSQL refuses to run as root. */
function clusterOwner() {
  if (process.getuid?.() !== 0) return undefined;
  /** @param {string} flag */
  const id = flag => Number(execFileSync('id', [flag, 'postgres']));
  return {uid: id('-u'), gid: id('-g')};
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = /** @type {import('node:net').AddressInfo} */ (
    probe.address()
  );
  await once(probe.close(), 'close');
  return port;
}

await main(async () => {
  const programs = findPrograms();
  const owner = clusterOwner();
  const folder = fs.mkdtempSync(path.join(tmpdir(), 'staffroom-postgres-'));
  const data = path.join(folder, 'data');
  /** @type {(program: string, ...args: string[]) => Promise<void>} */
  const postgres = (program, ...args) =>
    run(path.join(programs, program), ['--pgdata', data, ...args], {
      ...owner,
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
    });

  try {
    if (owner) fs.chownSync(folder, owner.uid, owner.gid);
    const password = randomUUID();
    fs.writeFileSync(path.join(folder, 'password'), password);
    if (owner)
      fs.chownSync(path.join(folder, 'password'), owner.uid, owner.gid);
    await postgres(
      'initdb',
      '--username=staffroom',
      '--pwfile=password',
      '--auth=password',
      '--encoding=UTF8',
      '--locale=C.UTF-8',
      '--no-sync',
    );
    const port = await freePort();
    fs.appendFileSync(
      path.join(data, 'postgresql.conf'),
      `listen_addresses = '127.0.0.1'
       port = ${port}
       unix_socket_directories = ''
       max_connections = 400
       fsync = off
       full_page_writes = off\n`,
    );
    await postgres('pg_ctl', 'start', '--wait', '--log=postgres.log');
    console.log(`Testing on PostgreSQL at 127.0.0.1:${port}`);
    const url = `postgres://staffroom:${password}@127.0.0.1:${port}/postgres`;
    await run(
      path.join(ROOT, 'node_modules/.bin/vitest'),
      ['run', '--project=server', ...process.argv.slice(2)],
      {env: {NODE_ENV: 'test', TEST_DATABASE_URL: url}},
    );
  } finally {
    if (fs.existsSync(path.join(data, 'postmaster.pid'))) {
      await postgres('pg_ctl', 'stop', '--mode=immediate');
    }
    fs.rmSync(folder, {recursive: true, force: true});
  }
});
