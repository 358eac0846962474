import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {colors, opacities} from 'src/theme';

type Props = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  /** Replaces the usual dimming, as rows do with a tint. */
  pressedStyle?: StyleProp<ViewStyle>;
};

export function Touchable({
  style,
  pressedStyle = styles.pressed,
  ...rest
}: Props) {
  return (
    <Pressable
      role="button"
      style={({pressed}) => [styles.focusRing, style, pressed && pressedStyle]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // The browser decides when the ring shows, which is for the keyboard only.
  focusRing: {outlineColor: colors.accent},
  pressed: {opacity: opacities.pressed},
});
