import path from 'node:path';
import {defineConfig} from 'vitest/config';

const WORKSPACES = ['protocol', 'server', 'app'];

export default defineConfig({
  resolve: {
    alias: [
      {
        find: /^src\//,
        replacement: path.join(import.meta.dirname, 'app/src/'),
      },
    ],
  },
  test: {
    // Tests wait on conditions, so long limits cost nothing unless one fails.
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: {poll: {timeout: 20_000}},
    projects: WORKSPACES.map(name => ({
      extends: true,
      test: {name, include: [`${name}/test/**/*.test.ts`]},
    })),
  },
});
