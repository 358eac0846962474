import type {Standing} from '@staffroom/protocol';
import {StyleSheet, View} from 'react-native';
import {Avatar} from 'src/components/people/Avatar';
import {Text} from 'src/components/text/Text';
import {useMe} from 'src/hooks/account/useMe';
import {usePerson} from 'src/hooks/people/usePerson';
import {colors, radii, sizes, spacing} from 'src/theme';

import {pointsLabel} from '../labels';

const PODIUM = 3;

type Props = {standing: Standing};

export function StandingRow({standing: {userId, rank, points}}: Props) {
  const isMe = useMe().id === userId;
  const name = usePerson(userId)?.displayName ?? 'Colleague';
  const isOnPodium = rank <= PODIUM;
  return (
    <View
      accessible
      role="group"
      aria-label={`Place ${rank}, ${name}${isMe ? ' (you)' : ''}, ${pointsLabel(points)}`}
      style={[styles.row, isMe && styles.own]}>
      <View style={[styles.rank, isOnPodium && styles.podium]}>
        <Text variant="label" color={isOnPodium ? 'text' : 'textSecondary'}>
          {rank}
        </Text>
      </View>
      <Avatar id={userId} name={name} />
      <View style={styles.names}>
        <Text variant="name" numberOfLines={2}>
          {name}
        </Text>
        {isMe && (
          <Text variant="captionStrong" color="accentText">
            You
          </Text>
        )}
      </View>
      <Text variant="strong">{points.toLocaleString()}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.panel,
  },
  own: {backgroundColor: colors.fill},
  rank: {
    minWidth: sizes.icon.lg,
    minHeight: sizes.icon.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  podium: {backgroundColor: colors.warning},
  names: {flex: 1},
});
