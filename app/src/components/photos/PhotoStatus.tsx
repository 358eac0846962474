import {StyleSheet, View} from 'react-native';
import {Spinner} from 'src/components/feedback/Spinner';
import {Icon} from 'src/components/text/Icon';
import {Text} from 'src/components/text/Text';
import {colors, radii, spacing} from 'src/theme';

type Props = {
  isLoading: boolean;
  hasFailed: boolean;
  progress?: number;
  compact?: boolean;
};

export function PhotoStatus({isLoading, hasFailed, progress, compact}: Props) {
  if (hasFailed) {
    return (
      <View style={styles.capsule}>
        <Icon name="reload" size="sm" color="white" />
        {!compact && (
          <Text variant="captionStrong" color="white">
            Not loaded. Tap to retry
          </Text>
        )}
      </View>
    );
  }
  if (progress !== undefined) {
    const percent = Math.round(progress * 100);
    return (
      <View
        role="progressbar"
        aria-label="Uploading"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.capsule}>
        {!compact && <Icon name="arrow-up" size="sm" color="white" />}
        <Text variant="captionStrong" color="white">
          {percent}%
        </Text>
      </View>
    );
  }
  return isLoading ? <Spinner small /> : null;
}

const styles = StyleSheet.create({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.photoScrim,
  },
});
