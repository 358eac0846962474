import {StatusBar} from 'expo-status-bar';
import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from 'src/components/buttons/IconButton';
import {useDismissKeys} from 'src/components/overlays/useDismissKeys';
import {Text} from 'src/components/text/Text';
import {colors, sizes, spacing} from 'src/theme';

type Props = PropsWithChildren<{
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  onClose: () => void;
}>;

/** The black frame of everything that shows a photo full-screen. */
export function DarkScreen({
  title,
  subtitle,
  actions,
  onClose,
  children,
}: Props) {
  const {top, bottom, left, right} = useSafeAreaInsets();
  useDismissKeys(onClose);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[
        styles.screen,
        {
          paddingTop: top,
          paddingBottom: bottom,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}>
      <StatusBar style="light" />
      <View style={styles.header}>
        <IconButton
          icon="close"
          label="Close"
          color="white"
          onPress={onClose}
        />
        <View style={styles.titles}>
          <Text role="heading" variant="name" color="white" numberOfLines={1}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="divider" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.black},
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  titles: {flex: 1},
});
