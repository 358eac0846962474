import {type ReplyOf, deviceEndpoints} from '@staffroom/protocol';

import {api, call} from './api';

export const servicesApi = api.injectEndpoints({
  endpoints: build => ({
    services: build.query<ReplyOf<typeof deviceEndpoints.services>, void>({
      query: () => call(deviceEndpoints.services, {}),
    }),
  }),
});
