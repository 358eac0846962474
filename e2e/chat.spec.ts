import type {Page} from '@playwright/test';

import {expect, test} from './support';

const bubble = (page: Page, text: string) =>
  page.getByRole('article').filter({hasText: text});

/** The list reuses its rows, so their order in the page is not their order on screen. */
const textsFromTheTop = (page: Page) =>
  page
    .getByRole('article')
    .evaluateAll(bubbles =>
      bubbles
        .sort(
          (a, b) =>
            a.getBoundingClientRect().top - b.getBoundingClientRect().top,
        )
        .map(one => one.firstElementChild?.textContent),
    );

async function startChat(page: Page, name: string) {
  await page.getByRole('button', {name: 'New chat'}).click();
  await page.getByRole('button', {name}).click();
}

async function send(page: Page, text: string) {
  await page.getByRole('textbox', {name: 'Message'}).fill(text);
  await page.getByRole('button', {name: 'Send', exact: true}).click();
}

test('two people chat live, and it is all there after a restart', async ({
  company,
  openWindow,
}) => {
  const {page: mia} = await openWindow(await company.invite('Mia Chen'));
  const {page: omar} = await openWindow(await company.invite('Omar Haddad'));

  await startChat(mia, 'Omar Haddad');
  await send(mia, 'Is the van loaded?');
  await expect(
    bubble(mia, 'Is the van loaded?').getByRole('img', {name: 'Sent'}),
  ).toBeVisible();

  await omar
    .getByRole('button', {name: /Mia Chen, 1 unread, Is the van loaded/})
    .click();
  await omar.getByRole('textbox', {name: 'Message'}).fill('Nearly');
  await omar.keyboard.press('Enter');
  await expect(bubble(mia, 'Nearly')).toBeVisible();

  await company.restart();
  await send(omar, 'Done now');
  await expect(bubble(mia, 'Done now')).toBeVisible();

  for (const page of [mia, omar]) {
    await page.reload();
    await expect
      .poll(() => textsFromTheTop(page))
      .toEqual(['Is the van loaded?', 'Nearly', 'Done now']);
  }
  await omar.getByRole('button', {name: 'Back'}).click();
  await expect(
    omar.getByRole('button', {name: /^Mia Chen, Done now/}),
  ).toBeVisible();
});

test('a message written offline waits through a reload, and arrives once', async ({
  company,
  openWindow,
}) => {
  const omarAccount = await company.invite('Omar Haddad');
  const {
    page: mia,
    cut,
    restore,
  } = await openWindow(await company.invite('Mia Chen'));
  await startChat(mia, 'Omar Haddad');
  await expect(mia.getByRole('textbox', {name: 'Message'})).toBeVisible();
  await expect
    .poll(
      () => mia.evaluate('Object.keys(localStorage).join()'),
      'The chat is cached',
    )
    .toContain('/thread/');

  cut();
  await send(mia, 'In the cellar');
  await expect(bubble(mia, 'In the cellar')).toContainText('Pending');
  await mia.reload();
  await expect(bubble(mia, 'In the cellar')).toContainText('Pending');
  restore();

  await expect(
    bubble(mia, 'In the cellar').getByRole('img', {name: 'Sent'}),
  ).toBeVisible();
  expect(await omarAccount.api('GET', '/conversations')).toMatchObject({
    items: [{unreadCount: 1, lastMessage: {text: 'In the cellar'}}],
  });
});
