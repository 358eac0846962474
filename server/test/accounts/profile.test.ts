import {alertEndpoints, userEndpoints} from '@staffroom/protocol';
import {expect, test} from 'vitest';

import {startCompany} from '../support/company';
import {canDownload, uploadPhoto} from '../support/photos';

test('people change their own name and photo, and nothing else', async () => {
  const {admin, hire} = await startCompany();
  const ana = await hire('Ana');
  const [first, second] = [await uploadPhoto(ana), await uploadPhoto(ana)];
  await ana.call(userEndpoints.changeMe, {body: {photoKey: first}});
  await ana.call(userEndpoints.changeMe, {body: {photoKey: second}});

  expect(
    await ana.call(userEndpoints.changeMe, {
      body: {displayName: 'Ana S', role: 'superAdmin'},
    }),
  ).toMatchObject({
    displayName: 'Ana S',
    role: 'employee',
    photoUrl: `/media/${second}`,
  });
  expect([
    await canDownload(admin, first),
    await canDownload(admin, second),
  ]).toEqual([false, true]);
  expect(
    (await admin.attempt(userEndpoints.changeMe, {body: {photoKey: second}}))
      .status,
  ).toBe(422);
});

test('each category of alert is on until it is switched off, and calls cannot be', async () => {
  const {admin} = await startCompany();
  for (const body of [{chat: false, tasks: false}, {tasks: true}])
    await admin.call(alertEndpoints.changeSettings, {body});

  expect(await admin.call(alertEndpoints.settings)).toEqual({
    chat: false,
    tasks: true,
    announcements: true,
    calendar: true,
    recognition: true,
  });
  expect(
    (await admin.attempt(alertEndpoints.changeSettings, {body: {calls: false}}))
      .status,
  ).toBe(400);
});
