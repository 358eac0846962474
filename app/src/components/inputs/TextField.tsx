import {countCharacters} from '@staffroom/protocol';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {sizes, spacing} from 'src/theme';

import {BareInput, type BareInputProps} from './BareInput';
import {Field, type FieldProps, fieldBox} from './Field';

export type TextFieldProps = FieldProps &
  BareInputProps & {
    value: string;
    /** Shows the characters left. Longer text is flagged, never cut off. */
    limit?: number;
  };

export function TextField({
  label,
  error,
  hint,
  optional,
  limit,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  const remaining =
    limit === undefined
      ? undefined
      : limit - countCharacters(input.value.trim());
  return (
    <Field {...{label, error, hint, optional, remaining}}>
      <BareInput
        aria-label={label}
        aria-invalid={!!error}
        {...input}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          fieldBox.idle,
          input.multiline && styles.multiline,
          !!error && fieldBox.invalid,
          focused && fieldBox.focused,
          style,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: sizes.fieldMultiline,
    maxHeight: sizes.fieldMultilineMax,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
