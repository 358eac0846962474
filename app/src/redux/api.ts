import {type BaseQueryFn, createApi} from '@reduxjs/toolkit/query/react';
import {
  type Endpoint,
  type InputOf,
  type Page,
  topicSchema,
} from '@staffroom/protocol';
import {type Failure, failureOf} from 'src/apis/ApiError';
import {apiClient} from 'src/apis/client';

type Call = (signal: AbortSignal) => Promise<unknown>;

/** What an endpoint's `query` returns: `query: id => call(taskEndpoints.get, {params: {id}})`. */
export const call =
  <E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
    idempotencyKey?: string,
  ): Call =>
  signal =>
    apiClient.request(endpoint, input, {idempotencyKey, signal});

/** The `infiniteQueryOptions` of any paged list. Its `pageParam` is the cursor, null at first. */
export const byCursor = {
  initialPageParam: null as string | null,
  getNextPageParam: (lastPage: Page<unknown>) => lastPage.next,
};

export const baseQuery: BaseQueryFn<Call, unknown, Failure> = (run, {signal}) =>
  run(signal).then(
    data => ({data}),
    (error: unknown) => ({error: failureOf(error)}),
  );

/** Features add their endpoints with `injectEndpoints`, and tag them with the server's topics. */
export const api = createApi({
  baseQuery,
  // The extra tag is raised by this phone's own actions alone.
  tagTypes: [...topicSchema.options, 'taskActedOn'],
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  refetchOnFocus: true,
  endpoints: () => ({}),
});
