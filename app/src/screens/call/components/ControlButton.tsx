import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {Touchable} from 'src/components/buttons/Touchable';
import {Icon, type IconName} from 'src/components/text/Icon';
import {colors, opacities, radii, shadows, sizes, spacing} from 'src/theme';

type Props = {
  icon: IconName;
  /** Says what a press does now, such as "Unmute". */
  label: string;
  fill?: 'white' | 'black' | 'callDecline' | 'callAccept';
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function ControlButton({
  icon,
  label,
  fill = 'white',
  onPress,
  disabled,
  style,
}: Props) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        {backgroundColor: colors[fill]},
        disabled && styles.disabled,
        style,
      ]}>
      <Icon name={icon} color={fill === 'white' ? 'black' : 'white'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...shadows.card,
    width: sizes.call.control,
    height: sizes.call.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.callControl,
    outlineOffset: spacing.xxs,
  },
  disabled: {opacity: opacities.disabled},
});
