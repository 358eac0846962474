import type {PointAward} from '@staffroom/protocol';
import {StyleSheet, View} from 'react-native';
import {Tag} from 'src/components/badges/Tag';
import {Card} from 'src/components/layout/Card';
import {Avatar} from 'src/components/people/Avatar';
import {Text} from 'src/components/text/Text';
import {momentLabel} from 'src/helpers/momentLabel';
import {usePerson} from 'src/hooks/people/usePerson';
import {spacing} from 'src/theme';

import {pointsLabel} from '../labels';

type Props = {award: PointAward; now: number};

export function AwardRow({
  award: {fromUserId, points, reason, at},
  now,
}: Props) {
  const giver = usePerson(fromUserId)?.displayName ?? 'A manager';
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Tag label={`+${pointsLabel(points)}`} />
        <Text variant="caption" color="textSecondary" style={styles.time}>
          {momentLabel(at, now)}
        </Text>
      </View>
      <Text variant="input">{reason}</Text>
      <View style={styles.row}>
        <Avatar id={fromUserId} name={giver} size="xs" />
        <Text color="textSecondary" numberOfLines={1} style={styles.giver}>
          From {giver}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginHorizontal: spacing.gutter, marginTop: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  time: {flex: 1, textAlign: 'right'},
  giver: {flex: 1},
});
