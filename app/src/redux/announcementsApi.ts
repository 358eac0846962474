import {
  type Announcement,
  type AnnouncementInput,
  type Page,
  announcementEndpoints,
} from '@staffroom/protocol';

import {api, byCursor, call} from './api';
import type {RootState} from './store';

export const PINNED_ON_HOME = 3;

const afterChange = (changed?: Announcement) =>
  changed ? (['announcements'] as const) : [];

export const announcementsApi = api.injectEndpoints({
  endpoints: build => ({
    announcements: build.infiniteQuery<Page<Announcement>, void, string | null>(
      {
        infiniteQueryOptions: byCursor,
        query: ({pageParam}) =>
          call(announcementEndpoints.list, {
            query: {cursor: pageParam ?? undefined},
          }),
        providesTags: ['announcements'],
      },
    ),
    pinnedAnnouncements: build.query<Page<Announcement>, void>({
      query: () =>
        call(announcementEndpoints.list, {
          query: {pinned: 'true', limit: PINNED_ON_HOME},
        }),
      providesTags: ['announcements'],
    }),
    announcement: build.query<Announcement, string>({
      query: id => call(announcementEndpoints.get, {params: {id}}),
      providesTags: ['announcements'],
    }),
    publishAnnouncement: build.mutation<
      Announcement,
      {input: AnnouncementInput; key: string}
    >({
      query: ({input, key}) =>
        call(announcementEndpoints.publish, {body: input}, key),
      invalidatesTags: afterChange,
    }),
    changeAnnouncement: build.mutation<
      Announcement,
      {id: string} & Partial<AnnouncementInput>
    >({
      query: ({id, ...body}) =>
        call(announcementEndpoints.change, {params: {id}, body}),
      invalidatesTags: afterChange,
    }),
  }),
});

/** Shows what a reply brought, without waiting for it to be read again. */
export const storeAnnouncement = (value: Announcement) =>
  announcementsApi.util.upsertQueryEntries([
    {endpointName: 'announcement', arg: value.id, value},
  ]);

/** The copy read last, so that one seen only in a list opens at once, and offline. */
export function selectAnnouncement(state: RootState, id: string) {
  const {endpoints} = announcementsApi;
  const alone = endpoints.announcement.select(id)(state);
  const pinned = endpoints.pinnedAnnouncements.select()(state);
  const all = endpoints.announcements.select()(state);
  return [
    {read: alone, items: alone.data && [alone.data]},
    {read: pinned, items: pinned.data?.items},
    {read: all, items: all.data?.pages.flatMap(page => page.items)},
  ]
    .sort(
      (a, b) =>
        (b.read.fulfilledTimeStamp ?? 0) - (a.read.fulfilledTimeStamp ?? 0),
    )
    .flatMap(({items = []}) => items)
    .find(announcement => announcement.id === id);
}
