import {ADMIN_EMAIL, expect, test} from './support';
import {DEMO_CODE, type Server} from './support/server';

const post = (server: Server, path: string, body: object) =>
  fetch(server.url + path, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(body),
  });

test.describe('the production server', () => {
  test('refuses the demo code and accepts the mailed one', async ({server}) => {
    const email = ADMIN_EMAIL;
    const code = await server.mailedCode(email, () =>
      post(server, '/auth/code', {email}),
    );

    const guess = await post(server, '/auth/verify', {email, code: DEMO_CODE});
    expect(guess.status).toBe(422);
    const mailed = await post(server, '/auth/verify', {email, code});
    expect(mailed.status).toBe(200);
  });

  test('ends cleanly on SIGTERM and keeps its data', async ({company}) => {
    const mia = await company.invite('Mia Chen');

    expect(await company.stop('SIGTERM')).toBe(0);

    await company.restart();
    expect(await mia.api('GET', '/me')).toMatchObject({id: mia.id});
  });
});

test.describe('the demo', () => {
  test.use({serverOptions: {args: ['demo']}});

  test('accepts its code for a person that it names', async ({server}) => {
    const email = await server.printed(/\s([\w.]+@[\w.]+\w)/);
    await post(server, '/auth/code', {email});

    const reply = await post(server, '/auth/verify', {email, code: DEMO_CODE});

    expect(await reply.json()).toMatchObject({user: {email}});
  });
});
