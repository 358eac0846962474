import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {IconButton} from 'src/components/buttons/IconButton';
import {colors, radii, shadows, sizes, spacing} from 'src/theme';

import {EmojiButton} from '../emoji/EmojiButton';

const QUICK = ['👍', '❤️', '🔥', '😲', '😂', '😢'];
const WIDTH = (QUICK.length + 1) * sizes.touch + 2 * spacing.xxs;

type Props = {
  isChosen: (emoji: string) => boolean;
  onToggle: (emoji: string) => void;
  onMore: () => void;
};

export function QuickReactions({isChosen, onToggle, onMore}: Props) {
  const spare = useWindowDimensions().width - WIDTH;
  const marginHorizontal = Math.min(spacing.gutter, spare / 2);
  return (
    <View
      role="group"
      aria-label="React"
      style={[styles.bar, {marginHorizontal}]}>
      {QUICK.map(emoji => (
        <EmojiButton
          key={emoji}
          role="checkbox"
          emoji={emoji}
          label={emoji}
          checked={isChosen(emoji)}
          onPress={() => onToggle(emoji)}
        />
      ))}
      <IconButton
        icon="plus"
        label="More emoji"
        color="textSecondary"
        onPress={onMore}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...shadows.floating,
    flexDirection: 'row',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.dialog,
    backgroundColor: colors.white,
  },
});
