import {userEndpoints} from '@staffroom/protocol';
import {createApiClient} from 'src/apis/createApiClient';
import {expect, test, vi} from 'vitest';

import {startCompany} from '../../server/test/support/company';
import {startRelay} from './support/relay';

const HOUR = 3_600_000;

async function signInAna() {
  const company = await startCompany();
  const ana = await company.hire('Ana');
  const relay = await startRelay(company.url);
  let stored = ana.session;
  const tokens = {
    read: vi.fn(async () => stored),
    save: vi.fn(async fresh => void (stored = fresh)),
    clear: async () => void (stored = null),
  };
  const onSignedOut = vi.fn();
  const client = createApiClient({
    serverUrl: () => relay.url,
    tokens,
    onSignedOut,
  });
  const me = () => client.request(userEndpoints.me, {});

  /** Resolves, once the server has answered `path`, to the way to let that answer through. */
  const holdReply = (path: string) =>
    new Promise<() => void>(resolve => {
      relay.meddle = (answered, deliver) => {
        if (answered !== path) return deliver();
        relay.mend();
        resolve(deliver);
      };
    });

  return {company, ana, relay, tokens, onSignedOut, client, me, holdReply};
}

test('five requests that get 401 at once share one refresh', async () => {
  const {company, ana, relay, me} = await signInAna();
  company.clock.advance(HOUR);
  const replies = await Promise.all([me(), me(), me(), me(), me()]);
  expect(replies.map(user => user.id)).toEqual(Array(5).fill(ana.id));
  expect(relay.paths.filter(path => path === '/auth/refresh')).toHaveLength(1);
});

test('a refresh whose reply is lost can be repeated an hour later', async () => {
  const {company, ana, relay, onSignedOut, me} = await signInAna();
  company.clock.advance(HOUR);
  relay.meddle = (path, deliver, toClient) =>
    path === '/auth/refresh' ? toClient.destroy() : deliver();
  await expect(me()).rejects.toMatchObject({code: 'offline'});

  relay.mend();
  company.clock.advance(HOUR);
  expect(await me()).toMatchObject({id: ana.id});
  expect(onSignedOut).not.toHaveBeenCalled();
});

test.each([200, 401, 403, 511])(
  'a Wi-Fi portal that answers %i counts as offline',
  async status => {
    const {ana, relay, onSignedOut, me} = await signInAna();
    relay.meddle = (_path, _deliver, toClient) =>
      toClient
        .writeHead(status, {'content-type': 'text/html'})
        .end('<h1>Accept our terms</h1>');
    await expect(me()).rejects.toMatchObject({code: 'offline'});

    relay.mend();
    expect(await me()).toMatchObject({id: ana.id});
    expect(onSignedOut).not.toHaveBeenCalled();
  },
);

test('a server that never answers times out', async () => {
  const {relay, client} = await signInAna();
  relay.meddle = () => {};
  await expect(client.send({url: '/me', timeout: 50})).rejects.toMatchObject({
    code: 'timeout',
  });
});

test.each(['read', 'save'] as const)(
  'a keychain that fails to %s signs nobody out',
  async access => {
    const {company, ana, tokens, onSignedOut, me} = await signInAna();
    company.clock.advance(HOUR);
    tokens[access].mockRejectedValueOnce(new Error('Locked'));
    await expect(me()).rejects.toMatchObject({code: 'unavailable'});
    expect(await me()).toMatchObject({id: ana.id});
    expect(onSignedOut).not.toHaveBeenCalled();
  },
);

test('deactivation signs out once, as not authorised', async () => {
  const {company, ana, tokens, onSignedOut, me} = await signInAna();
  await company.deactivate(ana);
  await Promise.allSettled([me(), me()]);
  expect(onSignedOut.mock.calls).toEqual([['notAuthorised']]);
  await expect.poll(tokens.read).toBeNull();
});

test('being signed out everywhere expires the session', async () => {
  const {company, ana, onSignedOut, me} = await signInAna();
  await company.admin.call(userEndpoints.signOutEverywhere, {
    params: {id: ana.id},
  });
  await expect(me()).rejects.toMatchObject({code: 'unauthenticated'});
  expect(onSignedOut.mock.calls).toEqual([['expired']]);
});

test('signing out revokes the session, even after its access token has expired', async () => {
  const {company, tokens, relay, client, ana} = await signInAna();
  company.clock.advance(HOUR);
  await client.endSession();
  expect(await tokens.read()).toBeNull();
  expect(relay.paths.at(-1)).toBe('/auth/sign-out');
  const {refreshToken} = ana.session;
  expect(
    await company.anonymous.request('POST', '/auth/refresh', {refreshToken}),
  ).toMatchObject({status: 401});
});

test.each([
  ['reply', '/me', 0],
  ['401', '/me', HOUR],
  ['refresh', '/auth/refresh', HOUR],
])(
  'a slow %s for the last user is dropped once the next has signed in',
  async (_, path, idleMs) => {
    const {company, onSignedOut, client, me, holdReply} = await signInAna();
    company.clock.advance(idleMs);
    const held = holdReply(path);
    const slow = me();
    const release = await held;

    await client.endSession();
    const bo = await company.hire('Bo');
    await client.startSession(bo.session);
    release();

    await expect(slow).rejects.toMatchObject({code: 'unauthenticated'});
    expect(await me()).toMatchObject({id: bo.id});
    expect(onSignedOut).not.toHaveBeenCalled();
  },
);

test('tokens that another tab stored for someone else are neither used nor cleared', async () => {
  const {company, tokens, me} = await signInAna();
  await me();
  const bo = await company.hire('Bo');
  await tokens.save(bo.session);
  await expect(me()).rejects.toMatchObject({code: 'unauthenticated'});
  expect(await tokens.read()).toBe(bo.session);
});
