import {expect, test} from './support';
import {button, send, startChat} from './support/chats';

test('a group is made, renamed, joined and left, live on the other side', async ({
  company,
  openWindow,
}) => {
  const {page: mia} = await openWindow(await company.invite('Mia Chen'));
  const {page: omar} = await openWindow(await company.invite('Omar Haddad'));
  await company.invite('Ana Silva');
  await company.invite('Ben Cole');

  await button(mia, 'New chat').click();
  await button(mia, 'New group').click();
  await mia.getByRole('checkbox', {name: 'Omar Haddad'}).click();
  await expect(button(mia, 'Choose at least 2')).toBeDisabled();
  await mia.getByRole('checkbox', {name: 'Ana Silva'}).click();
  await button(mia, 'Next').click();
  await button(mia, 'Create group').click();
  await expect(mia.getByText('Group name is required')).toBeVisible();
  await mia.getByRole('textbox', {name: 'Group name'}).fill('  Late   shift ');
  await button(mia, 'Create group').click();
  await expect(
    button(omar, /^Late shift, .*Mia created the group/),
  ).toBeVisible();
  await send(mia, 'Welcome');
  await expect(
    button(omar, /^Late shift, .*Mia: Welcome.*, 1 unread/),
  ).toBeVisible();

  await mia.goto(`${mia.url()}/info`);
  await button(mia, 'Rename').click();
  await mia.getByRole('textbox', {name: 'Group name'}).fill('Nights');
  await button(mia, 'Rename group').click();
  await expect(button(omar, /^Nights, .*Mia renamed the group/)).toBeVisible();

  await button(mia, 'Add people').click();
  await expect(mia.getByRole('checkbox', {name: 'Ana Silva'})).toBeHidden();
  await mia.getByRole('checkbox', {name: 'Ben Cole'}).click();
  await button(mia, 'Add to group').click();
  await expect(button(omar, /^Nights, .*Mia added Ben/)).toBeVisible();

  await omar.goto(mia.url().replace('/add', '/info'));
  await expect(omar.getByText('4 members')).toBeVisible();
  await expect(button(omar, 'Rename')).toBeHidden();
  await button(mia, /^Omar Haddad/).click();
  await button(mia, 'Make admin').click();
  await expect(button(omar, 'Rename')).toBeVisible();

  await button(omar, /^Ben Cole/).click();
  await button(omar, 'Remove from group').click();
  await button(omar, 'Remove').click();
  await expect(button(mia, /^Ben Cole/)).toBeHidden();

  await button(mia, 'Leave group').click();
  await button(mia, 'Leave').click();
  await expect(mia.getByText('No chats yet')).toBeVisible();
  await expect(omar.getByText('2 members')).toBeVisible();
});

test('someone removed while looking at the group is told so', async ({
  company,
  openWindow,
}) => {
  const omar = await company.invite('Omar Haddad');
  const {id} = await startChat(
    company.admin,
    [omar, await company.invite('Ana Silva')],
    'Nights',
  );
  const {page} = await openWindow(omar);
  await page.goto(`/app/chats/${id}/info`);
  await expect(page.getByText('3 members')).toBeVisible();

  await company.admin.api('DELETE', `/conversations/${id}/members/${omar.id}`);
  await button(page, 'See your chats').click();
  await expect(page.getByText('No chats yet')).toBeVisible();
});

test('a new group keeps its name while offline, and is made once when a reply is lost', async ({
  company,
  openWindow,
}) => {
  const mia = await company.invite('Mia Chen');
  await company.invite('Omar Haddad');
  await company.invite('Ana Silva');
  const {page, cut, restore} = await openWindow(mia);
  await page.goto('/app/chats/new-group');
  await page.getByRole('checkbox', {name: 'Omar Haddad'}).click();
  await page.getByRole('checkbox', {name: 'Ana Silva'}).click();
  await button(page, 'Next').click();
  await page.getByRole('textbox', {name: 'Group name'}).fill('Nights');

  cut();
  await expect(
    page.getByText('Needs connection to create the group'),
  ).toBeVisible();
  await expect(button(page, 'Create group')).toBeDisabled();
  await button(page, 'Close').click();
  await button(page, 'Next').click();
  await expect(page.getByRole('textbox', {name: 'Group name'})).toHaveValue(
    'Nights',
  );
  restore();

  await page.route('**/conversations', async route => {
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Create group').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await page.unroute('**/conversations');
  await button(page, 'Create group').click();

  await expect(
    page.getByRole('textbox', {name: 'Message', exact: true}),
  ).toBeVisible();
  expect(await mia.api('GET', '/conversations')).toMatchObject({
    items: [{name: 'Nights'}],
  });
});
