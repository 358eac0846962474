import serveStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import {existsSync} from 'node:fs';
import {join} from 'node:path';

import {Refusal, notFound} from '../refusal';

const NAMED_BY_CONTENT = /^(_expo|assets)\//;

/** Serves the web build under `/app/`. Any path that names no file is one of the app's screens. */
export async function serveWebApp(http: FastifyInstance, root: string) {
  await http.register(serveStatic, {
    root,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });
  const options = {schema: {hide: true}, logLevel: 'warn'} as const;

  for (const path of ['/', '/app'])
    http.get(path, options, (_, reply) => reply.redirect('/app/'));

  http.get<{Params: {'*': string}}>(
    '/app/*',
    options,
    ({params: {'*': path}}, reply) => {
      if (path.includes('\0')) throw notFound('address');
      if (NAMED_BY_CONTENT.test(path))
        return reply.sendFile(path, {immutable: true, maxAge: '1y'});
      if (!existsSync(join(root, 'index.html'))) {
        throw new Refusal(
          'not_found',
          'The web app has not been built. Run "npm start"',
        );
      }
      return reply.sendFile(/^[\w-]+\.\w+$/.test(path) ? path : 'index.html');
    },
  );
}
