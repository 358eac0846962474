import type {Reactions} from '@staffroom/protocol';
import {StyleSheet, View} from 'react-native';
import {Touchable} from 'src/components/buttons/Touchable';
import {Text} from 'src/components/text/Text';
import {borders, colors, radii, sizes, spacing} from 'src/theme';

const MOST_SHOWN = 6;
/** What a chip's touch target adds above and below it. */
const SLACK = (sizes.touch - sizes.reactionChip) / 2;

type Props = {
  reactions: Reactions;
  viewerId: string;
  isOwn: boolean;
  onToggle: (emoji: string) => void;
  onShowWho: () => void;
};

export function ReactionChips({
  reactions,
  viewerId,
  isOwn,
  onToggle,
  onShowWho,
}: Props) {
  const all = Object.entries(reactions);
  if (all.length === 0) return null;
  const hidden = all.length - MOST_SHOWN;

  return (
    <View style={[styles.chips, isOwn && styles.own]}>
      {all.slice(0, MOST_SHOWN).map(([emoji, userIds]) => {
        const isMine = userIds.includes(viewerId);
        return (
          <Touchable
            key={emoji}
            aria-label={`${emoji} ${userIds.length}${isMine ? ', including you' : ''}`}
            onPress={() => onToggle(emoji)}
            onLongPress={onShowWho}
            style={styles.target}>
            <View style={[styles.chip, isMine && styles.mine]}>
              <Text>{emoji}</Text>
              <Text
                variant="captionStrong"
                color={isMine ? 'accentText' : 'textSecondary'}>
                {userIds.length}
              </Text>
            </View>
          </Touchable>
        );
      })}
      {hidden > 0 && (
        <Touchable
          aria-label={`+${hidden}, see all ${all.length} reactions`}
          onPress={onShowWho}
          style={styles.target}>
          <View style={styles.chip}>
            <Text variant="captionStrong" color="textSecondary">
              +{hidden}
            </Text>
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    marginTop: -SLACK - spacing.sm + spacing.xxs,
    paddingHorizontal: spacing.sm,
    pointerEvents: 'box-none',
  },
  own: {justifyContent: 'flex-end'},
  target: {
    minWidth: sizes.touch,
    marginBottom: -SLACK,
    paddingVertical: SLACK,
    borderRadius: radii.round,
  },
  chip: {
    minHeight: sizes.reactionChip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.round,
    borderWidth: borders.thin,
    borderColor: colors.reactionBorder,
    backgroundColor: colors.white,
  },
  mine: {
    paddingHorizontal: spacing.sm - borders.thin,
    borderWidth: borders.outline,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
});
