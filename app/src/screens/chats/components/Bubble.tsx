import {StyleSheet, View} from 'react-native';
import {Text} from 'src/components/text/Text';
import {clockTime} from 'src/helpers/chatTimes';
import type {ChatEntry} from 'src/redux/live/chatSelectors';
import {colors, radii, spacing} from 'src/theme';

import {DeliveryMark} from './DeliveryMark';

type Props = {entry: ChatEntry; isOwn: boolean};

export function Bubble({entry, isOwn}: Props) {
  const faint = isOwn ? 'white' : 'textSecondary';
  return (
    <View
      role="article"
      style={[styles.bubble, isOwn ? styles.own : styles.other]}>
      <Text selectable color={isOwn ? 'white' : 'text'}>
        {entry.text}
      </Text>
      <View style={styles.footer}>
        <Text variant="tiny" color={faint}>
          {entry.status === 'pending' ? 'Pending' : clockTime(entry.at)}
        </Text>
        {isOwn && <DeliveryMark status={entry.status} color={faint} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    minWidth: '35%',
    maxWidth: '75%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.bubble,
    borderBottomLeftRadius: radii.bubbleTail,
  },
  own: {
    alignSelf: 'flex-end',
    backgroundColor: colors.bubbleOwn,
    borderTopRightRadius: 0,
  },
  other: {
    alignSelf: 'flex-start',
    backgroundColor: colors.bubbleOther,
    borderTopLeftRadius: 0,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: spacing.xs,
    marginTop: spacing.xxs,
  },
});
