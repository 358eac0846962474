import {createHash} from 'node:crypto';
import {
  existsSync,
  readFileSync,
  readdirSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import {ROOT} from './run.js';

const INPUTS_OF_EVERY_BUILD = [
  'package-lock.json',
  'tsconfig.base.json',
  'protocol/src',
  'scripts/lib',
];

/**
 * @param {string} entry A file or folder, from the repository's root.
 * @returns {string[]}
 */
export function filesIn(entry) {
  const at = path.join(ROOT, entry);
  if (!statSync(at).isDirectory()) return [entry];
  return readdirSync(at)
    .sort()
    .flatMap(name => filesIn(path.join(entry, name)));
}

/**
 * @typedef {object} Build
 * @property {string} name
 * @property {string} output The folder that it fills.
 * @property {string[]} inputs The files and folders that it reads.
 * @property {unknown} [settings] Whatever else shapes the output.
 * @property {() => Promise<unknown>} make
 */

/**
 * Compares content, as a checkout or a copy says nothing true through its dates.
 * @param {Build} build
 */
export async function buildIfStale({name, output, inputs, settings, make}) {
  const hash = createHash('sha256').update(JSON.stringify(settings ?? null));
  for (const file of [...INPUTS_OF_EVERY_BUILD, ...inputs].flatMap(filesIn)) {
    hash.update(`\0${file}\0`).update(readFileSync(path.join(ROOT, file)));
  }
  const fingerprint = hash.digest('hex');
  const stamp = path.join(ROOT, output, '.built-from');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;

  console.log(`Building ${name}…`);
  rmSync(path.join(ROOT, output), {recursive: true, force: true});
  await make();
  writeFileSync(stamp, fingerprint);
}
