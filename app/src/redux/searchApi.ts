import {createApi} from '@reduxjs/toolkit/query/react';
import {
  type Message,
  type Page,
  chatEndpoints,
  matchesSearch,
} from '@staffroom/protocol';

import {baseQuery, byCursor, call} from './api';
import {live} from './live';

const HITS_PER_PAGE = 30;

interface MessageSearch {
  q: string;
  conversationId?: string;
}

/** Apart from `api`, whose replies are stored: a hit must not outlive its message's deletion. */
export const searchApi = createApi({
  reducerPath: 'search',
  baseQuery,
  keepUnusedDataFor: 0,
  endpoints: build => ({
    messages: build.infiniteQuery<Page<Message>, MessageSearch, string | null>({
      infiniteQueryOptions: byCursor,
      query: ({queryArg, pageParam}) =>
        call(chatEndpoints.search, {
          query: {
            ...queryArg,
            cursor: pageParam ?? undefined,
            limit: HITS_PER_PAGE,
          },
        }),
      async onCacheEntryAdded({q}, entry) {
        const stop = live().onFrame(frame => {
          if (!('message' in frame) || typeof frame.message !== 'object')
            return;
          const {message} = frame;
          entry.updateCachedData(({pages}) => {
            for (const {items} of pages) {
              const index = items.findIndex(
                hit => hit.id === message.id && hit.version < message.version,
              );
              if (index < 0) continue;
              if (matchesSearch(message.text ?? '', q)) items[index] = message;
              else items.splice(index, 1);
            }
          });
        });
        await entry.cacheEntryRemoved;
        stop();
      },
    }),
  }),
});
