import {execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {freePort} from './ports.js';
import {CommandError} from './run.js';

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

/**
 * Starts a throwaway cluster on a free loopback port.
 * @param {string[]} settings Lines for postgresql.conf.
 */
export async function startPostgres(settings = []) {
  const programs = findPrograms();
  const owner = clusterOwner();
  const folder = fs.mkdtempSync(path.join(tmpdir(), 'staffroom-postgres-'));
  const data = path.join(folder, 'data');
  const pidFile = path.join(data, 'postmaster.pid');
  const password = randomUUID();
  const port = await freePort();

  /** @type {(program: string, ...args: string[]) => void} */
  const postgres = (program, ...args) =>
    void execFileSync(
      path.join(programs, program),
      ['--pgdata', data, ...args],
      {
        ...owner,
        cwd: folder,
        stdio: ['ignore', 'ignore', 'inherit'],
      },
    );
  const start = () =>
    postgres('pg_ctl', 'start', '--wait', '--log=postgres.log');
  /** Stops it as a crash would, with no checkpoint. */
  const crash = () => postgres('pg_ctl', 'stop', '--mode=immediate');
  function remove() {
    process.off('exit', remove);
    if (fs.existsSync(pidFile)) crash();
    fs.rmSync(folder, {recursive: true, force: true});
  }
  process.on('exit', remove);

  const passwordFile = path.join(folder, 'password');
  fs.writeFileSync(passwordFile, password);
  if (owner)
    [folder, passwordFile].forEach(file =>
      fs.chownSync(file, owner.uid, owner.gid),
    );
  postgres(
    'initdb',
    '--username=staffroom',
    '--pwfile=password',
    '--auth=password',
    '--encoding=UTF8',
    '--locale=C.UTF-8',
    '--no-sync',
  );
  fs.appendFileSync(
    path.join(data, 'postgresql.conf'),
    [
      "listen_addresses = '127.0.0.1'",
      `port = ${port}`,
      "unix_socket_directories = ''",
      'max_connections = 400',
      ...settings,
      '',
    ].join('\n'),
  );
  start();

  return {
    url: `postgres://staffroom:${password}@127.0.0.1:${port}/postgres`,
    pid: () => parseInt(fs.readFileSync(pidFile, 'utf8')),
    start,
    crash,
    remove,
  };
}
