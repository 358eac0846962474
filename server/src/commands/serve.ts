import closeWithGrace from 'close-with-grace';

import {SECOND} from '../platform/clock';
import type {Config} from '../platform/config';
import {startServer} from '../server';

// Under npm one Ctrl-C arrives twice, from the terminal and from npm, and
// close-with-grace would take the second as an order to exit at once.
const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const;

interface Started {
  url: string;
  notes: string[];
  close: () => Promise<void>;
}

/** Returns what to tell the operator. */
export function runUntilStopped({url, notes, close}: Started) {
  const shutdown = closeWithGrace(
    {delay: 10 * SECOND, skip: [...STOP_SIGNALS]},
    async ({err}) => {
      if (err) console.error(err);
      await close();
    },
  );
  // A log that cannot be written, as on a full disk, is no reason to stop serving.
  process.stdout.on('error', () => {});
  const stop = new AbortController();
  stop.signal.addEventListener('abort', () => shutdown.close());
  for (const signal of STOP_SIGNALS) process.on(signal, () => stop.abort());
  return ['', ...notes, `Staffroom is running at ${url}/app/`, ''].join('\n');
}

export async function serve(config: Config) {
  const server = await startServer(config);
  const notes = [
    server.setUpLink &&
      `To become the first super admin, open this one-time link:\n  ${server.setUpLink}`,
    !config.SMTP_URL &&
      'SMTP_URL is not set, so sign-in codes are printed here.',
    !config.TURN_URL &&
      'TURN_URL is not set, so calls work only within one network.',
  ];
  return runUntilStopped({
    ...server,
    notes: notes.filter(note => typeof note === 'string'),
  });
}
