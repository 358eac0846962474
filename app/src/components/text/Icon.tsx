// Paper draws from this set too, so the app ships one icon font.
import Glyph from '@expo/vector-icons/MaterialCommunityIcons';
import type {ComponentProps} from 'react';
import type {StyleProp, TextStyle} from 'react-native';
import {type ColorName, colors, sizes} from 'src/theme';

export type IconName = ComponentProps<typeof Glyph>['name'];

type Props = {
  name: IconName;
  size?: keyof typeof sizes.icon;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
};

/** Hidden from screen readers: the control or text around it carries the name. */
export function Icon({name, size = 'md', color = 'text', style}: Props) {
  return (
    <Glyph
      aria-hidden
      name={name}
      size={sizes.icon[size]}
      color={colors[color]}
      style={style}
    />
  );
}
