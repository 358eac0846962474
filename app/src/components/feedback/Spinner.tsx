import {ActivityIndicator} from 'react-native';
import {type ColorName, colors} from 'src/theme';

type Props = {small?: boolean; color?: ColorName};

/** The platform's own, because Paper's turns by JavaScript in a browser, on every frame. */
export function Spinner({small, color = 'accent'}: Props) {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size={small ? 'small' : 'large'}
      color={colors[color]}
    />
  );
}
