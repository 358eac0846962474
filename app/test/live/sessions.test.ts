import {userEndpoints} from '@staffroom/protocol';
import {expect, test} from 'vitest';

import {twoColleagues} from './support/office';

test('signing out wipes the outbox and the cache', async () => {
  const {ana, chat, sessionOf, storedTexts} = await twoColleagues();
  const nextSession = await sessionOf(ana);
  await ana.goOffline();
  await ana.send(chat, 'Unsent');
  await ana.live.saveNow();

  await ana.signOut();

  await expect.poll(() => [...ana.disk.values.keys()]).toEqual([]);
  expect(ana.state()).toMatchObject({
    outbox: {items: []},
    sync: {cursor: null},
  });
  expect([ana.chats(), ana.state().people]).toEqual([[], {}]);
  ana.line.isCut = false;
  await ana.signIn(nextSession);
  await ana.send(chat, 'New');
  await ana.drained();
  expect(await storedTexts()).toEqual(['New']);
});

test('after a session expires, unsent messages wait for the same person only', async () => {
  const {
    ana: phone,
    ben,
    chat,
    company,
    sessionOf,
    storedTexts,
  } = await twoColleagues();
  const ana = phone.state().auth.user!;
  phone.line.dropsOutgoing = () => true;
  await phone.send(chat, 'From Ana');

  await company.admin.call(userEndpoints.signOutEverywhere, {
    params: {id: ana.id},
  });
  await expect.poll(() => phone.state().auth.status).toBe('signedOut');
  phone.line.dropsOutgoing = () => false;

  await phone.signIn(await sessionOf(ben));
  await phone.send(chat, 'From Ben');
  await phone.drained();
  expect(phone.texts(chat)).toEqual(['From Ben']);
  await phone.signOut();

  await phone.signIn((await company.signIn(ana.email)).session);
  await expect.poll(storedTexts).toEqual(['From Ben', 'From Ana']);
});

test('a token that the socket refuses is renewed without a wait', async () => {
  const {ana} = await twoColleagues();
  ana.phone.tokens = {...ana.phone.tokens!, accessToken: 'outdated'};

  ana.relaunch();

  await ana.becomes('online');
  expect(ana.phone.tokens.accessToken).not.toBe('outdated');
});
