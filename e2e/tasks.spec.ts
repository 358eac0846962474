import type {Page} from '@playwright/test';
import type {Task} from '@staffroom/protocol';

import {type Company, expect, test} from './support';

const TITLE = 'Restock the cold room';
const DAY_MS = 24 * 60 * 60 * 1000;

const button = (page: Page, name: string) =>
  page.getByRole('button', {name, exact: true});
const card = (page: Page, title = TITLE) =>
  page.getByRole('button', {name: title});
const openTab = (page: Page, name: string) =>
  page.getByRole('tab', {name: new RegExp(`^${name}`)}).click();

async function hire(company: Company) {
  const mia = await company.invite('Mia Chen', {role: 'manager'});
  const ana = await company.invite('Ana Costa');
  const assign = (details: Partial<Task> = {}) =>
    mia.api<Task>('POST', '/tasks', {
      title: TITLE,
      assigneeId: ana.id,
      dueAt: new Date(Date.now() + DAY_MS).toISOString(),
      ...details,
    });
  return {mia, ana, assign};
}

test('a manager hands out a task and sees it accepted, live on both screens', async ({
  company,
  openWindow,
}) => {
  const {mia, ana} = await hire(company);
  const {page: manager} = await openWindow(mia);
  const {page: assignee} = await openWindow(ana);
  await openTab(assignee, 'Tasks');
  await expect(assignee.getByText('Nothing to do')).toBeVisible();
  await expect(button(assignee, 'New task')).toHaveCount(0);

  await openTab(manager, 'Tasks');
  await button(manager, 'New task').click();
  await manager.getByRole('textbox', {name: 'Title'}).fill(TITLE);
  await manager.getByRole('button', {name: /^Assignee/}).click();
  await manager.getByRole('searchbox', {name: 'Search people'}).fill('ANA');
  await manager.getByRole('button', {name: /Ana Costa/}).click();
  await manager.getByRole('radio', {name: 'High'}).click();
  await button(manager, 'Assign task').click();
  await expect(manager.getByText('Mia Chen assigned the task')).toBeVisible();
  await expect(button(manager, 'Accept')).toHaveCount(0);

  await expect(card(assignee)).toContainText(/Tomorrow.*Assigned.*High/);
  await card(assignee).click();
  await button(assignee, 'Accept').click();
  await expect(button(assignee, 'Accept')).toHaveCount(0);
  await expect(manager.getByText('Ana Costa accepted it')).toBeVisible();

  await button(manager, 'Back').click();
  await openTab(manager, 'Assigned by me');
  await expect(card(manager)).toContainText('Accepted');
});

test('the editor names bad input and asks before dropping what was typed', async ({
  company,
  openWindow,
}) => {
  const {page} = await openWindow(company.admin);
  await openTab(page, 'Tasks');
  await button(page, 'New task').click();
  const description = page.getByRole('textbox', {name: 'Description'});
  await description.fill('Dairy first');
  await page.getByLabel('Due', {exact: true}).fill('2020-01-01T09:00');
  await button(page, 'Assign task').click();
  await expect(page.getByText('Title is required')).toBeVisible();
  await expect(page.getByText('Choose who will do it')).toBeVisible();
  await expect(page.getByText('must be in the future')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(description).toHaveValue('Dairy first');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'New task')).toBeVisible();
});

test('rejecting needs a reason, which outlives a closed sheet', async ({
  company,
  openWindow,
}) => {
  const {mia, ana, assign} = await hire(company);
  const {id} = await assign();
  const {page} = await openWindow(ana);
  await openTab(page, 'Tasks');
  await card(page).click();
  await button(page, 'Reject').click();
  await button(page, 'Reject task').click();
  await expect(page.getByText('Reason is required')).toBeVisible();

  const reason = page.getByRole('textbox', {name: 'Reason'});
  await reason.fill('I am off tomorrow');
  await page.keyboard.press('Escape');
  await expect(reason).toHaveCount(0);
  await button(page, 'Reject').click();
  await expect(reason).toHaveValue('I am off tomorrow');
  await button(page, 'Reject task').click();

  await expect(page.getByText('Ana Costa rejected it')).toBeVisible();
  expect(await mia.api('GET', `/tasks/${id}`)).toMatchObject({
    status: 'rejected',
    rejectReason: 'I am off tomorrow',
  });
});

test('filters narrow the list, and can be cleared', async ({
  company,
  openWindow,
}) => {
  const {ana, assign} = await hire(company);
  await assign();
  await assign({title: 'Fix the freezer door', priority: 'urgent'});
  const {page} = await openWindow(ana);
  await openTab(page, 'Tasks');
  await button(page, 'Priority').click();
  await page.getByRole('radio', {name: 'Urgent'}).click();
  await expect(card(page, 'Fix the freezer door')).toBeVisible();
  await expect(card(page)).toHaveCount(0);

  await button(page, 'Status').click();
  await page.getByRole('radio', {name: 'Accepted'}).click();
  await button(page, 'Clear filters').click();
  await expect(card(page)).toBeVisible();
});

test('offline, a task stays readable and its actions wait for a connection', async ({
  company,
  openWindow,
}) => {
  const {ana, assign} = await hire(company);
  await assign({description: 'Dairy first'});
  const {page, cut, restore} = await openWindow(ana);
  await openTab(page, 'Tasks');
  await expect(card(page)).toBeVisible();

  cut();
  await card(page).click();
  await expect(page.getByText('Dairy first')).toBeVisible();
  await expect(page.getByText('Needs connection')).toBeVisible();
  await expect(button(page, 'Accept')).toBeDisabled();

  restore();
  await button(page, 'Accept').click();
  await expect(page.getByText('Ana Costa accepted it')).toBeVisible();
});
