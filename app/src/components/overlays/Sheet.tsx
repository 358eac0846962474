import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type {ReactNode} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from 'src/components/buttons/IconButton';
import {Text} from 'src/components/text/Text';
import {colors, radii, sizes, spacing} from 'src/theme';

import {useDismissKeys} from './useDismissKeys';

const TALLEST = 0.85;

export type SheetRequest = {
  title: string;
  /** Drawn at the root, so it keeps its own state and does not see the opener's later props. */
  content: ReactNode;
  /** For content that scrolls by itself, such as a list. Otherwise the sheet fits its content. */
  tall?: boolean;
  /** Drops the gutter, for rows that bring their own. */
  flush?: boolean;
};

type Props = SheetRequest & {onClose: () => void};

export function Sheet({title, content, tall, flush = tall, onClose}: Props) {
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  useDismissKeys(onClose);

  const body = (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[
        tall && styles.tall,
        {paddingBottom: insets.bottom + (tall ? 0 : spacing.lg)},
      ]}>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={2}
          style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon="close"
          label="Close"
          color="textSecondary"
          onPress={onClose}
        />
      </View>
      <View style={[tall && styles.tall, !flush && styles.padded]}>
        {content}
      </View>
    </View>
  );

  return (
    <BottomSheet
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      enablePanDownToClose
      // Room to overdrag lies below the window, and a browser scrolls into it when a field takes focus.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      enableDynamicSizing={!tall}
      enableContentPanningGesture={!tall}
      snapPoints={tall ? [height * TALLEST] : undefined}
      maxDynamicContentSize={height * TALLEST}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      onClose={onClose}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={{marginHorizontal: Math.max(0, (width - sizes.column) / 2)}}>
      {tall ? (
        body
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          {body}
        </BottomSheetScrollView>
      )}
    </BottomSheet>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function Background() {
  return <View style={styles.background} />;
}

function Handle() {
  return (
    <View style={styles.handleLane}>
      <View style={styles.handle} />
    </View>
  );
}

const styles = StyleSheet.create({
  // It starts below the handle, which floats over the backdrop.
  background: {
    position: 'absolute',
    top: spacing.xl,
    bottom: 0,
    width: '100%',
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.white,
  },
  handleLane: {
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    ...sizes.sheetHandle,
    borderRadius: radii.round,
    backgroundColor: colors.white,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.gutter,
  },
  title: {flex: 1},
  tall: {flex: 1},
  padded: {gap: spacing.lg, paddingHorizontal: spacing.gutter},
});
