import type {FeatureRoutes} from 'src/navigation/types';

import {TrackingScreen} from './TrackingScreen';

declare module 'src/navigation/types' {
  interface ScreenParams {
    Tracking: undefined;
  }
}

export const trackingRoutes: FeatureRoutes = {
  screens: {
    Tracking: {
      path: 'tracking',
      title: 'Tracking status',
      fieldStaffOnly: true,
      component: TrackingScreen,
    },
  },
};
