import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useErrorSpot} from 'src/components/layout/useScrollToError';
import {Icon} from 'src/components/text/Icon';
import {Text} from 'src/components/text/Text';
import {borders, colors, radii, sizes, spacing} from 'src/theme';

export type FieldProps = {
  label: string;
  error?: string;
  hint?: string;
  optional?: boolean;
};

type Props = FieldProps & {
  children: ReactNode;
  /** Characters left; below zero when there are too many. */
  remaining?: number;
};

/** The label above any input, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  optional,
  remaining,
  children,
}: Props) {
  const spot = useErrorSpot(!!error);
  return (
    <View ref={spot} style={styles.field}>
      <View style={styles.labels}>
        <Text variant="label" style={styles.grow}>
          {label}
          {optional && (
            <Text variant="caption" color="textSecondary">
              {'  Optional'}
            </Text>
          )}
        </Text>
        {remaining !== undefined && (
          <Text
            variant="caption"
            color={remaining < 0 ? 'dangerText' : 'textSecondary'}>
            {remaining < 0 ? `${-remaining} too many` : `${remaining} left`}
          </Text>
        )}
      </View>
      {children}
      {error ? (
        <View role="alert" aria-live="polite" style={styles.error}>
          <Icon name="alert-circle" size="sm" color="dangerText" />
          <Text variant="explanation" color="dangerText" style={styles.grow}>
            {error}
          </Text>
        </View>
      ) : (
        !!hint && (
          <Text variant="explanation" color="textSecondary">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

export const fieldBox = StyleSheet.create({
  idle: {
    minHeight: sizes.field,
    paddingHorizontal: spacing.md,
    borderWidth: borders.thin,
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
    backgroundColor: colors.white,
  },
  focused: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 ${borders.thin}px ${colors.accent}`,
  },
  invalid: {borderColor: colors.danger},
});

const styles = StyleSheet.create({
  field: {gap: spacing.xs + spacing.xxs},
  labels: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm},
  error: {flexDirection: 'row', gap: spacing.xs},
  grow: {flex: 1},
});
