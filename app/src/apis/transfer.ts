import type {AxiosProgressEvent} from 'axios';

import {ApiError} from './ApiError';
import type {ApiClient} from './createApiClient';
import type {RequestConfig} from './exchange';

export const STALL_MS = 20_000;

// "Sent" means handed to the system, whose buffer then drains unseen, at worst this slowly.
const SLOWEST_BYTES_PER_MS = 4;
const SYSTEM_BUFFER_BYTES = 256 * 1024;

export interface TransferOptions {
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Sends or fetches a file. It may take any time, as long as bytes keep moving. */
export async function transfer<Data>(
  api: Pick<ApiClient, 'send'>,
  config: RequestConfig,
  {onProgress, signal}: TransferOptions = {},
) {
  const request = new AbortController();
  const abort = () => request.abort();
  let timer = setTimeout(abort, STALL_MS);
  let isOver = false;

  function moved({progress}: AxiosProgressEvent, graceMs = 0) {
    if (isOver) return;
    clearTimeout(timer);
    timer = setTimeout(abort, STALL_MS + graceMs);
    if (progress !== undefined) onProgress?.(progress);
  }

  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);
  try {
    return await api.send<Data>({
      ...config,
      timeout: 0,
      // To follow a redirect, Node would take in the whole file at once and hide its progress.
      maxRedirects: 0,
      signal: request.signal,
      ...(config.data === undefined
        ? {onDownloadProgress: event => moved(event)}
        : {
            onUploadProgress: event =>
              moved(
                event,
                Math.min(event.loaded, SYSTEM_BUFFER_BYTES) /
                  SLOWEST_BYTES_PER_MS,
              ),
          }),
    });
  } catch (error) {
    if (!request.signal.aborted || signal?.aborted) throw error;
    throw new ApiError({
      code: 'timeout',
      message: 'The photo stopped moving. Check your signal and try again.',
    });
  } finally {
    isOver = true;
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}
