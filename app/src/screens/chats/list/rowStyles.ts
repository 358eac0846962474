import {StyleSheet} from 'react-native';
import {colors, spacing} from 'src/theme';

/** An avatar beside two lines, for chats and for search results. */
export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    outlineOffset: -spacing.xxs,
  },
  pressed: {backgroundColor: colors.fill},
  lines: {flex: 1, gap: spacing.xxs},
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  grow: {flex: 1},
});
