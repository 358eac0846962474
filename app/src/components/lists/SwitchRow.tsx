import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import type {IconName} from 'src/components/text/Icon';
import {colors, radii, sizes, spacing} from 'src/theme';

import {ListRow} from './ListRow';

type Props = {
  icon?: IconName;
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** Drops the gutter, inside a form that has its own. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The whole row is the switch, so it is one large target with one name. */
export function SwitchRow({value, onChange, flush, style, ...row}: Props) {
  return (
    <ListRow
      {...row}
      role="switch"
      checked={value}
      onPress={() => onChange(!value)}
      style={[flush && styles.flush, style]}
      right={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  flush: {marginHorizontal: -spacing.gutter},
  track: {
    width: sizes.switchTrack,
    padding: spacing.xxs,
    borderRadius: radii.round,
    backgroundColor: colors.fieldBorder,
  },
  trackOn: {alignItems: 'flex-end', backgroundColor: colors.accent},
  thumb: {
    width: sizes.switchThumb,
    height: sizes.switchThumb,
    borderRadius: radii.round,
    backgroundColor: colors.white,
  },
});
