import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {isSameDay} from 'date-fns';
import type {Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {ListState} from 'src/components/lists/ListState';
import {useMe} from 'src/hooks/account/useMe';
import {useHistory} from 'src/hooks/chat/useHistory';
import {useOpenChat} from 'src/hooks/chat/useOpenChat';
import {useAppSelector} from 'src/redux/hooks';
import {type ChatEntry, selectEntries} from 'src/redux/live/chatSelectors';
import {spacing} from 'src/theme';

import {HistoryEdge} from './HistoryEdge';
import {MessageRow} from './MessageRow';

const FOLLOW_THE_LATEST = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
};

type Props = {conversationId: string; ref: Ref<FlashListRef<ChatEntry>>};

export function MessageList({conversationId, ref}: Props) {
  const me = useMe();
  const entries = useAppSelector(state => selectEntries(state, conversationId));
  const history = useHistory(conversationId, entries.length);
  useOpenChat(conversationId, entries.findLast(entry => entry.id !== null)?.id);

  if (entries.length === 0) {
    return (
      <View style={styles.fill}>
        {history.hasOlder ? (
          <HistoryEdge {...history} />
        ) : (
          <ListState
            empty={{
              icon: 'hand-wave-outline',
              title: 'No messages yet',
              message: 'Write the first one below.',
            }}
          />
        )}
      </View>
    );
  }

  return (
    <FlashList
      ref={ref}
      aria-label="Messages"
      data={entries}
      keyExtractor={entry => entry.key}
      renderItem={({item, index}) => {
        const above = entries[index - 1];
        return (
          <MessageRow
            entry={item}
            isOwn={item.senderId === me.id}
            startsDay={!above || !isSameDay(above.at, item.at)}
            startsTurn={above?.senderId !== item.senderId}
          />
        );
      }}
      ListHeaderComponent={
        history.hasOlder ? <HistoryEdge {...history} /> : null
      }
      onStartReached={history.loadOlder}
      onStartReachedThreshold={1}
      maintainVisibleContentPosition={FOLLOW_THE_LATEST}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.messages}
    />
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1, justifyContent: 'center'},
  messages: {paddingBottom: spacing.sm},
});
