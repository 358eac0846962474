import {authEndpoints, userEndpoints} from '@staffroom/protocol';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {expect, onTestFinished, test, vi} from 'vitest';

import {HOUR} from '../../src/platform/clock';
import {ADMIN_EMAIL, startEmptyCompany} from '../support/company';

async function startWithMail(settings = {}, login = '') {
  const smtp = {mails: [], passwords: [], isRefusing: false};
  const listener = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    authOptional: true,
    allowInsecureAuth: true,
    onAuth({username, password}, _, done) {
      smtp.passwords.push(password);
      done(null, {user: username});
    },
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, {envelope}, done) {
      const raw = await text(stream);
      if (smtp.isRefusing) return done(new Error('Mailbox full'));
      smtp.mails.push({
        to: envelope.rcptTo.map(one => one.address),
        subject: raw.match(/^Subject: (.*)$/m)[1],
        raw,
      });
      done();
    },
  });
  await new Promise(resolve => listener.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => new Promise(resolve => listener.close(resolve)));
  const company = await startEmptyCompany({
    ADMIN_EMAIL,
    SMTP_URL: `smtp://${login}127.0.0.1:${listener.server.address().port}`,
    ...settings,
  });
  const ask = (email = ADMIN_EMAIL, headers?) =>
    company.anonymous.attempt(authEndpoints.sendCode, {body: {email}, headers});
  return {company, smtp, ask};
}

test('the code and the invitation travel by SMTP, and the code is never printed', async () => {
  const {company, smtp, ask} = await startWithMail({
    PUBLIC_URL: 'https://staff.example.com/',
  });
  await ask();
  expect(smtp.mails).toMatchObject([{to: [ADMIN_EMAIL]}]);
  const [code] = smtp.mails[0].subject.match(/\d{6}/);
  const admin = company.personOf(
    await company.anonymous.call(authEndpoints.verify, {
      body: {email: ADMIN_EMAIL, code},
    }),
  );
  expect(company.lines.join('')).not.toContain(`${code} is your`);

  await admin.call(userEndpoints.invite, {body: {email: 'ana@example.com'}});
  await vi.waitFor(
    () => expect(smtp.mails[1].to).toEqual(['ana@example.com']),
    10_000,
  );
  expect(smtp.mails[1].raw).toContain('https://staff.example.com/app/');
});

test('a mail that fails is reported, and does not use up the allowance of codes', async () => {
  const {smtp, ask} = await startWithMail();
  smtp.isRefusing = true;
  for (let tries = 0; tries < 6; tries++)
    expect((await ask()).body.code).toBe('unavailable');
  smtp.isRefusing = false;
  expect((await ask()).status).toBe(200);
});

test("behind a trusted proxy, one client's probing does not throttle another", async () => {
  const {ask} = await startWithMail({TRUST_PROXY: '127.0.0.1'});
  const prober = {'x-forwarded-for': '192.0.2.1'};
  for (let probe = 0; probe < 60; probe++)
    await ask(`guess${probe}@example.com`, prober);

  expect((await ask(ADMIN_EMAIL, prober)).status).toBe(429);
  expect(
    (await ask(ADMIN_EMAIL, {'x-forwarded-for': '192.0.2.2'})).status,
  ).toBe(200);
});

test('a mail server that offers no encryption is never sent the password', async () => {
  const {smtp, ask} = await startWithMail({}, 'staffroom:letmein@');
  expect((await ask()).body.code).toBe('unavailable');
  expect(smtp.passwords).toEqual([]);
});

test('invitations outlast a mail outage and a restart, and each goes once', async () => {
  const {company, smtp, ask} = await startWithMail();
  await ask();
  const [code] = smtp.mails.pop().subject.match(/\d{6}/);
  const admin = company.personOf(
    await company.anonymous.call(authEndpoints.verify, {
      body: {email: ADMIN_EMAIL, code},
    }),
  );
  smtp.isRefusing = true;
  const people = [...'abcdefg'].map(name => ({email: `${name}@example.com`}));
  const {
    invited: [mistake, ...wanted],
  } = await admin.call(userEndpoints.inviteMany, {body: {people}});
  await admin.call(userEndpoints.change, {
    params: mistake,
    body: {active: false},
  });
  await company.runJobs();
  await company.restart();
  await company.runJobs();

  smtp.isRefusing = false;
  for (let hours = 0; hours < 2; hours++) {
    company.clock.advance(HOUR);
    await company.runJobs();
  }
  expect(smtp.mails.flatMap(mail => mail.to).sort()).toEqual(
    wanted.map(person => person.email),
  );
});
