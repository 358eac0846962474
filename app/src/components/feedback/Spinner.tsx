import {ActivityIndicator} from 'react-native-paper';
import {type ColorName, colors, sizes} from 'src/theme';

type Props = {small?: boolean; color?: ColorName};

export function Spinner({small, color = 'accent'}: Props) {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size={small ? sizes.icon.sm : sizes.spinner}
      color={colors[color]}
    />
  );
}
