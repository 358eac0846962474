import type {FastifyInstance} from 'fastify';

import {SECOND} from '../clock';

const GRACE_MS = 5 * SECOND;

/** Lets requests finish. Node would then also wait for each kept-alive connection to time out. */
export async function closeHttp(http: FastifyInstance) {
  const sweep = setInterval(() => http.server.closeIdleConnections(), 50);
  const deadline = setTimeout(
    () => http.server.closeAllConnections(),
    GRACE_MS,
  );
  await http.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}
