import {type Page, expect} from '@playwright/test';

/** From the sign-in screen. */
export async function askForCode(page: Page, email: string) {
  await page.getByRole('textbox', {name: /e-?mail/i}).fill(email);
  await page.getByRole('button', {name: 'Send code'}).click();
}

export async function enterCode(page: Page, code: string) {
  await page.getByRole('textbox', {name: 'Sign-in code'}).fill(code);
}

export async function expectSignedIn(page: Page) {
  await expect(page.getByRole('tab', {name: /^Chats/})).toBeVisible({
    timeout: 30_000,
  });
}
