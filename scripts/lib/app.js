import {readdirSync} from 'node:fs';
import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import zlib from 'node:zlib';

import {ROOT, run} from './run.js';
import {buildIfStale, filesIn} from './stale.js';

const WEB_OUTPUT = 'app/dist';
const PHONE_OUTPUT = 'app/dist-phones';
const NOT_SOURCE =
  /^(node_modules|dist.*|test|android|ios|\.expo|.*\.tsbuildinfo)$/;
const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf|otf|ico)$/;
// Level 11 saves a tenth more, and takes longer than the rest of a warm build.
const BROTLI = {params: {[zlib.constants.BROTLI_PARAM_QUALITY]: 7}};

function appSources() {
  return {
    inputs: readdirSync(path.join(ROOT, 'app'))
      .filter(name => !NOT_SOURCE.test(name))
      .sort()
      .map(name => `app/${name}`),
    settings: Object.entries(process.env)
      .filter(([name]) => /^(APP|EXPO_PUBLIC|GOOGLE_MAPS)_/.test(name))
      .sort(),
  };
}

/**
 * @param {string} output
 * @param {string[]} args
 */
function expoExport(output, args) {
  return run(
    path.join(ROOT, 'node_modules/.bin/expo'),
    ['export', '--output-dir', path.join(ROOT, output), ...args],
    {
      cwd: path.join(ROOT, 'app'),
      env: {NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
    },
  );
}

/** @param {string} file */
async function precompress(file) {
  const at = path.join(ROOT, file);
  const content = await readFile(at);
  const [brotli, gzip] = await Promise.all([
    promisify(zlib.brotliCompress)(content, BROTLI),
    promisify(zlib.gzip)(content),
  ]);
  await writeFile(`${at}.br`, brotli);
  await writeFile(`${at}.gz`, gzip);
}

export function buildWebApp() {
  return buildIfStale({
    name: 'the web app',
    output: WEB_OUTPUT,
    ...appSources(),
    async make() {
      await expoExport(WEB_OUTPUT, ['--platform', 'web']);
      const files = filesIn(WEB_OUTPUT).filter(file => COMPRESSIBLE.test(file));
      await Promise.all(files.map(precompress));
    },
  });
}

export function buildPhoneBundles() {
  // The Hermes compiler is not published for Linux on Arm.
  const lacksHermes = process.platform === 'linux' && process.arch !== 'x64';
  return buildIfStale({
    name: 'the iOS and Android bundles',
    output: PHONE_OUTPUT,
    ...appSources(),
    make: () =>
      expoExport(PHONE_OUTPUT, [
        ...['--platform', 'ios', '--platform', 'android'],
        ...(lacksHermes ? ['--no-bytecode'] : []),
      ]),
  });
}
