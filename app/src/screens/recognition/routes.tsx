import type {FeatureRoutes} from 'src/navigation/types';

import {AwardPointsScreen} from './AwardPointsScreen';
import {EmployeeOfMonthScreen} from './EmployeeOfMonthScreen';
import {RecognitionScreen} from './RecognitionScreen';

declare module 'src/navigation/types' {
  interface ScreenParams {
    AwardPoints: undefined;
    EmployeeOfMonth: undefined;
  }
}

export const recognitionRoutes: FeatureRoutes = {
  tab: {
    name: 'Recognition',
    path: 'recognition',
    icon: 'trophy',
    component: RecognitionScreen,
  },
  screens: {
    AwardPoints: {
      path: 'recognition/award',
      title: 'Award points',
      leastRole: 'manager',
      component: AwardPointsScreen,
    },
    EmployeeOfMonth: {
      path: 'recognition/employee-of-the-month',
      title: 'Employee of the month',
      leastRole: 'superAdmin',
      component: EmployeeOfMonthScreen,
    },
  },
};
