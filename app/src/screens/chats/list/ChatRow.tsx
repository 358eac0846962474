import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {CountBadge} from 'src/components/badges/CountBadge';
import {Tag} from 'src/components/badges/Tag';
import {Touchable} from 'src/components/buttons/Touchable';
import {Avatar} from 'src/components/people/Avatar';
import {Text} from 'src/components/text/Text';
import {recencyLabel} from 'src/helpers/chatTimes';
import {useMe} from 'src/hooks/account/useMe';
import {useChatIdentity} from 'src/hooks/chat/useChatIdentity';
import {useAppNavigation} from 'src/navigation/useAppNavigation';
import type {ChatSummary} from 'src/redux/live/chatSelectors';
import {colors, spacing} from 'src/theme';

import {DeliveryMark} from './DeliveryMark';

const PREVIEW_LENGTH = 160;

export const ChatRow = memo(function Row({
  conversation,
  latest,
  activeAt,
  unreadCount,
  hasFailed,
}: ChatSummary) {
  const navigation = useAppNavigation();
  const me = useMe();
  const {title, avatar} = useChatIdentity(conversation);
  const ink = unreadCount > 0 ? 'accentText' : 'textSecondary';
  const time = recencyLabel(activeAt);
  const preview =
    latest?.text.slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ') ??
    'No messages yet';
  const spoken = [
    title,
    unreadCount > 0 && `${unreadCount} unread`,
    hasFailed && 'not sent',
    latest?.status === 'pending' && 'pending',
    preview,
    time,
  ];

  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() =>
        navigation.navigate('Conversation', {conversationId: conversation.id})
      }
      style={styles.row}
      pressedStyle={styles.pressed}>
      <Avatar {...avatar} size="lg" />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="name" numberOfLines={1} style={styles.grow}>
            {title}
          </Text>
          <Text variant="caption" color={ink}>
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          {latest?.senderId === me.id && !hasFailed && (
            <DeliveryMark status={latest.status} color={ink} />
          )}
          <Text color={ink} numberOfLines={1} style={styles.grow}>
            {preview}
          </Text>
          {hasFailed && (
            <Tag label="Not sent" tone="danger" icon="alert-circle" />
          )}
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  pressed: {backgroundColor: colors.fill},
  lines: {flex: 1, gap: spacing.xxs},
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  grow: {flex: 1},
});
