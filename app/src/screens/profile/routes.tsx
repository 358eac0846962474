import type {FeatureRoutes} from 'src/navigation/types';

import {ProfileScreen} from './ProfileScreen';

declare module 'src/navigation/types' {
  interface ScreenParams {
    Profile: undefined;
  }
}

export const profileRoutes: FeatureRoutes = {
  screens: {
    Profile: {path: 'profile', title: 'Profile', component: ProfileScreen},
  },
};
