// Runs the server's tests on a throwaway PostgreSQL cluster. Arguments go to Vitest.
import path from 'node:path';

import {startPostgres} from './lib/postgres.js';
import {ROOT, main, run} from './lib/run.js';

await main(async () => {
  const {url} = await startPostgres(['fsync = off', 'full_page_writes = off']);
  await run(
    path.join(ROOT, 'node_modules/.bin/vitest'),
    ['run', '--project=server', ...process.argv.slice(2)],
    {env: {NODE_ENV: 'test', TEST_DATABASE_URL: url}},
  );
});
