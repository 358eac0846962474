import {taskEndpoints} from '@staffroom/protocol';
import {expect, test} from 'vitest';

import {nextInSeries} from '../../src/tasks/schedule';
import {canDownload, uploadPhoto} from '../support/photos';
import {startTeam} from './team';

const at = time => `2031-01-13T${time}:00Z`;

test('the other party hears of each step, live and after being offline', async () => {
  const {mia, ana, ben, assign, act, inboxOf} = await startTeam();
  const [toMia, toAna, toBen] = await Promise.all([mia, ana, ben].map(inboxOf));
  const socket = await ana.connect();
  const task = await assign();
  expect(await socket.next('notification')).toMatchObject({
    category: 'tasks',
    target: {kind: 'task', id: task.id},
  });
  await act(ana, task, {action: 'reject', note: 'On leave'});
  await act(mia, task, {action: 'reassign', assigneeId: ben.id});
  await act(ben, task, {action: 'comment', note: 'Which aisle?'});

  expect(await toMia()).toEqual([
    'Ana rejected a task | Restock: On leave',
    'Ben commented on a task | Restock: Which aisle?',
  ]);
  expect(await toAna()).toEqual([
    'Mia assigned you a task | Restock',
    'Mia gave your task to someone else | Restock',
  ]);
  expect(await toBen()).toEqual(['Mia assigned you a task | Restock']);
  expect(await toMia()).toEqual([]);
});

test('done early gets no reminder; a moved task gets one, at its new time, across a restart', async () => {
  const {company, ana, assign, act, edit, inboxOf, moveClockTo} =
    await startTeam();
  const early = await assign({
    title: 'Early',
    dueAt: at('15:00'),
    proofRequired: false,
  });
  const moved = await assign({title: 'Moved', dueAt: at('15:00')});
  await moveClockTo(at('13:30'));
  for (const action of ['accept', 'done']) await act(ana, early, {action});
  await edit(moved, {dueAt: at('18:00')});
  const inbox = await inboxOf(ana);

  for (const time of ['14:00', '16:59']) await moveClockTo(at(time));
  expect(await inbox()).toEqual([]);
  await company.restart();
  company.clock.set(at('17:00'));
  await act(ana, moved, {action: 'accept'});
  await company.runJobs();
  expect(await inbox()).toEqual(['Due within the hour | Moved']);
  await act(ana, moved, {action: 'comment', note: 'On it'});
  await company.restart();
  await moveClockTo(at('17:30'));
  expect(await inbox()).toEqual([]);
});

test('a daily 07:00 London task keeps its hour when the clocks change, whether or not it is done', async () => {
  const {mia, ana, assign, edit, list, moveClockTo} = await startTeam(
    '2027-03-25T10:00:00Z',
  );
  const referenceKeys = [await uploadPhoto(mia)];
  const first = await assign({
    dueAt: '2027-03-26T07:00:00Z',
    repeat: 'daily',
    checklist: ['Unlock'],
    referenceKeys,
  });
  await edit(first, {referenceKeys: []});
  for (const day of [26, 26, 27, 27])
    await moveClockTo(`2027-03-${day}T08:00:00Z`);

  const {items} = await list(ana);
  expect(items.map(task => task.dueAt)).toEqual([
    '2027-03-26T07:00:00.000Z',
    '2027-03-27T07:00:00.000Z',
    '2027-03-28T06:00:00.000Z',
  ]);
  expect(items[2]).toMatchObject({
    checklist: [{text: 'Unlock', done: false}],
    referenceKeys,
    repeat: first.repeat,
  });
  expect(await canDownload(ana, referenceKeys[0])).toBe(true);
});

test('a repeat skips what it missed, and stops when its creator says so', async () => {
  const {mia, ana, assign, list, moveClockTo} = await startTeam();
  const {repeat} = await assign({repeat: 'daily'});
  await moveClockTo('2031-01-25T12:00:00Z');
  expect((await list(ana)).items).toHaveLength(2);
  expect((await mia.call(taskEndpoints.repeats)).items).toMatchObject([
    {...repeat, title: 'Restock'},
  ]);

  expect(
    (await ana.attempt(taskEndpoints.stopRepeat, {params: repeat})).status,
  ).toBe(422);
  await mia.call(taskEndpoints.stopRepeat, {params: repeat});
  await moveClockTo('2031-01-28T12:00:00Z');
  expect((await list(ana)).items.map(task => task.repeat)).toEqual([
    null,
    null,
  ]);
});

test.each([
  ['monthly', '2027-01-31T09:00Z', '2027-01-31T09:00Z', '2027-02-28T09:00Z'],
  ['monthly', '2027-01-31T09:00Z', '2027-02-28T09:00Z', '2027-03-31T08:00Z'],
  ['monthly', '2027-01-31T09:00Z', '2040-02-01T00:00Z', '2040-02-29T09:00Z'],
  ['weekdays', '2027-01-08T09:00Z', '2027-01-08T09:00Z', '2027-01-11T09:00Z'],
  ['weekly', '2027-10-25T08:00Z', '2027-10-25T08:00Z', '2027-11-01T09:00Z'],
  ['daily', '2027-03-27T01:30Z', '2027-03-28T03:00Z', '2027-03-29T00:30Z'],
])('%s from %s, after %s comes %s', (rhythm, first, after, next) => {
  expect(
    nextInSeries(Date.parse(first), rhythm, Date.parse(after), 'Europe/London'),
  ).toBe(Date.parse(next));
});

test('at 10:00 in New York, a task due at 20:00 counts as due today', async () => {
  const {ana, assign} = await startTeam('2031-01-12T15:00:00Z');
  await assign({dueAt: '2031-01-12T20:00:00-05:00'});
  const query = {
    dayStartsAt: '2031-01-12T00:00:00-05:00',
    dayEndsAt: '2031-01-13T00:00:00-05:00',
  };

  expect((await ana.call(taskEndpoints.counts, {query})).dueToday).toBe(1);
  expect((await ana.call(taskEndpoints.counts)).dueToday).toBe(0);
});
