import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from 'src/components/text/Icon';
import {colors, radii, sizes} from 'src/theme';

type Props = {icon: IconName};

/** Stands in the avatar's place, for an action at the head of a list of people. */
export function ActionDisc({icon}: Props) {
  return (
    <View style={styles.disc}>
      <Icon name={icon} color="white" />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: sizes.avatar.md,
    height: sizes.avatar.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
