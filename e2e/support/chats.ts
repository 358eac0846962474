import type {Page} from '@playwright/test';
import type {Conversation} from '@staffroom/protocol';

import type {Person} from './company';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', {name, exact: true});

export const startChat = (creator: Person, colleagues: Person[], name?: string) =>
  creator.api<Conversation>('POST', '/conversations', {memberIds: colleagues.map(person => person.id), name});

/** In the conversation that is open. */
export async function send(page: Page, text: string) {
  await page.getByRole('textbox', {name: 'Message', exact: true}).fill(text);
  await button(page, 'Send').click();
}
