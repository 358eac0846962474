import {type ChildProcess, spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const LOOPBACK = '127.0.0.1';
const BINDING_REQUEST = Buffer.from(
  `000100002112a442${'01'.repeat(12)}`,
  'hex',
);

async function freePort() {
  const socket = createSocket('udp4');
  await once(socket.bind(0, LOOPBACK), 'listening');
  const {port} = socket.address();
  await once(socket.close(), 'close');
  return port;
}

/** Resolves once it answers a STUN request. */
async function untilAnswering(child: ChildProcess, port: number) {
  const failed = new Promise((_, reject) => {
    const fail = () =>
      reject(new Error('coturn did not start. Is turnserver on PATH?'));
    child.on('error', fail).on('exit', fail);
  });
  const probe = createSocket('udp4').bind(0, LOOPBACK);
  const asking = setInterval(
    () => probe.send(BINDING_REQUEST, port, LOOPBACK),
    100,
  );
  await Promise.race([failed, once(probe, 'message')]).finally(() => {
    clearInterval(asking);
    probe.close();
  });
}

/** Starts a coturn that listens on loopback and relays nowhere else. */
export async function startCoturn() {
  const folder = mkdtempSync(path.join(tmpdir(), 'staffroom-coturn-'));
  const secret = randomBytes(16).toString('hex');
  const port = await freePort();
  const options = [
    '-n',
    `--listening-ip=${LOOPBACK}`,
    `--listening-port=${port}`,
    `--relay-ip=${LOOPBACK}`,
    '--denied-peer-ip=0.0.0.0-255.255.255.255',
    '--denied-peer-ip=::-ffff:ffff:ffff:ffff:ffff:ffff:ffff:ffff',
    `--allowed-peer-ip=${LOOPBACK}`,
    '--allow-loopback-peers',
    '--use-auth-secret',
    `--static-auth-secret=${secret}`,
    '--realm=staffroom.test',
    '--relay-threads=1',
    ...['--no-cli', '--no-tcp', '--no-tls', '--no-dtls'],
    `--userdb=${path.join(folder, 'users.db')}`,
    `--pidfile=${path.join(folder, 'pid')}`,
    '--log-file=stdout',
  ];
  let child: ChildProcess;
  const kill = () => child.kill('SIGKILL');
  process.on('exit', kill);

  async function launch() {
    child = spawn('turnserver', options, {stdio: 'ignore'});
    await untilAnswering(child, port);
  }

  /** Every route through it is lost, and stays lost after the next launch. */
  async function halt() {
    if (kill()) await once(child, 'exit');
  }

  await launch();
  return {
    /** For the Staffroom server. */
    settings: {TURN_URL: `turn:${LOOPBACK}:${port}`, TURN_SECRET: secret},
    launch,
    halt,
    async dispose() {
      process.off('exit', kill);
      await halt();
      rmSync(folder, {recursive: true, force: true});
    },
  };
}
