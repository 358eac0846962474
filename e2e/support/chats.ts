import type {Page} from '@playwright/test';
import {
  type Conversation,
  SOCKET_PATH,
  type ServerFrame,
} from '@staffroom/protocol';
import {randomUUID} from 'node:crypto';
import {on, once} from 'node:events';
import {WebSocket} from 'ws';

import type {Person} from './company';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});

export const startChat = (
  creator: Person,
  colleagues: Person[],
  name?: string,
) =>
  creator.api<Conversation>('POST', '/conversations', {
    memberIds: colleagues.map(person => person.id),
    name,
  });

/** In the conversation that is open. */
export async function send(page: Page, text: string) {
  await page.getByRole('textbox', {name: 'Message', exact: true}).fill(text);
  await button(page, 'Send').click();
}

/** A person's socket without a window, for filling a chat quickly. */
export async function connect({url}: {url: string}, {accessToken}: Person) {
  const socket = new WebSocket(
    `${url.replace('http', 'ws')}${SOCKET_PATH}?token=${accessToken}`,
  );
  await once(socket, 'open');

  async function ask(frame: object) {
    const clientId = randomUUID();
    socket.send(JSON.stringify({...frame, clientId}));
    for await (const [data] of on(socket, 'message')) {
      const reply = JSON.parse(String(data)) as ServerFrame;
      if (reply.type === 'message.error') throw new Error(reply.message);
      if (reply.type === 'message.ack' && reply.clientId === clientId)
        return reply.id;
    }
  }

  return {
    say: (conversationId: string, text: string) =>
      ask({type: 'message.send', conversationId, text}),
    erase: (messageId: string) => ask({type: 'message.delete', messageId}),
    close: () => socket.close(),
  };
}
