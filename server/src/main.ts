import closeWithGrace from 'close-with-grace';

import {SECOND} from './platform/clock';
import {StartError, readConfig} from './platform/config';
import {startServer} from './server';

// Under npm one Ctrl-C arrives twice, from the terminal and from npm, and
// close-with-grace would take the second as an order to exit at once.
const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const;

async function serve() {
  const config = readConfig(process.env);
  const server = await startServer(config);
  const notes = [
    server.setUpLink &&
      `To become the first super admin, open this one-time link:\n  ${server.setUpLink}`,
    !config.SMTP_URL &&
      'SMTP_URL is not set, so sign-in codes are printed here.',
  ];
  return {...server, notes: notes.filter(note => typeof note === 'string')};
}

async function start(command: string | undefined) {
  if (command === undefined) return serve();
  if (command === 'demo')
    return (await import('./demo')).startDemo(process.env);
  throw new StartError(
    `Unknown command "${command}". Give none to serve, or "demo"`,
  );
}

try {
  const {url, notes, close} = await start(process.argv[2]);
  const shutdown = closeWithGrace(
    {delay: 10 * SECOND, skip: [...STOP_SIGNALS]},
    async ({err}) => {
      if (err) console.error(err);
      await close();
    },
  );
  const stop = new AbortController();
  stop.signal.addEventListener('abort', () => shutdown.close());
  for (const signal of STOP_SIGNALS) process.on(signal, () => stop.abort());
  console.log(
    ['', ...notes, `Staffroom is running at ${url}/app/`, ''].join('\n'),
  );
} catch (error) {
  if (!(error instanceof StartError)) throw error;
  console.error(`Staffroom cannot start.\n${error.message}`);
  process.exitCode = 1;
}
