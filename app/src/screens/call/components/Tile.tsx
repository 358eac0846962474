import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar} from 'src/components/people/Avatar';
import {Icon} from 'src/components/text/Icon';
import {Text} from 'src/components/text/Text';
import {colors, radii, spacing} from 'src/theme';

type Props = {
  avatar: ComponentProps<typeof Avatar>;
  /** For a screen reader. */
  name: string;
  /** Left out where the header already names the person. */
  caption?: string;
  /** Such as "Ringing…". */
  note?: string;
  isMuted?: boolean;
  video?: ReactNode;
};

/** One person in a call: their picture, or else their avatar. */
export function Tile({avatar, name, caption, note, isMuted, video}: Props) {
  const label = caption ?? (isMuted ? 'Muted' : undefined);
  return (
    <View
      accessible
      role="group"
      aria-label={[name, note, isMuted && 'muted'].filter(Boolean).join(', ')}
      style={styles.tile}>
      {video || <Avatar {...avatar} />}
      {!!note && (
        <Text variant="captionStrong" color="textSecondary" centered>
          {note}
        </Text>
      )}
      {!!label && (
        <View style={styles.label}>
          {isMuted && <Icon name="microphone-off" size="xs" color="white" />}
          <Text
            variant="captionStrong"
            color="white"
            numberOfLines={1}
            style={styles.name}>
            {label}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.xl,
    overflow: 'hidden',
    borderRadius: radii.panel,
    backgroundColor: colors.white,
  },
  label: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    maxWidth: '85%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.round,
    backgroundColor: colors.photoScrim,
  },
  name: {flexShrink: 1},
});
