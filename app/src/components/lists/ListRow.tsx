import type {ReactNode} from 'react';
import {
  type Role,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import {Touchable} from 'src/components/buttons/Touchable';
import {Icon, type IconName} from 'src/components/text/Icon';
import {Text} from 'src/components/text/Text';
import {colors, opacities, radii, sizes, spacing} from 'src/theme';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  left?: ReactNode;
  right?: ReactNode;
  /** Marks a row that opens another screen. */
  chevron?: boolean;
  danger?: boolean;
  /** Cuts long text short, as for names; otherwise it wraps. */
  singleLine?: boolean;
  /** Draws it as a tinted card, as for a group's members. */
  filled?: boolean;
  onPress?: () => void;
  disabled?: boolean;
  role?: Role;
  checked?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function ListRow({
  title,
  subtitle,
  icon,
  left,
  right,
  chevron,
  danger,
  singleLine,
  filled,
  onPress,
  disabled,
  role = 'button',
  checked,
  style,
}: Props) {
  const lines = singleLine ? 1 : undefined;
  const content = (
    <>
      {icon && (
        <Icon name={icon} color={danger ? 'dangerText' : 'textSecondary'} />
      )}
      {left}
      <View style={styles.texts}>
        <Text
          variant="name"
          color={danger ? 'dangerText' : 'text'}
          numberOfLines={lines}>
          {title}
        </Text>
        {!!subtitle && (
          <Text color="textSecondary" numberOfLines={lines}>
            {subtitle}
          </Text>
        )}
      </View>
      {right}
      {chevron && <Icon name="chevron-right" color="fieldBorder" />}
    </>
  );
  if (!onPress)
    return (
      <View style={[styles.row, filled && styles.filled, style]}>
        {content}
      </View>
    );
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.row,
        filled && styles.filled,
        disabled && styles.disabled,
        style,
      ]}
      pressedStyle={filled ? undefined : styles.pressed}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    outlineOffset: -spacing.xxs,
  },
  filled: {borderRadius: radii.panel, backgroundColor: colors.fill},
  texts: {flex: 1},
  pressed: {backgroundColor: colors.fill},
  disabled: {opacity: opacities.disabled},
});
