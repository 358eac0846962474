import {StyleSheet, View} from 'react-native';
import {Text} from 'src/components/text/Text';
import {colors, radii, spacing} from 'src/theme';

import type {Invitee} from '../parseInviteList';

const MOST_SHOWN = 5;

type Props = {people: Invitee[]};

/** Shows how a pasted list was read, before anyone is invited under the wrong column. */
export function InviteePreview({people}: Props) {
  if (people.length === 0) return null;
  return (
    <View style={styles.panel}>
      <Text variant="label">Ready to invite</Text>
      {people.slice(0, MOST_SHOWN).map(({email, displayName}) => (
        <Text key={email} color="textSecondary" numberOfLines={1}>
          {!!displayName && <Text>{displayName} · </Text>}
          {email}
        </Text>
      ))}
      {people.length > MOST_SHOWN && (
        <Text color="textSecondary">and {people.length - MOST_SHOWN} more</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.fill,
  },
});
