import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from 'src/components/buttons/IconButton';
import {Text} from 'src/components/text/Text';
import {sizes, spacing} from 'src/theme';

type Props = {
  title: string;
  subtitle?: string;
  /** Draws the back arrow, and the smaller title of a pushed screen. */
  onBack?: () => void;
  /** Between the arrow and the title, such as a conversation's avatar. */
  left?: ReactNode;
  right?: ReactNode;
};

export function ScreenHeader({title, subtitle, onBack, left, right}: Props) {
  const pushedVariant = left ? 'name' : 'heading';
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon="arrow-left"
          label="Back"
          onPress={onBack}
          style={styles.back}
        />
      )}
      {left}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={onBack ? pushedVariant : 'title'}
          numberOfLines={1}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  back: {marginLeft: -spacing.md, marginRight: -spacing.sm},
  titles: {flex: 1},
});
