import {StyleSheet, View} from 'react-native';
import {Button} from 'src/components/buttons/Button';
import {Text} from 'src/components/text/Text';
import {useToast} from 'src/contexts/ToastContext';
import {live} from 'src/redux/live';
import {sizes, spacing} from 'src/theme';

import {NOT_STORED, useDiscard} from './useDiscard';

const WHAT_FAILED = {
  message: 'Not sent.',
  edit: 'Edit not saved.',
  delete: 'Not deleted.',
  react: 'Reaction not sent.',
};

type Props = {clientId: string; kind: keyof typeof WHAT_FAILED; reason: string};

export function FailureNote({clientId, kind, reason}: Props) {
  const toast = useToast();
  const discard = useDiscard();
  const written = kind === 'message' || kind === 'edit' ? kind : undefined;

  return (
    <View style={styles.note}>
      <Text
        role="alert"
        variant="caption"
        color="dangerText"
        style={styles.reason}>
        {WHAT_FAILED[kind]} {reason}
      </Text>
      <View style={styles.actions}>
        <Button
          compact
          variant="text"
          label="Discard"
          onPress={() => discard(clientId, written)}
        />
        <Button
          compact
          label="Retry"
          onPress={() =>
            live()
              .retry(clientId)
              .catch(() => toast.error(NOT_STORED))
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {alignItems: 'flex-end', gap: spacing.xs, paddingVertical: spacing.xs},
  reason: {maxWidth: sizes.bubble.maxWidth, textAlign: 'right'},
  actions: {flexDirection: 'row', gap: spacing.xs},
});
