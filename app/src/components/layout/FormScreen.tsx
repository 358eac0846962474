import {type ReactNode, useState} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, spacing} from 'src/theme';

import {Screen, type ScreenProps} from './Screen';
import {ScreenFooter} from './ScreenFooter';
import {InvalidFields, useScrollToError} from './useScrollToError';

type Props = Omit<ScreenProps, 'inTabs'> & {
  header?: ReactNode;
  /** The form's buttons. They ride above the keyboard. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  /** The form's `submitCount`. Each rise scrolls to the first field with an error. */
  attempts?: number;
};

export function FormScreen({
  children,
  header,
  footer,
  background = 'background',
  contentStyle,
  attempts = 0,
}: Props) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const {invalid, scroller, content} =
    useScrollToError<KeyboardAwareScrollViewRef>(attempts);
  return (
    <Screen background={background}>
      {header}
      <KeyboardAwareScrollView
        ref={scroller}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.filling}>
        <View ref={content} style={[styles.content, contentStyle]}>
          <InvalidFields value={invalid}>{children}</InvalidFields>
        </View>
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
  filling: {flexGrow: 1},
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
