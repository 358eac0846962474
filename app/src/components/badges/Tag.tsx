import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from 'src/components/text/Icon';
import {Text} from 'src/components/text/Text';
import {type Tone, radii, spacing, tones} from 'src/theme';

type Props = {label: string; tone?: Tone; icon?: IconName};

export function Tag({label, tone = 'accent', icon}: Props) {
  const {fill, ink} = tones[tone];
  return (
    <View style={[styles.tag, {backgroundColor: fill}]}>
      {icon && <Icon name={icon} size="xs" style={{color: ink}} />}
      <Text variant="captionStrong" numberOfLines={1} style={{color: ink}}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
});
