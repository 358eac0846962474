import type {SharingStatus} from '@staffroom/protocol';
import {StyleSheet, View} from 'react-native';
import {Icon} from 'src/components/text/Icon';
import {Text} from 'src/components/text/Text';
import {radii, spacing, tones} from 'src/theme';

import {HEADLINES} from '../wording';

const LOOKS = {
  sharing: {
    icon: 'map-marker-radius',
    tone: tones.success,
    meaning: 'Super admins can see where you are.',
  },
  offShift: {
    icon: 'map-marker-off-outline',
    tone: tones.neutral,
    meaning: 'This device is not sending your location.',
  },
  noPermission: {
    icon: 'map-marker-alert-outline',
    tone: tones.warning,
    meaning: 'You are on shift, but your location cannot be sent.',
  },
} as const;

type Props = {status: SharingStatus};

export function StatusCard({status}: Props) {
  const {icon, tone, meaning} = LOOKS[status];
  return (
    <View style={[styles.card, {backgroundColor: tone.fill}]}>
      <Icon name={icon} size="xl" style={{color: tone.ink}} />
      <Text role="heading" variant="heading" centered>
        {HEADLINES[status]}
      </Text>
      <Text color="textExplanatory" centered>
        {meaning}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.panel,
  },
});
