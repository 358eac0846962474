import {StyleSheet, View} from 'react-native';
import {Banner} from 'src/components/feedback/Banner';
import {EmptyState} from 'src/components/feedback/EmptyState';
import {Spinner} from 'src/components/feedback/Spinner';
import {spacing} from 'src/theme';

import type {MessageSearch} from './useMessageSearch';

type Props = {search: MessageSearch; hasResults: boolean};

/** Ends a list of results: more is coming, it cannot come, or there is none. */
export function SearchStatus({search, hasResults}: Props) {
  const {isOffline, isSearching, error, retry} = search;
  if (isOffline) {
    return (
      <Banner
        inset
        message="Needs connection to search messages."
        style={styles.status}
      />
    );
  }
  if (error) {
    return (
      <Banner
        inset
        tone="danger"
        message={`Messages were not searched. ${error}`}
        action={{label: 'Try again', onPress: retry}}
        style={styles.status}
      />
    );
  }
  if (isSearching) {
    return (
      <View style={styles.status}>
        <Spinner small />
      </View>
    );
  }
  return (
    !hasResults && (
      <EmptyState
        icon="magnify"
        title="Nothing found"
        message="Check the spelling, or try fewer words."
      />
    )
  );
}

const styles = StyleSheet.create({status: {margin: spacing.gutter}});
