// Installs what is missing, then builds each named target that is stale:
//   node scripts/prepare.js [server] [web] [phones]
// npm runs it too, to build the package that it packs or installs from git, but not under `npm ci`.
// It runs in a fresh clone, so it and lib/ are plain JavaScript on Node alone.
import {buildPhoneBundles, buildWebApp} from './lib/app.js';
import {install} from './lib/install.js';
import {CommandError, main} from './lib/run.js';
import {buildServer} from './lib/server.js';

const TARGETS = new Map([
  ['server', buildServer],
  ['web', buildWebApp],
  ['phones', buildPhoneBundles],
]);

await main(async () => {
  const builds = process.argv.slice(2).map(name => {
    const build = TARGETS.get(name);
    if (build) return build;
    throw new CommandError(
      `Cannot build "${name}". Choose from: ${[...TARGETS.keys()].join(', ')}.`,
    );
  });
  await install();
  for (const build of builds) await build();
});
