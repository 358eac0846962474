import {
  type Endpoint,
  type ParsedInputOf,
  ROLE_LABELS,
  type ReplyOf,
  errorSchema,
  hasRole,
} from '@staffroom/protocol';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';

import type {Change} from '../database/store';
import type {Authenticate, Caller, Platform} from '../feature';
import {once} from '../idempotency';
import {createRateLimit} from '../rateLimit';
import {Refusal} from '../refusal';

type Call<E extends Endpoint> = ParsedInputOf<E> & {
  caller: E['access'] extends 'public' ? undefined : Caller;
  request: FastifyRequest;
  reply: FastifyReply;
};

export type Routes = ReturnType<typeof createRoutes>;

function idempotencyKeyOf({headers}: FastifyRequest) {
  const key = headers['idempotency-key']?.toString();
  if (key === undefined || /^[ -~]{1,200}$/.test(key)) return key;
  throw new Refusal(
    'invalid',
    'Idempotency-Key: Give 1 to 200 ASCII characters',
  );
}

export function createRoutes(
  http: FastifyInstance,
  {store, clock, config}: Platform,
  authenticate: Authenticate,
) {
  const takeRequest = createRateLimit(
    clock,
    config.REQUESTS_PER_MINUTE,
    'requests',
  );
  http.decorateRequest('caller');

  // Runs before the body is read, so a stranger cannot make the server take in an upload.
  async function admit({access}: Endpoint, request: FastifyRequest) {
    if (access === 'public') return;
    const caller = await authenticate(
      request.headers.authorization?.replace(/^bearer +/i, '') ?? '',
    );
    takeRequest(caller.id);
    if (!hasRole(caller, access)) {
      throw new Refusal(
        'refused',
        `This needs the ${ROLE_LABELS[access].toLowerCase()} role`,
      );
    }
    request.setDecorator('caller', caller);
  }

  /** Serves an endpoint, after checking its token, role and input. */
  function handle<E extends Endpoint>(
    endpoint: E,
    handler: (call: Call<E>) => Promise<ReplyOf<E>>,
  ) {
    const {
      method,
      path,
      summary,
      access,
      params,
      query,
      body,
      reply: replySchema,
    } = endpoint;
    http.route({
      method,
      url: path,
      schema: {
        summary,
        description:
          access === 'public' ? 'Needs no token.' : `Least role: ${access}.`,
        security: access === 'public' ? [] : [{accessToken: []}],
        ...(params && {params}),
        ...(query && {querystring: query}),
        ...(body && {body}),
        response: {
          ...(replySchema && {200: replySchema}),
          default: errorSchema,
        },
      },
      onRequest: request => admit(endpoint, request),
      handler: (request, reply) =>
        handler({
          params: request.params,
          query: request.query,
          body: request.body,
          caller: request.getDecorator('caller'),
          request,
          reply,
        } as unknown as Call<E>),
    });
  }

  /** Serves an endpoint in one transaction, which a repeat of its `Idempotency-Key` does not redo. */
  function write<E extends Endpoint & {access: Caller['role']}>(
    endpoint: E,
    handler: (change: Change, call: Call<E>) => Promise<ReplyOf<E>>,
  ) {
    handle(endpoint, call => {
      const {request} = call;
      const keyed = {
        userId: request.getDecorator<Caller>('caller').id,
        key: idempotencyKeyOf(request),
        request: [request.method, request.url, request.body],
      };
      return store.write(change =>
        once(change, keyed, () => handler(change, call)),
      );
    });
  }

  return {handle, write};
}
