import {LIMITS} from '@staffroom/protocol';
import {StyleSheet, View} from 'react-native';
import {Text} from 'src/components/text/Text';
import {colors, radii, spacing} from 'src/theme';

import type {BadEntry} from '../parseInviteList';

type Props = {entries: BadEntry[]};

export function NotInvited({entries}: Props) {
  if (entries.length === 0) return null;
  return (
    <View role="alert" aria-live="polite" style={styles.panel}>
      <Text variant="label" color="dangerText">
        {entries.length} not invited. Fix or remove{' '}
        {entries.length === 1 ? 'it' : 'them'} above.
      </Text>
      {entries.slice(0, LIMITS.invitesAtOnce).map(({text, message}, index) => (
        <View key={index}>
          <Text variant="label" numberOfLines={2}>
            {text}
          </Text>
          <Text variant="explanation" color="textExplanatory">
            {message}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.dangerTint,
  },
});
