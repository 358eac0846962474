import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from 'src/components/buttons/IconButton';
import {BareInput, type BareInputProps} from 'src/components/inputs/BareInput';
import {fieldBox} from 'src/components/inputs/Field';
import {Icon} from 'src/components/text/Icon';
import {Text} from 'src/components/text/Text';
import {spacing, typography} from 'src/theme';

type Props = Pick<BareInputProps, 'ref' | 'onChangeText'> & {
  value: string;
  number: number;
  isInvalid: boolean;
  /** Absent on the last row, which waits for the next step. */
  onRemove?: () => void;
};

export function StepRow({number, isInvalid, onRemove, ...input}: Props) {
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        fieldBox.idle,
        styles.row,
        isInvalid && fieldBox.invalid,
        focused && fieldBox.focused,
      ]}>
      <Icon
        name={
          isInvalid
            ? 'alert-circle'
            : onRemove
              ? 'checkbox-blank-outline'
              : 'plus'
        }
        size="sm"
        color={isInvalid ? 'dangerText' : 'textSecondary'}
      />
      <View style={styles.texts}>
        {/* An unseen twin gives the input its height, which a browser would not grow. */}
        <Text aria-hidden variant="input" style={[styles.text, styles.twin]}>
          {`${input.value}\u200b`}
        </Text>
        {/* Multiline, because a single-line input joins pasted lines before they can be split. */}
        <BareInput
          {...input}
          multiline
          scrollEnabled={false}
          aria-label={onRemove ? `Step ${number}` : 'Add a step'}
          aria-invalid={isInvalid}
          placeholder={onRemove ? undefined : 'Add a step'}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[StyleSheet.absoluteFill, typography.input, styles.text]}
        />
      </View>
      {onRemove && (
        <IconButton
          icon="close"
          label={`Remove step ${number}`}
          color="textSecondary"
          onPress={onRemove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: 0},
  texts: {flex: 1},
  text: {
    paddingVertical: spacing.md,
    paddingLeft: spacing.sm,
    paddingRight: 0,
    overflow: 'hidden',
    textAlignVertical: 'top',
  },
  twin: {opacity: 0},
});
