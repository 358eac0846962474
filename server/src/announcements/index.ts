import {announcementEndpoints} from '@staffroom/protocol';

import {allStaff} from '../media/attachments';
import type {Feature, Platform} from '../platform/feature';
import {
  changeAnnouncement,
  getAnnouncement,
  listAnnouncements,
  publish,
} from './announcements';

export const announcements = ({store: {db}}: Platform): Feature => ({
  routes({handle, write}) {
    handle(announcementEndpoints.list, ({query}) =>
      listAnnouncements(db, query),
    );
    handle(announcementEndpoints.get, ({params}) =>
      getAnnouncement(db, params.id),
    );
    write(announcementEndpoints.publish, (change, {caller, body}) =>
      publish(change, caller.id, body),
    );
    write(announcementEndpoints.change, (change, {caller, params, body}) =>
      changeAnnouncement(change, caller, params.id, body),
    );
  },
  photoViewers: {announcement: allStaff},
});
