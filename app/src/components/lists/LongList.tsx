import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {type Ref, useLayoutEffect, useRef} from 'react';
import {View, type ViewProps} from 'react-native';

type CellProps = ViewProps & {index: number; ref?: Ref<View>};

/**
 * A row's size is reported a moment after it is measured. By then the list may be shorter and the
 * cell reused, and FlashList 2.0 throws when it is told of a row that is gone.
 */
function Cell({index, onLayout, ...rest}: CellProps) {
  const shownIndex = useRef(index);
  useLayoutEffect(() => {
    shownIndex.current = index;
  }, [index]);
  return (
    <View
      {...rest}
      onLayout={event => shownIndex.current === index && onLayout?.(event)}
    />
  );
}

export function LongList<Item>(
  props: FlashListProps<Item> & {ref?: Ref<FlashListRef<Item>>},
) {
  return <FlashList CellRendererComponent={Cell} {...props} />;
}
