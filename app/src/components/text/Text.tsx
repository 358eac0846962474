import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {type ColorName, type TextVariant, colors, typography} from 'src/theme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...rest
}: Props) {
  return (
    <NativeText
      style={[
        variants[variant],
        inks[color],
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

// Registered styles become classes in a browser, where inline ones are worked out at every draw.
const variants = StyleSheet.create(typography);
const inks = StyleSheet.create(
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, {color}]),
  ),
);
const styles = StyleSheet.create({centered: {textAlign: 'center'}});
