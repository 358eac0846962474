import {type ReactNode, useState} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, spacing} from 'src/theme';

import {Screen, type ScreenProps} from './Screen';
import {ScreenFooter} from './ScreenFooter';

type Props = Omit<ScreenProps, 'inTabs'> & {
  header?: ReactNode;
  /** The form's buttons. They ride above the keyboard. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
};

export function FormScreen({
  children,
  header,
  footer,
  background = 'background',
  contentStyle,
}: Props) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen background={background}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={[styles.content, contentStyle]}>
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{opened: insets.bottom}}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={{backgroundColor: colors[background]}}>
          <ScreenFooter>{footer}</ScreenFooter>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scroller: {flex: 1},
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
