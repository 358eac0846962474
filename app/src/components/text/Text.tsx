import {Text as NativeText, type TextProps} from 'react-native';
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
        typography[variant],
        {color: colors[color]},
        centered && {textAlign: 'center'},
        style,
      ]}
      {...rest}
    />
  );
}
