import {LIMITS} from '@staffroom/protocol';

import {expect, test} from './support';
import {
  button,
  connect,
  send,
  startChat,
  storedFor,
  twoColleagues,
  unreadCountOf,
} from './support/chats';
import {act, bubble, openChat, texts} from './support/conversation';

test('a refused message and edit mark their row, and Retry sends the message once it can go', async ({
  company,
  openWindow,
}) => {
  const {mia, omar} = await twoColleagues(company);
  const group = await startChat(mia, [omar, company.admin], 'Late shift');
  const members = `/conversations/${group.id}/members`;
  const {page, cut, restore} = await openWindow(omar);
  await openChat(page, group);
  await send(page, 'On my way');
  await expect(bubble(page, 'On my way').getByRole('img')).toHaveAccessibleName(
    'Sent',
  );
  cut();
  await act(page, 'On my way', 'Edit');
  await page
    .getByRole('textbox', {name: 'Message', exact: true})
    .fill('Held up');
  await button(page, 'Save').click();
  await send(page, 'Running late');
  await mia.api('DELETE', `${members}/${omar.id}`);
  restore();

  for (const text of ['Held up', 'Running late'])
    await expect(bubble(page, text)).toContainText(
      'Not sent. You are no longer in this chat',
    );
  await button(page, 'Back').click();
  await button(page, /Late shift, .*not sent/).click();

  await mia.api('POST', members, {memberIds: [omar.id]});
  await bubble(page, 'Running late')
    .getByRole('button', {name: 'Retry'})
    .click();
  await expect(
    bubble(page, 'Running late').getByRole('img'),
  ).toHaveAccessibleName('Sent');
  expect((await storedFor(mia, group)).flatMap(({text}) => text ?? [])).toEqual(
    ['Running late', 'On my way'],
  );
});

test('a refused reaction is explained on its message, and can be retried or discarded', async ({
  company,
  openWindow,
}) => {
  const {mia, chat} = await twoColleagues(company);
  const socket = await connect(company, mia);
  const id = (await socket.say(chat.id, 'Lunch?'))!;
  const fruit = (index: number) => String.fromCodePoint(0x1f345 + index);
  for (let index = 0; index < LIMITS.reactionsPerPerson; index++)
    await socket.react(id, fruit(index));
  const {page} = await openWindow(mia);
  await openChat(page, chat);
  async function reactInVain(emoji: string) {
    await texts(page).click({button: 'right'});
    await page.getByRole('checkbox', {name: emoji}).click();
    await expect(bubble(page, 'Lunch?')).toContainText(
      'Reaction not sent. You can add at most',
    );
  }

  await reactInVain('🔥');
  await button(page, 'Discard').click();
  await expect(button(page, 'Retry')).toBeHidden();

  await reactInVain('👍');
  await socket.react(id, fruit(0), false);
  socket.close();
  await button(page, 'Retry').click();
  await expect
    .poll(async () => (await storedFor(mia, chat))[0]?.reactions['👍'])
    .toEqual([mia.id]);
  await expect(button(page, 'Retry')).toBeHidden();
});

test('unread messages that are not on the device stay unread offline, and open once they can', async ({
  company,
  openWindow,
}) => {
  const {mia, omar, chat} = await twoColleagues(company);
  const socket = await connect(company, mia);
  for (let note = 1; note <= 40; note++)
    await socket.say(chat.id, `Note ${note}.`);
  socket.close();
  const {page, cut, restore} = await openWindow(omar);
  await page.goto('/app/chats');
  const row = button(page, /Mia Chen, .*, 40 unread/);
  await expect(row).toBeVisible();
  await page.clock.install();

  cut();
  await row.click();
  await expect(
    page.getByText('Earlier messages need a connection.'),
  ).toBeVisible();
  await page.clock.runFor(2000);
  await button(page, 'Back').click();
  await row.click();
  await expect(
    page.getByText('Earlier messages need a connection.'),
  ).toBeVisible();

  restore();
  await expect(bubble(page, 'Note 1.')).toBeInViewport({timeout: 20_000});
  await expect.poll(() => unreadCountOf(omar)).toBeLessThan(40);
  expect(await unreadCountOf(omar)).toBeGreaterThan(20);
});
