import {StyleSheet, View} from 'react-native';
import {Button} from 'src/components/buttons/Button';
import {Spinner} from 'src/components/feedback/Spinner';
import {Text} from 'src/components/text/Text';
import type {History} from 'src/hooks/chat/useHistory';
import {sizes, spacing} from 'src/theme';

/** Stands above the oldest message shown, while there are older ones. */
export function HistoryEdge({isOffline, error, loadOlder}: History) {
  if (!isOffline && !error) {
    return (
      <View style={styles.edge}>
        <Spinner small />
      </View>
    );
  }
  return (
    <View style={styles.edge}>
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {isOffline
          ? 'Earlier messages need a connection.'
          : 'Earlier messages did not load.'}
      </Text>
      {!isOffline && (
        <Button compact variant="text" label="Try again" onPress={loadOlder} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  edge: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
  },
  text: {flexShrink: 1},
});
