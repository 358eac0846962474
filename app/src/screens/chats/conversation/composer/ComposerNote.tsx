import {StyleSheet, View} from 'react-native';
import {IconButton} from 'src/components/buttons/IconButton';
import {Text} from 'src/components/text/Text';
import {spacing} from 'src/theme';

import {Quote} from '../message/Quote';

type Props = {messageId: string; isEdit: boolean; onCancel: () => void};

/** Shows which message is being answered or edited. */
export function ComposerNote({messageId, isEdit, onCancel}: Props) {
  return (
    <View style={styles.note}>
      <View style={styles.quote}>
        <Text variant="captionStrong" color="accentText">
          {isEdit ? 'Editing' : 'Replying to'}
        </Text>
        <Quote messageId={messageId} lines={1} />
      </View>
      <IconButton
        icon="close"
        label={isEdit ? 'Cancel edit' : 'Cancel reply'}
        color="textSecondary"
        onPress={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  note: {flexDirection: 'row', alignItems: 'flex-end'},
  quote: {
    flex: 1,
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingTop: spacing.xs,
  },
});
