import {StyleSheet} from 'react-native';
import {sizes, spacing} from 'src/theme';

export const tileStyles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  large: {width: sizes.photo.proof, height: sizes.photo.proof},
  small: {width: sizes.photo.tile, height: sizes.photo.tile},
});
