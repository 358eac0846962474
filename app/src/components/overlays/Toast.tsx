import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Touchable} from 'src/components/buttons/Touchable';
import {Icon} from 'src/components/text/Icon';
import {Text} from 'src/components/text/Text';
import {colors, radii, shadows, sizes, spacing} from 'src/theme';

export type ToastRequest = {
  message: string;
  failed?: boolean;
  action?: {label: string; onPress: () => void};
};

type Props = ToastRequest & {onDone: () => void};

export function Toast({message, failed, action, onDone}: Props) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.lane, {bottom: insets.bottom + sizes.toastOffset}]}>
      <View
        role="alert"
        style={[
          styles.toast,
          failed && styles.failed,
          !action && styles.passive,
        ]}>
        {failed && <Icon name="alert-circle-outline" size="sm" color="white" />}
        <Text variant="label" color="white" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              onDone();
              action.onPress();
            }}>
            <Text variant="label" color="white" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    ...shadows.floating,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.toast,
    backgroundColor: colors.toast,
  },
  failed: {backgroundColor: colors.toastError},
  passive: {pointerEvents: 'none'},
  message: {flexShrink: 1, paddingVertical: spacing.md},
  action: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: {textDecorationLine: 'underline'},
});
