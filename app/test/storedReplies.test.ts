import {repliesToStore} from 'src/redux/storedReplies';
import {expect, test} from 'vitest';

test('a list whose refresh failed is stored as it last succeeded', () => {
  const failed = {status: 'rejected', error: {code: 'offline'}};
  expect(
    repliesToStore({
      mine: {...failed, data: ['task']},
      team: {...failed, data: undefined},
    }),
  ).toEqual({
    mine: {status: 'fulfilled', data: ['task']},
  });
});

test('the newest replies are kept, well within what Android can read back', () => {
  const queries = Object.fromEntries(
    Array.from({length: 100}, (_, at) => [
      `reply ${at}`,
      {data: '漢'.repeat(30_000), fulfilledTimeStamp: at},
    ]),
  );
  const stored = repliesToStore(queries);
  expect(stored).toHaveProperty('reply 99');
  expect(stored).not.toHaveProperty('reply 0');
  expect(Buffer.byteLength(JSON.stringify(stored))).toBeLessThan(1_500_000);
});

test('a long paged list keeps its first pages', () => {
  const numbers = [0, 1, 2, 3, 4, 5];
  const {list} = repliesToStore({
    list: {data: {pages: numbers, pageParams: numbers}},
  });
  expect(list!.data).toEqual({pages: [0, 1, 2, 3], pageParams: [0, 1, 2, 3]});
});

test('one’s own tasks are stored before newer replies, and shortened rather than dropped', () => {
  const mine = 'tasks({"view":"mine"})';
  const page = 'x'.repeat(150_000);
  const stored = repliesToStore({
    newer: {data: 'x'.repeat(390_000), fulfilledTimeStamp: 2},
    [mine]: {
      data: {pages: [page, page, page], pageParams: [0, 1, 2]},
      fulfilledTimeStamp: 1,
    },
  });
  expect(Object.keys(stored)).toEqual([mine]);
  expect(stored[mine]!.data).toMatchObject({pageParams: [0, 1]});
});
