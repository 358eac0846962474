import type {Dispatch} from '@reduxjs/toolkit';
import {
  type AwardInput,
  type HonourInput,
  type LeaderboardPeriod,
  type Page,
  type PointAward,
  type ReplyOf,
  recognitionEndpoints,
} from '@staffroom/protocol';

import {api, byCursor, call} from './api';

/** One's own change shows without waiting for the socket to tell of it. */
const showOnceSaved = (
  _: unknown,
  {
    dispatch,
    queryFulfilled,
  }: {dispatch: Dispatch; queryFulfilled: Promise<unknown>},
) =>
  queryFulfilled.then(
    () => void dispatch(api.util.invalidateTags(['recognition'])),
    () => undefined,
  );

/** Everyone hears of every award, so these have no tag: they follow the topic only while in view. */
export const recognitionApi = api.injectEndpoints({
  endpoints: build => ({
    leaderboard: build.infiniteQuery<
      ReplyOf<typeof recognitionEndpoints.leaderboard>,
      LeaderboardPeriod,
      string | null
    >({
      infiniteQueryOptions: byCursor,
      query: ({queryArg: period, pageParam}) =>
        call(recognitionEndpoints.leaderboard, {
          query: {period, cursor: pageParam ?? undefined},
        }),
    }),
    pointsHistory: build.infiniteQuery<Page<PointAward>, void, string | null>({
      infiniteQueryOptions: byCursor,
      query: ({pageParam}) =>
        call(recognitionEndpoints.history, {
          query: {cursor: pageParam ?? undefined},
        }),
    }),
    employeeOfMonth: build.query<
      ReplyOf<typeof recognitionEndpoints.employeeOfMonth>,
      void
    >({
      query: () => call(recognitionEndpoints.employeeOfMonth, {}),
    }),
    awardPoints: build.mutation<PointAward, {award: AwardInput; key: string}>({
      query: ({award, key}) =>
        call(recognitionEndpoints.award, {body: award}, key),
      onQueryStarted: showOnceSaved,
    }),
    chooseEmployeeOfMonth: build.mutation<unknown, HonourInput>({
      query: body => call(recognitionEndpoints.chooseEmployeeOfMonth, {body}),
      onQueryStarted: showOnceSaved,
    }),
  }),
});
