import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from 'src/theme';

type Props = {children: ReactNode};

/** Holds a screen's main buttons within reach of the thumb. */
export function ScreenFooter({children}: Props) {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
});
