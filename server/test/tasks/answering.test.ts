import {taskEndpoints} from '@staffroom/protocol';
import {expect, test} from 'vitest';

import {startTeam} from './team';

const ACCEPT = {action: 'accept'};
const REJECT = {action: 'reject', note: 'I am on leave'};

test('only the assignee answers, and only once', async () => {
  const {company, mia, ana, ben, assign, act, read} = await startTeam();
  for (const [answer, status] of [
    [ACCEPT, 'accepted'],
    [REJECT, 'rejected'],
  ]) {
    const task = await assign();
    for (const other of [mia, ben, company.admin]) {
      expect((await act(other, task, answer)).status).toBe(422);
    }
    expect((await act(ana, task, answer)).body).toMatchObject({
      status,
      version: 2,
    });
    for (const again of [ACCEPT, REJECT]) {
      expect((await act(ana, task, again)).status).toBe(409);
    }
    expect(await read(task)).toMatchObject({status, version: 2});
  }
});

test('rejecting needs a reason, which the task and its history keep', async () => {
  const {ana, assign, act, history} = await startTeam();
  const task = await assign();
  for (const note of [undefined, '', ' \n ', 'x'.repeat(1001)]) {
    expect(await act(ana, task, {action: 'reject', note})).toMatchObject({
      status: 400,
      body: {field: 'note'},
    });
  }
  expect((await act(ana, task, REJECT)).body.rejectReason).toBe(REJECT.note);

  const first = await history(task, {limit: 1});
  expect(first.items).toMatchObject([{action: 'create'}]);
  expect(await history(task, {limit: 1, cursor: first.next})).toMatchObject({
    items: [{...REJECT, actorId: ana.id}],
    next: null,
  });
});

test('of two answers to the same version one wins, and the other gets the fresh task', async () => {
  const {ana, assign, act, history} = await startTeam();
  const task = await assign();
  const answers = await Promise.all(
    [ACCEPT, REJECT].map(answer =>
      act(ana, task, {...answer, version: task.version}),
    ),
  );
  const [won, lost] = answers.sort((a, b) => a.status - b.status);
  expect([won.status, lost.status]).toEqual([200, 409]);
  expect(lost.body.task).toEqual(won.body);
  expect((await history(task)).items).toHaveLength(2);
});

test('an action on another version is refused, though the status would allow it', async () => {
  const {ana, assign, act} = await startTeam();
  const task = await assign();
  expect(await act(ana, task, {...ACCEPT, version: 7})).toMatchObject({
    status: 409,
    body: {task},
  });
});

test('a retried answer acts once and succeeds again', async () => {
  const {ana, assign, act, history} = await startTeam();
  const task = await assign();
  const send = () =>
    act(
      ana,
      task,
      {...ACCEPT, version: task.version},
      {'idempotency-key': 'first'},
    );
  const {body} = await send();
  expect(await send()).toMatchObject({status: 200, body});
  expect((await history(task)).items).toHaveLength(2);
});

test('an unknown task is 404, and an unknown action 400', async () => {
  const {ana, assign, act} = await startTeam();
  const params = {id: 'missing'};
  expect((await act(ana, params, ACCEPT)).status).toBe(404);
  for (const endpoint of [taskEndpoints.get, taskEndpoints.history]) {
    expect((await ana.attempt(endpoint, {params})).status).toBe(404);
  }
  expect((await act(ana, await assign(), {action: 'create'})).status).toBe(400);
});
