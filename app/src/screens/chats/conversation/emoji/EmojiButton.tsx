import {StyleSheet} from 'react-native';
import {Touchable} from 'src/components/buttons/Touchable';
import {Text} from 'src/components/text/Text';
import {borders, colors, radii, sizes} from 'src/theme';

type Props = {
  emoji: string;
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  checked?: boolean;
};

export function EmojiButton({
  emoji,
  label,
  onPress,
  role = 'button',
  checked,
}: Props) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      style={[styles.button, checked && styles.checked]}>
      <Text variant="title" allowFontScaling={false}>
        {emoji}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  checked: {
    borderWidth: borders.outline,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
});
