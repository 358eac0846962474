import {searchWords} from '@staffroom/protocol';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {SearchField} from 'src/components/inputs/SearchField';
import {spacing} from 'src/theme';

import {AllResults} from '../search/AllResults';
import {ChatList} from './ChatList';

export function ChatsScreen() {
  const [query, setQuery] = useState('');
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      style={styles.screen}>
      <SearchField
        label="Search people and messages"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {searchWords(query).length > 0 ? (
        <AllResults query={query} />
      ) : (
        <ChatList />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  search: {marginHorizontal: spacing.gutter, marginBottom: spacing.sm},
});
