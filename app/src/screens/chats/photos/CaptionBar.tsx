import {StyleSheet, View} from 'react-native';
import {IconButton} from 'src/components/buttons/IconButton';
import {BareInput} from 'src/components/inputs/BareInput';
import {Text} from 'src/components/text/Text';
import {colors, radii, sizes, spacing} from 'src/theme';

type Props = {
  caption: string;
  problem?: string;
  canSend: boolean;
  onChange: (caption: string) => void;
  onSend: () => void;
};

export function CaptionBar({
  caption,
  problem,
  canSend,
  onChange,
  onSend,
}: Props) {
  return (
    <View style={styles.card}>
      {problem && (
        <Text
          role="alert"
          variant="caption"
          color="dangerText"
          style={styles.problem}>
          {problem}
        </Text>
      )}
      <View style={styles.row}>
        <BareInput
          aria-label="Caption"
          placeholder="Add a caption"
          returnKeyType="send"
          value={caption}
          onChangeText={onChange}
          onSubmitEditing={() => canSend && onSend()}
          style={styles.input}
        />
        <IconButton
          icon="send"
          label="Send photos"
          color="accent"
          disabled={!canSend}
          onPress={onSend}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    margin: spacing.md,
    padding: spacing.xs,
    borderRadius: radii.panel,
    backgroundColor: colors.white,
  },
  problem: {paddingHorizontal: spacing.md, paddingTop: spacing.sm},
  row: {flexDirection: 'row'},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingHorizontal: spacing.md,
  },
});
