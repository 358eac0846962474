import {errorSchema} from '@staffroom/protocol';
import axios, {
  type AxiosRequestConfig,
  type AxiosResponse,
  type RawAxiosRequestHeaders,
  isAxiosError,
} from 'axios';

import {ApiError} from './ApiError';

export type RequestConfig = Omit<AxiosRequestConfig, 'headers'> & {
  headers?: RawAxiosRequestHeaders;
};

const TIMEOUT_MS = 10_000;

const offline = () =>
  new ApiError({
    code: 'offline',
    message: 'Needs connection. Check your signal and try again.',
  });

const timedOut = () =>
  new ApiError({
    code: 'timeout',
    message: 'The server is taking too long to answer. Try again.',
  });

/** A refused download carries its JSON in whatever form the file was asked for. */
const refusalOf = async ({data, config}: AxiosResponse): Promise<unknown> =>
  (config.responseType ?? 'json') === 'json'
    ? data
    : new Response(data as BodyInit).json().catch(() => null);

/**
 * One round trip. Only the server's own error body counts as a refusal: a page from a Wi-Fi portal
 * or a proxy, whatever its status, means that the server was not reached.
 */
export async function exchange<Data>(config: RequestConfig) {
  const response = await axios
    .request<Data>({
      timeout: TIMEOUT_MS,
      ...config,
      headers: {
        // axios would call an absent body a form, which the server refuses.
        ...(config.data === undefined && {'Content-Type': false}),
        ...config.headers,
      },
      validateStatus: null,
      transitional: {clarifyTimeoutError: true},
    })
    .catch((error: unknown) => {
      const isTimeout = isAxiosError(error) && error.code === 'ETIMEDOUT';
      throw isTimeout ? timedOut() : offline();
    });

  if (response.status >= 300) {
    const {data: body} = errorSchema.safeParse(await refusalOf(response));
    throw body ? new ApiError({...body, body}) : offline();
  }
  const contentType = String(response.headers['content-type']);
  const isStrayText =
    config.responseType === undefined &&
    typeof response.data === 'string' &&
    !contentType.includes('text/csv');
  if (isStrayText || contentType.includes('html')) throw offline();
  return response;
}
