import {StyleSheet, View} from 'react-native';
import {Button} from 'src/components/buttons/Button';
import {IconButton} from 'src/components/buttons/IconButton';
import {Text} from 'src/components/text/Text';
import {useAlertPermission} from 'src/hooks/alerts/useAlertPermission';
import {useOneTimeNotice} from 'src/hooks/ui/useOneTimeNotice';
import {colors, radii, spacing} from 'src/theme';

/** Gives the reason before the system asks. Once answered, the question stays only in Profile. */
export function AlertsOffer() {
  const {permission, ask} = useAlertPermission();
  const {isDismissed, dismiss} = useOneTimeNotice('offerAnswered');

  if (isDismissed || permission !== 'unasked') return null;
  return (
    <View style={styles.card}>
      <Text variant="explanation" style={styles.reason}>
        Get an alert when work or a message comes in.
      </Text>
      <Button
        compact
        label="Turn on"
        onPress={() => {
          dismiss();
          ask();
        }}
      />
      <IconButton icon="close" label="Not now" onPress={dismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.panel,
    backgroundColor: colors.permission,
  },
  reason: {flex: 1, marginRight: spacing.sm},
});
