import type {ReactNode} from 'react';
import {Screen} from 'src/components/layout/Screen';
import {ScreenHeader} from 'src/components/layout/ScreenHeader';
import {ListState} from 'src/components/lists/ListState';
import {useSyncState} from 'src/hooks/chat/useSyncState';
import {useAppNavigation} from 'src/navigation/useAppNavigation';
import {useAppSelector} from 'src/redux/hooks';
import {selectConversation} from 'src/redux/live/chatSelectors';
import type {ConversationDetails} from 'src/redux/live/thread';

type Props = {
  conversationId: string;
  children: (conversation: ConversationDetails) => ReactNode;
};

/** Draws a chat's screen, or says why not, as when the viewer has just been removed. */
export function WithConversation({conversationId, children}: Props) {
  const navigation = useAppNavigation();
  const syncState = useSyncState();
  const conversation = useAppSelector(state =>
    selectConversation(state, conversationId),
  );
  if (conversation && !conversation.isRemoved) return children(conversation);

  const toChats = () => navigation.popTo('Tabs', {screen: 'Chats'});
  return (
    <Screen>
      <ScreenHeader title="Chat" onBack={toChats} />
      <ListState
        {...syncState}
        empty={{
          icon: 'chat-remove-outline',
          title: 'This chat is not here',
          message: 'The link may be wrong, or you are no longer in the chat.',
          action: {label: 'See your chats', onPress: toChats},
        }}
      />
    </Screen>
  );
}
