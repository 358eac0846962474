import type {Page} from '@playwright/test';

import {type Company, expect, test} from './support';
import {button} from './support/chats';

const field = (page: Page, name: string) =>
  page.getByRole('textbox', {name, exact: true});
const places = (page: Page) => page.getByRole('group', {name: /^Place \d/});
const place = (page: Page, name: string) =>
  page.getByRole('group', {name: `Place ${name}`, exact: true});
const shown = (page: Page, text: string) =>
  page.getByText(text, {exact: true}).filter({visible: true}).last();

async function hire(company: Company) {
  const mia = await company.invite('Mia Chen', {role: 'manager'});
  const ana = await company.invite('Ana Costa');
  const ben = await company.invite('Ben Okoro');
  return {mia, ana, ben};
}

async function pick(page: Page, name: string) {
  await page.getByRole('button', {name: /^Colleague/}).click();
  await page
    .getByRole('button', {name: new RegExp(`^${name} Employee`)})
    .click();
}

test('a manager awards 10 points, the monthly leaderboard puts the colleague at 10, and awarding oneself is refused', async ({
  company,
  openWindow,
}) => {
  const {mia, ana} = await hire(company);
  const {page: anas} = await openWindow(ana);
  await anas.getByRole('tab', {name: 'Recognition'}).click();
  await expect(shown(anas, 'No points this month')).toBeVisible();
  await expect(button(anas, 'Award points')).toHaveCount(0);
  const {page} = await openWindow(mia);
  await page.getByRole('tab', {name: 'Recognition'}).click();

  await button(page, 'Award points').click();
  await page.getByRole('button', {name: /^Colleague/}).click();
  const choices = page.getByRole('button', {name: /@example\.com/});
  await expect(choices).toHaveCount(3);
  await expect(choices.filter({hasText: 'Mia Chen'})).toHaveCount(0);
  await choices.filter({hasText: 'Ana Costa'}).click();
  await field(page, 'Points').fill('10');
  await field(page, 'Reason').fill('Covered the late shift');
  await button(page, 'Award').click();

  await expect(place(page, '1, Ana Costa, 10 points')).toBeVisible();
  await expect(place(anas, '1, Ana Costa (you), 10 points')).toBeVisible();
  await expect(shown(anas, 'You are number 1, with 10 points.')).toBeVisible();
  await anas.getByRole('tab', {name: 'My points'}).click();
  await expect(shown(anas, '+10 points')).toBeVisible();
  await expect(shown(anas, 'From Mia Chen')).toBeVisible();
  await expect(
    mia.api('POST', '/points', {toUserId: mia.id, points: 10, reason: 'Me'}),
  ).rejects.toThrow('You cannot award points to yourself');
});

test('the alert of an award opens My points, and that of the month the card', async ({
  company,
  openWindow,
}) => {
  const {mia, ana} = await hire(company);
  const {page} = await openWindow(ana);
  const alert = page.getByRole('status', {name: 'New alert'}).getByRole('link');

  await mia.api('POST', '/points', {
    toUserId: ana.id,
    points: 5,
    reason: 'Fixed the gate',
  });
  await alert.click();
  await expect(shown(page, '+5 points')).toBeVisible();

  await company.admin.api('PUT', '/employee-of-month', {userId: ana.id});
  await alert.filter({hasText: 'employee of the month'}).click();
  await expect(place(page, '1, Ana Costa (you), 5 points')).toBeVisible();
});

test('points are typed in any digits or stepped, and an award that fails is kept to try again', async ({
  company,
  openWindow,
}) => {
  const {mia} = await hire(company);
  const {page, cut, restore} = await openWindow(mia);
  await page.goto('/app/recognition');
  await button(page, 'Award points').click();
  await pick(page, 'Ben Okoro');
  await field(page, 'Reason').fill('Fixed the gate');

  const range = page.getByText('Give a whole number from 1 to 50');
  for (const typed of ['0', '51', '1.5', '-5', '']) {
    await field(page, 'Points').fill(typed);
    await button(page, 'Award').click();
    await expect(range).toBeVisible();
    await field(page, 'Points').fill(' ٤٩ ');
    await expect(range).toBeHidden();
  }
  await button(page, 'One point more').click();
  await expect(field(page, 'Points')).toHaveValue('50');
  await expect(button(page, 'One point more')).toBeDisabled();

  cut();
  await button(page, 'Award').click();
  await expect(page.getByText(/connection|reach/i).last()).toBeVisible();
  await expect(field(page, 'Reason')).toHaveValue('Fixed the gate');
  restore();
  await button(page, 'Award').click();
  await expect(place(page, '1, Ben Okoro, 50 points')).toBeVisible();
  await expect(places(page)).toHaveCount(1);
});

test('a sheet opened by keyboard hands the focus back when it closes', async ({
  company,
  openWindow,
}) => {
  const {page} = await openWindow(company.admin);
  await page.goto('/app/recognition/award');
  const colleague = page.getByRole('button', {name: /^Colleague/});
  await colleague.press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(colleague).toBeFocused();
});

test('choosing the employee of the month again says whom it replaces, and everyone sees it at once', async ({
  company,
  openWindow,
}) => {
  const {ana, ben} = await hire(company);
  await company.admin.api('PUT', '/employee-of-month', {
    userId: ana.id,
    note: 'Always first to help',
  });
  const {page: bens} = await openWindow(ben);
  await bens.getByRole('tab', {name: 'Recognition'}).click();
  await expect(shown(bens, 'Ana Costa')).toBeVisible();
  await expect(button(bens, 'Choose again')).toHaveCount(0);
  const {page} = await openWindow(company.admin);
  await page.getByRole('tab', {name: 'Recognition'}).click();

  await button(page, 'Choose again').click();
  await expect(page.getByText(/This replaces Ana Costa/)).toBeVisible();
  await pick(page, 'Ben Okoro');
  await button(page, 'Save choice').click();

  await expect(shown(page, 'Ben Okoro')).toBeVisible();
  await expect(shown(bens, 'Ben Okoro')).toBeVisible();
  await expect(shown(bens, 'Always first to help')).toBeHidden();
});
