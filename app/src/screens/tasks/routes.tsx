import type {FeatureRoutes} from 'src/navigation/types';

declare module 'src/navigation/types' {
  interface ScreenParams {
    TaskDetail: {taskId: string};
  }
}

export const tasksRoutes: FeatureRoutes = {
  tab: {name: 'Tasks', path: 'tasks', icon: 'checkbox', component: () => null},
  screens: {},
};
