import {type Page, expect} from '@playwright/test';

import {button} from './chats';

export const texts = (page: Page) =>
  page.getByRole('article').getByTestId('message-text');

/** By its own words, not those that it quotes. */
export const bubble = (page: Page, text: string) =>
  page.getByRole('article').filter({
    has: page.getByTestId('message-text').filter({hasText: text}),
  });

export const tick = (page: Page, text: string) =>
  bubble(page, text).getByRole('img');

export const composer = (page: Page) =>
  page.getByRole('textbox', {name: 'Message', exact: true});

export async function openChat(page: Page, {id}: {id: string}) {
  await page.goto(`/app/chats/${id}`);
  await expect(composer(page)).toBeVisible();
}

/** Chooses from a message's menu. */
export async function act(page: Page, text: string, action: string) {
  await bubble(page, text).getByTestId('message-text').click({button: 'right'});
  await button(page, action).click();
}
