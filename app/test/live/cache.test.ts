import type {ServerFrame} from '@staffroom/protocol';
import {framesReceived} from 'src/redux/live/actions';
import {expect, test} from 'vitest';

import {twoColleagues} from './support/office';

const longMessage = (id: number): ServerFrame => ({
  type: 'message.new',
  message: {
    id: String(id),
    conversationId: `chat-${id % 200}`,
    senderId: 'colleague',
    clientId: String(id),
    text: '倉'.repeat(4000),
    imageKey: null,
    reactions: {},
    sentAt: '2027-01-04T09:00:00.000Z',
    status: 'sent',
    version: id,
  },
});

test('20,000 long messages leave room in storage, and three pending ones survive a restart', async () => {
  const {ana, chat} = await twoColleagues();
  await ana.goOffline();
  const frames = Array.from({length: 20_000}, (_, index) =>
    longMessage(ana.state().chat.messagesAfterId + 1 + index),
  );
  ana.store.dispatch(framesReceived({frames}));
  await ana.live.saveNow();
  for (const text of ['1', '2', '3']) await ana.send(chat, text);

  ana.relaunch();

  await expect.poll(() => ana.texts('chat-199')).not.toEqual([]);
  expect(ana.bubbles(chat)).toEqual([
    '1 (pending)',
    '2 (pending)',
    '3 (pending)',
  ]);
  expect(
    Buffer.byteLength([...ana.disk.values.values()].join('')),
  ).toBeLessThan(2.5 * 1024 * 1024);
  // Some chats did not fit, so the next catch-up must start from nothing.
  expect(ana.state().sync.cursor).toBeNull();
});
