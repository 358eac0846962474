import {Screen} from 'src/components/layout/Screen';
import {ScreenHeader} from 'src/components/layout/ScreenHeader';
import {ListState} from 'src/components/lists/ListState';
import {useSyncState} from 'src/hooks/chat/useSyncState';
import type {ScreenProps} from 'src/navigation/types';
import {useAppSelector} from 'src/redux/hooks';
import {selectConversation} from 'src/redux/live/chatSelectors';

import {OpenConversation} from './components/OpenConversation';

export function ConversationScreen({
  navigation,
  route,
}: ScreenProps<'Conversation'>) {
  const {conversationId} = route.params;
  const conversation = useAppSelector(state =>
    selectConversation(state, conversationId),
  );
  const syncState = useSyncState();
  const toChats = () => navigation.popTo('Tabs', {screen: 'Chats'});

  return (
    <Screen>
      {conversation ? (
        <OpenConversation
          key={conversationId}
          conversation={conversation}
          onBack={toChats}
        />
      ) : (
        <>
          <ScreenHeader title="Chat" onBack={toChats} />
          <ListState
            {...syncState}
            empty={{
              icon: 'chat-remove-outline',
              title: 'This chat is not here',
              message: 'The link may be wrong, or you are not in the chat.',
              action: {label: 'See your chats', onPress: toChats},
            }}
          />
        </>
      )}
    </Screen>
  );
}
