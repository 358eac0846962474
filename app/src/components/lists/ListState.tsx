import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from 'src/components/feedback/EmptyState';
import {Spinner} from 'src/components/feedback/Spinner';
import {spacing} from 'src/theme';

type Props = {
  loading?: boolean;
  offline?: boolean;
  /** Why loading failed, in words fit to show. */
  error?: string;
  onRetry?: () => void;
  empty: ComponentProps<typeof EmptyState>;
  compact?: boolean;
};

/** What stands in for a list that has no rows to show. */
export function ListState({
  loading,
  offline,
  error,
  onRetry,
  empty,
  compact,
}: Props) {
  const retry = onRetry && {label: 'Try again', onPress: onRetry};
  if (loading) {
    return (
      <View style={[styles.loading, compact && styles.compact]}>
        <Spinner />
      </View>
    );
  }
  if (offline) {
    return (
      <EmptyState
        compact={compact}
        icon="cloud-off-outline"
        title="You are offline"
        message="This will load when you are connected again."
        action={retry}
      />
    );
  }
  if (error) {
    return (
      <EmptyState
        compact={compact}
        icon="alert-circle-outline"
        title="This did not load"
        message={error}
        action={retry}
      />
    );
  }
  return <EmptyState compact={compact} {...empty} />;
}

const styles = StyleSheet.create({
  loading: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl * 2,
  },
  compact: {padding: spacing.lg},
});
