import {StyleSheet, View} from 'react-native';
import {Button} from 'src/components/buttons/Button';
import {Text} from 'src/components/text/Text';
import {useDialog} from 'src/contexts/DialogContext';
import {useToast} from 'src/contexts/ToastContext';
import {live} from 'src/redux/live';
import {spacing} from 'src/theme';

type Props = {clientId: string; reason: string};

export function FailureNote({clientId, reason}: Props) {
  const {confirm} = useDialog();
  const toast = useToast();
  const showStorageFailure = () =>
    toast.error('That could not be saved on this device. Try again.');

  async function discard() {
    const isSure = await confirm({
      title: 'Discard this message?',
      message: 'It was never sent, and its text will be gone.',
      confirmLabel: 'Discard',
      danger: true,
    });
    if (isSure) await live().discard(clientId).catch(showStorageFailure);
  }

  return (
    <View style={styles.note}>
      <Text
        role="alert"
        variant="caption"
        color="dangerText"
        style={styles.reason}>
        Not sent. {reason}
      </Text>
      <View style={styles.actions}>
        <Button compact variant="text" label="Discard" onPress={discard} />
        <Button
          compact
          label="Retry"
          onPress={() => live().retry(clientId).catch(showStorageFailure)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {alignItems: 'flex-end', gap: spacing.xs, paddingVertical: spacing.xs},
  reason: {maxWidth: '75%', textAlign: 'right'},
  actions: {flexDirection: 'row', gap: spacing.xs},
});
