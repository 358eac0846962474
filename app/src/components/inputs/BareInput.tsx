import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import type {Ref} from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
} from 'react-native';
import {colors, typography} from 'src/theme';

export type BareInputProps = TextInputProps & {ref?: Ref<TextInput>};

/** Text entry without a frame. Whatever frames it shows the focus. */
export function BareInput({style, ...rest}: BareInputProps) {
  // The sheet's own input lifts the sheet above a phone's keyboard, but throws in a browser.
  const liftsSheet =
    useBottomSheetInternal(true) !== null && Platform.OS !== 'web';
  const Input = liftsSheet
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;
  return (
    <Input
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.accent}
      style={[styles.input, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    fontSize: typography.input.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
