import type {FeatureRoutes} from 'src/navigation/types';

import {HomeScreen} from './HomeScreen';

export const homeRoutes: FeatureRoutes = {
  tab: {name: 'Home', path: 'home', icon: 'home', component: HomeScreen},
  screens: {},
};
