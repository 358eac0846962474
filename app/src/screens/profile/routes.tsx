import type {FeatureRoutes} from 'src/navigation/types';

import {NameScreen} from './NameScreen';
import {ProfileScreen} from './ProfileScreen';

declare module 'src/navigation/types' {
  interface ScreenParams {
    Profile: undefined;
    ProfileName: undefined;
  }
}

export const profileRoutes: FeatureRoutes = {
  screens: {
    Profile: {path: 'profile', title: 'Profile', component: ProfileScreen},
    ProfileName: {
      path: 'profile/name',
      title: 'Your name',
      component: NameScreen,
    },
  },
};
