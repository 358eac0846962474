import type {FeatureRoutes} from 'src/navigation/types';

import {AnnouncementEditorScreen} from './AnnouncementEditorScreen';
import {AnnouncementScreen} from './AnnouncementScreen';
import {AnnouncementsScreen} from './AnnouncementsScreen';

declare module 'src/navigation/types' {
  interface ScreenParams {
    Announcements: undefined;
    AnnouncementEditor: undefined;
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
    AnnouncementEditor: {
      path: 'announcements/new',
      title: 'New announcement',
      leastRole: 'manager',
      component: AnnouncementEditorScreen,
    },
    Announcement: {
      path: 'announcements/:announcementId',
      title: 'Announcement',
      component: AnnouncementScreen,
    },
  },
};
