import {expect, test} from 'vitest';

import {startCompany} from '../support/company';

const textsOf = ({frames}) =>
  frames
    .filter(frame => frame.type === 'message.new')
    .map(frame => frame.message.text);

async function startChat() {
  const company = await startCompany();
  const [ana, ben] = await company.hireAll('Ana', 'Ben');
  return {company, ana, ben, id: await ana.chatWith(ben)};
}

test('a new device gets people and conversations, but not old messages', async () => {
  const {ana, ben, id} = await startChat();
  const old = await (await ana.connect()).say(id, 'Old');
  const {reset, frames} = await ben.catchUp();

  expect(reset).toEqual({messagesAfterId: old.id});
  expect(frames.map(frame => frame.type)).toEqual([
    'user.update',
    'user.update',
    'user.update',
    'conversation.update',
  ]);
  expect(frames.at(-1).conversation).toMatchObject({
    lastMessage: old,
    unreadIds: [old.id],
  });
});

test('a long absence comes back whole and in order, over pages and a restart', async () => {
  const {company, ana, ben, id} = await startChat();
  const {cursor} = await ben.catchUp();
  const socket = await ana.connect();
  const texts = Array.from({length: 450}, (_, index) => `m${index}`);
  await Promise.all(texts.map(text => socket.say(id, text)));
  await company.restart();

  const caughtUp = await ben.catchUp(cursor);
  expect(caughtUp.reset).toBeNull();
  expect(textsOf(caughtUp)).toEqual(texts);
  expect((await ben.catchUp(caughtUp.cursor)).frames).toEqual([]);
});

test('a pong counts the frames before it, and its cursor skips only those', async () => {
  const {ana, ben, id} = await startChat();
  const [from, to] = [await ana.connect(), await ben.connect()];
  await from.say(id, 'Seen live');
  await to.next('message.new');
  const pong = await to.ping();
  await from.say(id, 'Later');

  expect(pong.sent).toBe(to.frames.indexOf(pong));
  expect(textsOf(await ben.catchUp(pong.cursor))).toEqual(['Later']);
});

test('after a restore, a cursor from the lost history resets and no id is reused', async () => {
  const {company, ana, ben, id} = await startChat();
  const early = await ben.catchUp();
  const backup = await company.backUp();
  const lost = await (await ana.connect()).say(id, 'Lost');
  const late = await ben.catchUp(early.cursor);
  await company.restore(backup);
  const fresh = await (await ana.connect()).say(id, 'New');

  expect(Number(fresh.id)).toBeGreaterThan(Number(lost.id));
  const resynced = await ben.catchUp(late.cursor);
  expect(resynced.reset).not.toBeNull();
  expect(textsOf(resynced)).toEqual(['New']);
  expect((await ben.catchUp(early.cursor)).reset).toBeNull();
});
