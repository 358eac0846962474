import {StyleSheet, View} from 'react-native';
import {CountBadge} from 'src/components/badges/CountBadge';
import {IconButton} from 'src/components/buttons/IconButton';
import {colors, shadows, spacing} from 'src/theme';

type Props = {unreadCount: number; onPress: () => void};

export function JumpToLatest({unreadCount, onPress}: Props) {
  return (
    <View style={styles.corner}>
      <IconButton
        icon="chevron-down"
        label={`Jump to latest${unreadCount > 0 ? `, ${unreadCount} unread` : ''}`}
        onPress={onPress}
        style={styles.button}
      />
      <View aria-hidden style={styles.count}>
        <CountBadge count={unreadCount} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.md,
    alignItems: 'center',
  },
  button: {...shadows.floating, backgroundColor: colors.white},
  count: {position: 'absolute', top: -spacing.md, pointerEvents: 'none'},
});
