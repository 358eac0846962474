import {
  type ReplyOf,
  type Whereabouts,
  locationEndpoints,
} from '@staffroom/protocol';

import {api, call} from './api';

export interface LatestLocations {
  items: Whereabouts[];
  /** The server's clock less this device's. */
  clockOffsetMs: number;
}

export const locationsApi = api.injectEndpoints({
  endpoints: build => ({
    // Untagged: every ping changes the topic, so the map paces its own reads.
    latestLocations: build.query<LatestLocations, undefined>({
      query: () => call(locationEndpoints.latest, {}),
      transformResponse: ({
        items,
        serverTime,
      }: ReplyOf<typeof locationEndpoints.latest>) => ({
        items,
        clockOffsetMs: Date.parse(serverTime) - Date.now(),
      }),
    }),
  }),
});
