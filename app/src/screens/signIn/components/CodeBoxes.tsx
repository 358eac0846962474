import {LIMITS, plainDigits} from '@staffroom/protocol';
import type {RefObject} from 'react';
import {StyleSheet} from 'react-native';
import {OtpInput, type OtpInputRef} from 'react-native-otp-entry';
import {colors, radii, sizes, typography} from 'src/theme';

type Props = {
  ref: RefObject<OtpInputRef | null>;
  invalid: boolean;
  onChange: (digits: string) => void;
  onFilled: () => void;
};

export function CodeBoxes({ref, invalid, onChange, onFilled}: Props) {
  return (
    <OtpInput
      ref={ref}
      numberOfDigits={LIMITS.codeDigits}
      focusColor={colors.accent}
      onTextChange={onChange}
      onFilled={onFilled}
      textInputProps={{
        'aria-label': 'Sign-in code',
        // Left alone, the boxes refuse a pasted "123 456" and digits in other scripts.
        maxLength: undefined,
        onChangeText: typed => ref.current?.setValue(plainDigits(typed)),
      }}
      theme={{
        containerStyle: styles.boxes,
        pinCodeContainerStyle: invalid
          ? {...styles.box, ...styles.invalid}
          : styles.box,
        pinCodeTextStyle: styles.digit,
      }}
    />
  );
}

const styles = StyleSheet.create({
  boxes: {justifyContent: 'center', gap: sizes.codeBox.gap},
  box: {
    flexShrink: 1,
    width: sizes.codeBox.width,
    height: sizes.codeBox.height,
    borderRadius: radii.card,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.white,
  },
  invalid: {borderColor: colors.danger},
  digit: {...typography.title, color: colors.text},
});
