import {expect, test} from './support';

const geolocation = {latitude: 53.4794, longitude: -2.2453, accuracy: 14};

test('a position shared on shift shows in the super admin’s list, until the shift ends', async ({
  company,
  openWindow,
}) => {
  const farid = await company.invite('Farid Haddad', {isFieldStaff: true});
  const {page: map} = await openWindow(company.admin);
  await map.getByRole('button', {name: 'Live map'}).click();
  const row = map.getByRole('button', {name: /Farid Haddad/});
  await expect(row).toContainText('Off shift');
  await expect(row).toContainText('No position');

  const {page} = await openWindow(farid, {
    geolocation,
    permissions: ['geolocation'],
  });
  await page.getByRole('button', {name: 'Start shift'}).click();
  await expect(page.getByText('Location sharing is on')).toBeVisible();
  await expect(row).toContainText('Live');
  await row.click();
  await expect(map.getByText('Within 14 m')).toBeVisible();
  await expect(map.getByText('53.47940, -2.24530')).toBeVisible();

  await page.reload();
  await page.getByRole('button', {name: 'Status', exact: true}).click();
  await expect(page.getByText(/only while this page is open/)).toBeVisible();
  await expect(page.getByText(/^Today, /)).toBeVisible();
  await page.context().setGeolocation({...geolocation, latitude: 53.49});
  await expect(map.getByText('53.49000, -2.24530')).toBeVisible();

  await page.getByRole('switch', {name: /On shift/}).click();
  await expect(page.getByRole('button', {name: 'Start shift'})).toBeVisible();
  await map.keyboard.press('Escape');
  await expect(row).toContainText('Off shift');
});

test('without the permission, the banner and the list both say so', async ({
  company,
  openWindow,
}) => {
  const tom = await company.invite('Tom Whitaker', {isFieldStaff: true});
  const {page} = await openWindow(tom, {permissions: []});
  await page.getByRole('button', {name: 'Start shift'}).click();
  await expect(page.getByText('Location permission needed')).toBeVisible();
  await page.getByRole('button', {name: 'Fix'}).click();
  await expect(page.getByText(/^Not allowed/)).toBeVisible();

  const {page: map} = await openWindow(company.admin);
  await map.getByRole('button', {name: 'Profile'}).click();
  await map.getByRole('button', {name: /Where field staff are/}).click();
  await expect(map.getByRole('button', {name: /Tom Whitaker/})).toContainText(
    'No permission',
  );
});

test('an employee has no way to the map or to sharing', async ({
  company,
  openWindow,
}) => {
  const elena = await company.invite('Elena Petrova');
  const {page} = await openWindow(elena);
  const entries = page.getByRole('button', {
    name: /Live map|Tracking status|Start shift/,
  });
  await expect(entries).toHaveCount(0);
  await page.getByRole('button', {name: 'Profile'}).click();
  await expect(page.getByRole('button', {name: 'Sign out'})).toBeVisible();
  await expect(entries).toHaveCount(0);

  for (const path of ['/app/map', '/app/tracking']) {
    await page.goto(path);
    await expect(page.getByRole('tab', {name: /^Chats/})).toBeVisible();
    await expect(page.getByText(/Live map|Tracking status/)).toHaveCount(0);
  }
  await expect(elena.api('GET', '/locations/latest')).rejects.toThrow(
    'super admin role',
  );
});
