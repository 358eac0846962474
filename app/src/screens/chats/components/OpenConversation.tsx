import type {FlashListRef} from '@shopify/flash-list';
import {ROLE_LABELS} from '@staffroom/protocol';
import {LinearGradient} from 'expo-linear-gradient';
import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {Banner} from 'src/components/feedback/Banner';
import {ScreenHeader} from 'src/components/layout/ScreenHeader';
import {Avatar} from 'src/components/people/Avatar';
import {useChatIdentity} from 'src/hooks/chat/useChatIdentity';
import type {ChatEntry} from 'src/redux/live/chatSelectors';
import type {ConversationDetails} from 'src/redux/live/thread';
import {gradients} from 'src/theme';

import {Composer} from './Composer';
import {MessageList} from './MessageList';

type Props = {conversation: ConversationDetails; onBack: () => void};

export function OpenConversation({conversation, onBack}: Props) {
  const {title, avatar, colleague} = useChatIdentity(conversation);
  const list = useRef<FlashListRef<ChatEntry>>(null);

  return (
    <>
      <ScreenHeader
        title={title}
        subtitle={colleague && ROLE_LABELS[colleague.role]}
        left={<Avatar {...avatar} />}
        onBack={onBack}
      />
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        style={styles.fill}>
        <LinearGradient colors={gradients.chat} style={styles.fill}>
          <MessageList ref={list} conversationId={conversation.id} />
          {colleague?.active === false ? (
            <Banner
              message={`${title}’s account is deactivated, so they cannot receive messages.`}
            />
          ) : (
            <Composer
              conversationId={conversation.id}
              onQueued={() => list.current?.scrollToEnd()}
            />
          )}
        </LinearGradient>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
