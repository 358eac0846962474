import {StyleSheet, View} from 'react-native';
import {Button} from 'src/components/buttons/Button';
import {Spinner} from 'src/components/feedback/Spinner';
import {Text} from 'src/components/text/Text';
import type {History} from 'src/hooks/chat/useHistory';
import {sizes, spacing} from 'src/theme';

/** Stands at an end of the list. It keeps its height when the last page is in, so nothing jumps. */
export function HistoryEdge({
  end,
  hasMore,
  isOffline,
  hasFailed,
  retry,
  isNear = true,
}: History & {isNear?: boolean}) {
  // Out of sight, a spinner would still keep the screen drawing.
  if (!hasMore || (!isNear && !isOffline && !hasFailed))
    return <View style={styles.edge} />;
  if (!isOffline && !hasFailed) {
    return (
      <View style={styles.edge}>
        <Spinner small />
      </View>
    );
  }
  return (
    <View style={styles.edge}>
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {end === 'older' ? 'Earlier' : 'Later'} messages{' '}
        {isOffline ? 'need a connection.' : 'did not load.'}
      </Text>
      {!isOffline && (
        <Button compact variant="text" label="Try again" onPress={retry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  edge: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
  },
  text: {flexShrink: 1},
});
