import type {Workload} from '@staffroom/protocol';
import {StyleSheet, View} from 'react-native';
import {Card} from 'src/components/layout/Card';
import {Avatar} from 'src/components/people/Avatar';
import {Icon} from 'src/components/text/Icon';
import {Text} from 'src/components/text/Text';
import {usePerson} from 'src/hooks/people/usePerson';
import {type ColorName, colors, radii, sizes, spacing} from 'src/theme';

import {UNKNOWN_PERSON} from '../labels';
import {onTimeShare} from './onTimeShare';

type Props = {
  workload: Workload;
  /** The scale of everybody's bars, so that they can be compared. */
  mostOpen: number;
  onPress: () => void;
};

export function WorkloadRow({workload, mostOpen, onPress}: Props) {
  const {userId, open, overdue, done, doneOnTime} = workload;
  const name = usePerson(userId)?.displayName ?? UNKNOWN_PERSON;
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.line}>
        <Avatar id={userId} name={name} size="sm" />
        <Text variant="name" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {done} done
        </Text>
        <Icon name="chevron-right" color="fieldBorder" />
      </View>
      <Bar label="Open" part={open} whole={mostOpen} color="infoText" />
      <Bar label="Overdue" part={overdue} whole={mostOpen} color="dangerText" />
      <Bar
        label="On time"
        part={doneOnTime}
        whole={done}
        figure={onTimeShare(workload)}
        color="successText"
      />
    </Card>
  );
}

type BarProps = {
  label: string;
  part: number;
  whole: number;
  figure?: string;
  color: ColorName;
};

function Bar({label, part, whole, figure, color}: BarProps) {
  return (
    <View style={styles.line}>
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            {
              width: `${(part * 100) / (whole || 1)}%`,
              backgroundColor: colors[color],
            },
          ]}
        />
      </View>
      <Text
        variant="label"
        color={part > 0 ? color : 'textSecondary'}
        style={styles.figure}>
        {figure ?? part}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  name: {flex: 1},
  label: {minWidth: sizes.bar.label},
  track: {flex: 1, borderRadius: radii.round, backgroundColor: colors.fill},
  bar: {height: sizes.bar.height, borderRadius: radii.round},
  figure: {minWidth: sizes.bar.figure, textAlign: 'right'},
});
