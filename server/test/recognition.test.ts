import {recognitionEndpoints} from '@staffroom/protocol';
import {expect, test} from 'vitest';

import {startCompany} from './support/company';

const {award, history, leaderboard, employeeOfMonth, chooseEmployeeOfMonth} =
  recognitionEndpoints;

async function startInKolkata() {
  const company = await startCompany(
    {TIME_ZONE: 'Asia/Kolkata'},
    {startAt: '2027-01-31T18:20:00Z'},
  );
  const [ana, ben, cy] = await company.hireAll('Ana', 'Ben', 'Cy');
  return {
    ...company,
    ana,
    ben,
    cy,
    give: ({id}, points, more = {}) =>
      company.admin.attempt(award, {
        body: {toUserId: id, points, reason: 'Covered a shift', ...more},
      }),
    board: async period =>
      (await ana.call(leaderboard, {query: {period}})).items.map(
        ({userId, points, rank}) => [rank, userId, points],
      ),
  };
}

test('points awarded in Kolkata at 18:40Z on 31 January count in February', async () => {
  const {clock, ana, give, board} = await startInKolkata();
  await give(ana, 5);
  clock.set('2027-01-31T18:40:00Z');
  await give(ana, 10);

  expect([await board('month'), await board('all')]).toEqual([
    [[1, ana.id, 10]],
    [[1, ana.id, 15]],
  ]);
  expect((await ana.call(history)).items.map(item => item.points)).toEqual([
    10, 5,
  ]);
});

test('a tie goes to whoever reached the score first, and leavers drop out', async () => {
  const {ana, ben, cy, give, board, deactivate} = await startInKolkata();
  for (const [person, points] of [
    [ana, 4],
    [ben, 10],
    [ana, 6],
    [cy, 50],
  ])
    await give(person, points);

  expect(await board('month')).toEqual([
    [1, cy.id, 50],
    [2, ben.id, 10],
    [3, ana.id, 10],
  ]);
  await deactivate(cy);
  const first = await ana.call(leaderboard, {query: {limit: 1}});
  expect(first.own).toEqual({userId: ana.id, points: 10, rank: 2});
  expect(
    (await ana.call(leaderboard, {query: {cursor: first.next}})).items,
  ).toEqual([first.own]);
});

test('points to oneself, or outside 1 to 50, are refused', async () => {
  const {admin, ana, give, board} = await startInKolkata();
  const answers = [
    await give(admin, 5),
    await give(ana, 0),
    await give(ana, 51),
    await give(ana, 1.5),
    await give(ana, 5, {reason: ''}),
  ];
  expect(answers.map(answer => answer.status)).toEqual([
    422, 400, 400, 400, 400,
  ]);
  expect(await board('all')).toEqual([]);
});

test('choosing the employee of the month again replaces the choice', async () => {
  const {admin, ana, ben, db} = await startInKolkata();
  for (const {id} of [ana, ben])
    await admin.call(chooseEmployeeOfMonth, {body: {userId: id}});

  expect(await ana.call(employeeOfMonth)).toMatchObject({
    currentMonth: '2027-01',
    latest: {month: '2027-01', userId: ben.id},
  });
  expect(
    await db().selectFrom('employeesOfMonth').selectAll().execute(),
  ).toHaveLength(1);
  expect(
    (
      await admin.attempt(chooseEmployeeOfMonth, {
        body: {userId: ana.id, month: '2027-02'},
      })
    ).status,
  ).toBe(400);
});
