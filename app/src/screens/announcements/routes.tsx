import type {FeatureRoutes} from 'src/navigation/types';

import {
  EditAnnouncementScreen,
  NewAnnouncementScreen,
} from './AnnouncementEditorScreen';
import {AnnouncementScreen} from './AnnouncementScreen';
import {AnnouncementsScreen} from './AnnouncementsScreen';

declare module 'src/navigation/types' {
  interface ScreenParams {
    Announcements: undefined;
    NewAnnouncement: undefined;
    EditAnnouncement: {announcementId: string};
    Announcement: {announcementId: string};
  }
}

export const announcementsRoutes: FeatureRoutes = {
  screens: {
    Announcements: {
      path: 'announcements',
      title: 'Announcements',
      component: AnnouncementsScreen,
    },
    NewAnnouncement: {
      path: 'announcements/new',
      title: 'New announcement',
      leastRole: 'manager',
      component: NewAnnouncementScreen,
    },
    EditAnnouncement: {
      path: 'announcements/:announcementId/edit',
      title: 'Edit announcement',
      leastRole: 'manager',
      component: EditAnnouncementScreen,
    },
    Announcement: {
      path: 'announcements/:announcementId',
      title: 'Announcement',
      component: AnnouncementScreen,
    },
  },
};
