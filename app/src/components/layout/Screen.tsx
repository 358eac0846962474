import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {type ColorName, colors, column} from 'src/theme';

export type ScreenProps = {
  children: ReactNode;
  background?: ColorName;
  /** The tab bar already keeps a tab clear of the home bar. */
  inTabs?: boolean;
};

export function Screen({
  children,
  background = 'background',
  inTabs,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors[background],
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: inTabs ? 0 : insets.bottom,
        },
      ]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  column: {...column, flex: 1},
});
