import type {ReactNode} from 'react';
import {Screen} from 'src/components/layout/Screen';
import {useAppSelector} from 'src/redux/hooks';
import {selectConversation} from 'src/redux/live/chatSelectors';
import type {ConversationDetails} from 'src/redux/live/thread';

import {MissingChat} from '../MissingChat';

type Props = {
  conversationId: string;
  children: (conversation: ConversationDetails) => ReactNode;
};

/** Draws a screen of a chat that the viewer is still in. */
export function WithConversation({conversationId, children}: Props) {
  const conversation = useAppSelector(state =>
    selectConversation(state, conversationId),
  );
  if (conversation && !conversation.isRemoved) return children(conversation);

  return (
    <Screen>
      <MissingChat conversationId={conversationId} />
    </Screen>
  );
}
