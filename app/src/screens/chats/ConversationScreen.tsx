import {Screen} from 'src/components/layout/Screen';
import {ScreenHeader} from 'src/components/layout/ScreenHeader';
import {ListState} from 'src/components/lists/ListState';
import {useSyncState} from 'src/hooks/chat/useSyncState';
import type {ScreenProps} from 'src/navigation/types';
import {useAppSelector} from 'src/redux/hooks';
import {selectConversation} from 'src/redux/live/chatSelectors';

import {OpenConversation} from './conversation/OpenConversation';

export function ConversationScreen({
  navigation,
  route,
}: ScreenProps<'Conversation'>) {
  const {conversationId, messageId} = route.params;
  const conversation = useAppSelector(state =>
    selectConversation(state, conversationId),
  );
  const departure = useAppSelector(
    state => state.chat.threads[conversationId]?.departure,
  );
  const syncState = useSyncState();
  const toChats = () => navigation.popTo('Tabs', {screen: 'Chats'});

  return (
    <Screen>
      {conversation ? (
        <OpenConversation
          key={conversationId}
          conversation={conversation}
          messageId={messageId}
          onBack={toChats}
        />
      ) : (
        <>
          <ScreenHeader title={departure?.name ?? 'Chat'} onBack={toChats} />
          <ListState
            {...syncState}
            empty={{
              icon: 'chat-remove-outline',
              title: departure
                ? 'You are no longer in this group'
                : 'This chat is not here',
              message: departure
                ? 'Its messages are gone from this device. One of its admins can add you again.'
                : 'The link may be wrong, or you are not in the chat.',
              action: {label: 'See your chats', onPress: toChats},
            }}
          />
        </>
      )}
    </Screen>
  );
}
