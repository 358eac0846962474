import {StyleSheet, View} from 'react-native';
import {Text} from 'src/components/text/Text';
import {colors, radii, sizes, spacing} from 'src/theme';

const MOST_SHOWN = 99;

type Props = {count: number};

export function CountBadge({count}: Props) {
  if (count <= 0) return null;
  return (
    <View style={styles.capsule}>
      <Text variant="captionStrong" color="white">
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    minWidth: sizes.badge,
    minHeight: sizes.badge,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs + spacing.xxs,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
