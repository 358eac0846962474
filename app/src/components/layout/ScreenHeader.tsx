import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from 'src/components/buttons/IconButton';
import {Touchable} from 'src/components/buttons/Touchable';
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
  /** Makes a button of the title and what stands left of it. */
  titleAction?: {label: string; onPress: () => void};
};

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  left,
  right,
  titleAction,
}: Props) {
  const pushedVariant = left === undefined ? 'heading' : 'name';
  const identity = (
    <>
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
    </>
  );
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
      {titleAction ? (
        <Touchable
          aria-label={titleAction.label}
          onPress={titleAction.onPress}
          style={styles.identity}>
          {identity}
        </Touchable>
      ) : (
        identity
      )}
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
  identity: {
    flex: 1,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  titles: {flex: 1},
});
