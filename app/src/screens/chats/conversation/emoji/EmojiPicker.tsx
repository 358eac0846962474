import {useEffect, useMemo, useState} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {SearchField} from 'src/components/inputs/SearchField';
import {ListState} from 'src/components/lists/ListState';
import {LongList} from 'src/components/lists/LongList';
import {Text} from 'src/components/text/Text';
import {sizes, spacing} from 'src/theme';

import {EmojiButton} from './EmojiButton';
import {
  type Emoji,
  type EmojiGroup,
  SKIN_TONES,
  loadEmoji,
  searchEmoji,
  withTone,
} from './catalogue';

type Props = {onPick: (emoji: string) => void};

/** A heading, or one line of the grid. */
type Line = string | Emoji[];

const linesOf = (groups: EmojiGroup[], columns: number) =>
  groups.flatMap(({name, emojis}): Line[] => [
    name,
    ...Array.from({length: Math.ceil(emojis.length / columns)}, (_, line) =>
      emojis.slice(line * columns, (line + 1) * columns),
    ),
  ]);

export function EmojiPicker({onPick}: Props) {
  const [groups, setGroups] = useState<EmojiGroup[]>();
  const [error, setError] = useState<string>();
  const [query, setQuery] = useState('');
  const [tone, setTone] = useState('');
  const width = Math.min(useWindowDimensions().width, sizes.column);
  const columns = Math.floor((width - 2 * spacing.md) / sizes.touch);
  const lines = useMemo(
    () => linesOf(searchEmoji(groups ?? [], query), columns),
    [groups, query, columns],
  );

  useEffect(() => {
    if (error) return;
    loadEmoji().then(setGroups, () =>
      setError('Check your connection, then try again.'),
    );
  }, [error]);

  const renderLine = (line: Line) =>
    typeof line === 'string' ? (
      <Text
        role="heading"
        variant="label"
        color="textSecondary"
        style={styles.heading}>
        {line}
      </Text>
    ) : (
      <View style={[styles.line, {width: columns * sizes.touch}]}>
        {line.map((one, column) => (
          <EmojiButton
            key={column}
            emoji={withTone(one, tone)}
            label={one.name}
            onPress={() => onPick(withTone(one, tone))}
          />
        ))}
      </View>
    );

  return (
    <>
      <SearchField
        label="Search emoji"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <View role="radiogroup" aria-label="Skin tone" style={styles.line}>
        {SKIN_TONES.map(({modifier, name}) => (
          <EmojiButton
            key={name}
            role="radio"
            emoji={`✋${modifier}`}
            label={name}
            checked={modifier === tone}
            onPress={() => setTone(modifier)}
          />
        ))}
      </View>
      {lines.length > 0 ? (
        <LongList
          key={query}
          data={lines}
          getItemType={line => typeof line}
          renderItem={({item}) => renderLine(item)}
          maintainVisibleContentPosition={{disabled: true}}
          keyboardShouldPersistTaps="handled"
        />
      ) : (
        <ListState
          loading={!groups && !error}
          error={error}
          onRetry={() => setError(undefined)}
          empty={{
            icon: 'emoticon-outline',
            title: 'No emoji found',
            message: 'Try another English word, or type the emoji itself.',
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: {marginHorizontal: spacing.gutter, marginBottom: spacing.sm},
  heading: {paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm},
  line: {flexDirection: 'row', alignSelf: 'center'},
});
