import type {BrowserContextOptions, LaunchOptions} from '@playwright/test';
import {existsSync} from 'node:fs';
import path from 'node:path';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE = {
  viewport: {width: 390, height: 844},
  locale: 'en-GB',
} satisfies BrowserContextOptions;

function findChromium() {
  if (process.env.CHROMIUM) return process.env.CHROMIUM;
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const found = PROGRAM_NAMES.flatMap(name =>
    folders.map(folder => path.join(folder, name)),
  ).find(file => existsSync(file));
  if (found) return found;
  throw new Error(
    'Chromium is not on PATH. Install it, or set CHROMIUM to the browser’s program.',
  );
}

export const launchOptions = (): LaunchOptions => ({
  executablePath: findChromium(),
  args: [
    // Without it, a machine that has no other network finds no route for a call.
    '--allow-loopback-in-peer-connection',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-gpu',
    '--disable-quic',
    '--disable-sync',
    '--no-first-run',
    '--use-fake-device-for-media-stream',
  ],
});
