import {StyleSheet} from 'react-native';
import {Icon, type IconName} from 'src/components/text/Icon';
import {colors, shadows, sizes, spacing} from 'src/theme';

import {Touchable} from './Touchable';

type Props = {label: string; onPress: () => void; icon?: IconName};

/** The list beneath it ends with `sizes.floatingClearance` of padding. */
export function FloatingButton({label, onPress, icon = 'plus'}: Props) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.teardrop}>
      <Icon name={icon} size="lg" color="white" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  teardrop: {
    ...shadows.floating,
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.floatingButton / 2,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.accent,
    outlineOffset: spacing.xxs,
  },
});
