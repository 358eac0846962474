import type {FeatureRoutes} from 'src/navigation/types';
import {useAppSelector} from 'src/redux/hooks';
import {selectUnreadTotal} from 'src/redux/live/chatSelectors';

import {ChatsScreen} from './ChatsScreen';
import {ConversationScreen} from './ConversationScreen';
import {NewChatScreen} from './NewChatScreen';

declare module 'src/navigation/types' {
  interface ScreenParams {
    NewChat: undefined;
    Conversation: {conversationId: string; messageId?: string};
    ChatInfo: {conversationId: string};
  }
}

const useUnreadTotal = () => useAppSelector(selectUnreadTotal);

export const chatsRoutes: FeatureRoutes = {
  tab: {
    name: 'Chats',
    path: 'chats',
    icon: 'chat',
    component: ChatsScreen,
    useBadge: useUnreadTotal,
  },
  screens: {
    NewChat: {path: 'chats/new', title: 'New chat', component: NewChatScreen},
    Conversation: {
      path: 'chats/:conversationId',
      title: 'Chat',
      component: ConversationScreen,
    },
  },
};
