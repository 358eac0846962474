import {authEndpoints, userEndpoints} from '@staffroom/protocol';
import {expect, test} from 'vitest';

import {MINUTE} from '../../src/platform/clock';
import {ADMIN_EMAIL, startCompany, startEmptyCompany} from '../support/company';

async function startSignIn(settings?) {
  const company = await startCompany(settings);
  const {attempt} = company.anonymous;
  return {
    ...company,
    ask: (email = ADMIN_EMAIL, headers?) =>
      attempt(authEndpoints.sendCode, {body: {email}, headers}),
    verify: (code, email = ADMIN_EMAIL) =>
      attempt(authEndpoints.verify, {body: {email, code}}),
  };
}

test('the set-up link makes the first super admin, once', async () => {
  const company = await startEmptyCompany();
  const token = new URL(company.server().setUpLink).searchParams.get('token');
  const setUp = body =>
    company.anonymous.attempt(authEndpoints.setUp, {
      body: {token, email: 'boss@example.com', displayName: 'Boss', ...body},
    });

  expect((await setUp({token: 'guess'})).status).toBe(422);
  expect((await setUp({})).body.user.role).toBe('superAdmin');
  expect((await setUp({email: 'late@example.com'})).status).toBe(422);
  await company.restart();
  expect(company.server().setUpLink).toBeUndefined();
});

test('an invited manager signs in, and an uninvited address is refused', async () => {
  const {hire, ask, verify} = await startSignIn();
  expect(await hire('Mo', {role: 'manager'})).toMatchObject({
    role: 'manager',
    active: true,
  });
  for (const answer of [
    await ask('stranger@example.com'),
    await verify('123456', 'stranger@example.com'),
  ]) {
    expect(answer).toMatchObject({
      status: 403,
      body: {message: 'Access is for authorised staff only'},
    });
  }
});

test('a code works once, however it and the address are typed, and is not stored as it is', async () => {
  const {ask, verify, codeFor, db} = await startSignIn();
  await ask(' Admin@Example.COM\u200e');
  const code = codeFor(ADMIN_EMAIL);
  const arabic = code.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]);

  expect(
    (await db().selectFrom('signInCodes').selectAll().execute())[0].codeHash,
  ).not.toContain(code);
  expect((await verify('000000')).status).toBe(422);
  expect(
    (
      await verify(
        `${arabic.slice(0, 3)} ${arabic.slice(3)}`,
        'ADMIN@example.com',
      )
    ).status,
  ).toBe(200);
  expect((await verify(code)).status).toBe(422);
});

test('a code dies after five tries, or after ten minutes', async () => {
  const {ask, verify, codeFor, clock} = await startSignIn();
  await ask();
  for (let tries = 0; tries < 5; tries++) await verify('000000');
  expect((await verify(codeFor(ADMIN_EMAIL))).status).toBe(422);

  await ask();
  clock.advance(10 * MINUTE);
  expect((await verify(codeFor(ADMIN_EMAIL))).status).toBe(422);
});

test('asking for codes and guessing them are throttled per account, across a restart', async () => {
  const {ask, verify, restart, hire} = await startSignIn();
  for (let codes = 0; codes < 5; codes++) await ask();
  for (let guesses = 0; guesses < 20; guesses++)
    expect((await verify('000000')).status).toBe(422);
  await restart();

  expect([(await ask()).status, (await verify('000000')).status]).toEqual([
    429, 429,
  ]);
  expect((await hire('Ana')).email).toBe('ana@example.com');
});

test('probing is throttled, tells nothing more once it is, and cannot hide behind a header', async () => {
  const {ask, clock} = await startSignIn();
  for (let probe = 0; probe < 60; probe++)
    await ask(`guess${probe}@example.com`, {
      'x-forwarded-for': `192.0.2.${probe}`,
    });

  expect([
    (await ask('next@example.com')).status,
    (await ask()).status,
  ]).toEqual([429, 429]);
  clock.advance(5 * MINUTE);
  expect((await ask()).status).toBe(200);
});

test('500 people behind one address all sign in, though a tenth of them mistype', async () => {
  const {admin, ask, verify, signIn} = await startSignIn();
  const people = Array.from({length: 500}, (_, index) => ({
    email: `person${index}@example.com`,
  }));
  await admin.call(userEndpoints.inviteMany, {body: {people}});
  const signedIn = [];
  for (let first = 0; first < 500; first += 50) {
    await Promise.all(
      people.slice(first, first + 50).map(async ({email}, index) => {
        if (index % 10 === 0)
          await Promise.all([ask(`typo.${email}`), verify('000000', email)]);
        signedIn.push(await signIn(email));
      }),
    );
  }
  expect(new Set(signedIn.map(person => person.id)).size).toBe(500);
}, 120_000);

test('a mistyped ADMIN_EMAIL can be corrected, until someone is signed in', async () => {
  const company = await startEmptyCompany({ADMIN_EMAIL: 'bsos@example.com'});
  const {attempt} = company.anonymous;
  await attempt(authEndpoints.sendCode, {body: {email: 'bsos@example.com'}});
  await company.restart({ADMIN_EMAIL: 'boss@example.com'});

  const strayCode = {
    email: 'boss@example.com',
    code: company.codeFor('bsos@example.com'),
  };
  expect((await attempt(authEndpoints.verify, {body: strayCode})).status).toBe(
    422,
  );
  const boss = await company.signIn('boss@example.com');
  await company.restart({ADMIN_EMAIL: 'other@example.com'});
  expect((await boss.call(userEndpoints.list)).items).toMatchObject([
    {email: 'boss@example.com', displayName: 'Boss', role: 'superAdmin'},
  ]);
});
