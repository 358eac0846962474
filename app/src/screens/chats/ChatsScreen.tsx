import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import {FloatingButton} from 'src/components/buttons/FloatingButton';
import {ListState} from 'src/components/lists/ListState';
import {useSyncState} from 'src/hooks/chat/useSyncState';
import {useAppNavigation} from 'src/navigation/useAppNavigation';
import {useAppSelector} from 'src/redux/hooks';
import {selectChats} from 'src/redux/live/chatSelectors';
import {sizes} from 'src/theme';

import {ChatRow} from './components/ChatRow';

export function ChatsScreen() {
  const navigation = useAppNavigation();
  const chats = useAppSelector(selectChats);
  const syncState = useSyncState();
  const startChat = () => navigation.navigate('NewChat');

  return (
    <View style={styles.screen}>
      {chats.length === 0 ? (
        <ListState
          {...syncState}
          empty={{
            icon: 'chat-outline',
            title: 'No chats yet',
            message: 'Write to a colleague, and the chat will appear here.',
            action: {label: 'Start a chat', onPress: startChat},
          }}
        />
      ) : (
        <FlashList
          data={chats}
          keyExtractor={chat => chat.conversation.id}
          renderItem={({item}) => <ChatRow {...item} />}
          maintainVisibleContentPosition={{disabled: true}}
          contentContainerStyle={styles.rows}
        />
      )}
      <FloatingButton label="New chat" onPress={startChat} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  rows: {paddingBottom: sizes.floatingClearance},
});
