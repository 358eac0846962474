import type {FeatureRoutes} from 'src/navigation/types';

declare module 'src/navigation/types' {
  interface ScreenParams {
    Conversation: {conversationId: string};
  }
}

export const chatsRoutes: FeatureRoutes = {
  tab: {
    name: 'Chats',
    path: 'chats',
    icon: 'chatbubbles',
    component: () => null,
  },
  screens: {},
};
