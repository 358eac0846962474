import {readFileSync} from 'node:fs';
import path from 'node:path';

import {ROOT} from './run.js';
import {buildIfStale, filesIn} from './stale.js';

const OUTPUT = 'server/dist';

async function bundle() {
  // Not a static import: this file is loaded before anything is installed.
  const {build} = await import('esbuild');
  // The root package lists the server's libraries, because it is the one that gets installed.
  /** @type {{dependencies: Record<string, string>}} */
  const {dependencies} = JSON.parse(
    readFileSync(path.join(ROOT, 'package.json'), 'utf8'),
  );
  await build({
    absWorkingDir: ROOT,
    entryPoints: [
      'server/src/main.ts',
      ...filesIn('server/src').filter(file => file.endsWith('.worker.ts')),
    ],
    outdir: OUTPUT,
    entryNames: '[name]',
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: Object.keys(dependencies),
  });
}

export function buildServer() {
  return buildIfStale({
    name: 'the server',
    output: OUTPUT,
    inputs: [
      'server/src',
      'package.json',
      'server/package.json',
      'server/tsconfig.json',
    ],
    make: bundle,
  });
}
