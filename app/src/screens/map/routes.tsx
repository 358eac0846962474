import type {FeatureRoutes} from 'src/navigation/types';

import {LiveMapScreen} from './LiveMapScreen';

declare module 'src/navigation/types' {
  interface ScreenParams {
    LiveMap: undefined;
  }
}

export const mapRoutes: FeatureRoutes = {
  screens: {
    LiveMap: {
      path: 'map',
      title: 'Live map',
      leastRole: 'superAdmin',
      component: LiveMapScreen,
    },
  },
};
