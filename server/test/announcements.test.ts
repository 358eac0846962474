import {announcementEndpoints} from '@staffroom/protocol';
import {expect, test} from 'vitest';

import {startCompany} from './support/company';
import {canDownload, uploadPhoto} from './support/photos';

const {publish, list, change} = announcementEndpoints;
const notices = ({frames}) =>
  frames.filter(frame => frame.type === 'notification');

test('publishing notifies everyone else once, and pinning later does not', async () => {
  const {admin, hire} = await startCompany();
  const [mia, ana] = [await hire('Mia', {role: 'manager'}), await hire('Ana')];
  const {cursor} = await ana.catchUp();
  const socket = await admin.connect();
  const posted = await mia.call(publish, {
    body: {title: 'Closed Monday', body: 'Bank holiday'},
  });
  await admin.call(change, {params: posted, body: {pinned: true}});

  const expected = {
    category: 'announcements',
    title: 'Closed Monday',
    target: {kind: 'announcement', id: posted.id},
  };
  expect(await socket.next('notification')).toMatchObject(expected);
  expect(notices(await ana.catchUp(cursor))).toMatchObject([expected]);
  expect(notices(await mia.catchUp(cursor))).toEqual([]);
});

test('pinned ones list newest first; any manager unpins, but only the author rewrites', async () => {
  const {admin, hire} = await startCompany();
  const mia = await hire('Mia', {role: 'manager'});
  const posts = [];
  for (const title of ['1', '2', '3', '4'])
    posts.push(
      await admin.call(publish, {body: {title, body: 'Text', pinned: true}}),
    );
  await mia.call(change, {params: posts[2], body: {pinned: false}});

  const page = await mia.call(list, {query: {pinned: 'true', limit: 2}});
  expect(page.items.map(post => post.title)).toEqual(['4', '2']);
  expect((await mia.call(list, {query: {cursor: page.next}})).items).toEqual([
    posts[0],
  ]);
  expect(
    (await mia.attempt(change, {params: posts[0], body: {title: 'Mine'}}))
      .status,
  ).toBe(422);
  expect(
    (
      await admin.attempt(publish, {
        body: {title: 'x'.repeat(121), body: 'Text'},
      })
    ).body.field,
  ).toBe('title');
});

test('its image is shown to all staff until it is taken off', async () => {
  const {admin, hire} = await startCompany();
  const ana = await hire('Ana');
  const imageKey = await uploadPhoto(admin);
  const posted = await admin.call(publish, {
    body: {title: 'Party', body: 'Friday', imageKey},
  });
  await admin.call(change, {params: posted, body: {pinned: true}});

  expect([posted.imageSize, await canDownload(ana, imageKey)]).toEqual([
    {width: 40, height: 30},
    true,
  ]);
  await admin.call(change, {params: posted, body: {imageKey: null}});
  expect(await canDownload(ana, imageKey)).toBe(false);
});
